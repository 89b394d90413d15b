import { Share } from 'react-native';
import { share } from '../../src/device/share';

test('the sheet gets the message alone, and dismissing it is no error', async () => {
  const sheet = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });

  await expect(share.send('Your code')).resolves.toBeUndefined();
  expect(sheet.mock.calls).toEqual([[{ message: 'Your code' }]]);
});

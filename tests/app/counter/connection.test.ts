import { fireEvent } from '@testing-library/react-native';
import { IDEMPOTENCY_HEADER } from '../../../core/api/counter';
import { refusal } from '../../../core/refusals';
import { doubleTap, happen, openTab, pass, press, screen } from '../support';
import { startVisit, verdict } from './visit';

const keysSent = ({ line }, route) =>
  line.callsTo(route).map(({ headers }) => headers[IDEMPOTENCY_HEADER]);

test('offline, the counter cannot verify and queues nothing', async () => {
  const { phone, present, onRecord } = await startVisit();
  await happen(() => phone.offline.set(true));
  await present();
  expect(verdict()).toHaveTextContent(/^Cannot verify – no connection/);
  expect(screen.queryByText('Confirm')).toBeNull();

  await happen(() => phone.offline.set(false));
  await pass(60_000);
  expect(phone.line.callsTo('validateCode')).toEqual([]);

  await press('Try again');
  expect(verdict()).toHaveTextContent(/^OK/);
  expect(await onRecord()).toMatchObject({ status: 'active', movements: 0 });
});

test('Confirm commits and its reply is lost: Try again gets the same success', async () => {
  const { phone, present, onRecord } = await startVisit();
  await present();
  phone.line.loseReply('confirmCode');
  await press('Confirm');
  expect(verdict()).toHaveTextContent(
    /^Result unknown.*Try again before you hand anything over/,
  );
  expect(await onRecord()).toMatchObject({ status: 'used' });

  await press('Try again');
  expect(verdict()).toHaveTextContent(/^Hand over the key/);
  expect(await onRecord()).toMatchObject({ movements: 1 });

  const [first, second] = keysSent(phone, 'confirmCode');
  expect(second).toBe(first);
  expect(keysSent(phone, 'validateCode')).not.toContain(first);
});

test.each([
  ['a 503', 503, refusal('unavailable')],
  ['a Wi-Fi sign-in page', 200, '<html>Welcome</html>'],
])(
  '%s in reply to Confirm leaves the result unknown',
  async (_, status, body) => {
    const { phone, present } = await startVisit();
    await present();
    phone.line.answerWith('confirmCode', status, body);
    await press('Confirm');
    expect(verdict()).toHaveTextContent(/^Result unknown/);
  },
);

test('a slow Confirm can be neither repeated nor cancelled, and gives up at 15 s', async () => {
  const { phone, present } = await startVisit();
  await present();
  phone.line.holdReply('confirmCode');
  const buttons = ['Confirm', 'Confirm', 'Cancel'].map((name) =>
    screen.getByRole('button', { name }),
  );
  await happen(() => buttons.forEach((button) => fireEvent.press(button)));
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeBusy();
  expect(phone.line.callsTo('confirmCode')).toHaveLength(1);

  await pass(15_000);
  expect(verdict()).toHaveTextContent(/^Result unknown/);
});

test('an unknown result outlasts a look at another tab, and leaving it asks first', async () => {
  const { phone, present } = await startVisit();
  await present();
  phone.line.loseReply('confirmCode');
  await press('Confirm');
  await openTab('Held here');
  await openTab('Counter');

  await press('Start over');
  await press('Stay');
  expect(verdict()).toHaveTextContent(/^Result unknown/);

  await press('Start over');
  await press('Leave anyway');
  expect(screen.getByText('Scan the fob')).toBeVisible();
});

test('a wrong fob counts once for each press, however often Try again repeats it', async () => {
  const { phone, issued, present, onRecord } = await startVisit();
  phone.line.loseReply('validateCode');
  await present(issued.code, 'KG-3XWN-8TPA');
  await press('Try again');
  expect(await onRecord()).toMatchObject({ failedAttempts: 1 });

  await press('Start over');
  await present(issued.code, 'KG-3XWN-8TPA');
  expect(await onRecord()).toMatchObject({ failedAttempts: 2 });
});

test('a rate limit doesn’t turn the visitor away', async () => {
  const { phone, present } = await startVisit();
  phone.line.answerWith('validateCode', 429, refusal('rate_limited'));
  await present();
  expect(verdict()).toHaveTextContent(/Too many attempts/);
  await press('Try again');
  expect(verdict()).toHaveTextContent(/^OK/);
});

test('a result stays unknown until a verdict or a receipt settles it', async () => {
  const { phone, present } = await startVisit();
  await present();
  phone.line.loseReply('confirmCode');
  await press('Confirm');
  phone.line.answerWith('confirmCode', 429, refusal('rate_limited'));
  await press('Try again');
  expect(verdict()).toHaveTextContent(/^Result unknown/);

  await press('Try again');
  expect(verdict()).toHaveTextContent(/^Hand over the key/);
});

test('a double tap on Try again doesn’t confirm an OK that nobody has read', async () => {
  const { phone, present, onRecord } = await startVisit();
  phone.line.loseReply('validateCode');
  await present();
  await doubleTap('Try again', 'Confirm');

  expect(await onRecord()).toMatchObject({ status: 'active' });
});

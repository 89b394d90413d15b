import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStandInPhone } from '../../../dev/standIns/phone';
import { FobScanner } from '../../../src/components/fobs/FobScanner';
import { ServicesContext } from '../../../src/services';
import { createWorld, happen } from '../support';

const Stack = createStackNavigator();

/** A scanner that stays up after a scan, which no screen lets it do. */
async function openScanner() {
  const { services, scanner } = createStandInPhone({
    server: createWorld().server.connection,
  });
  const onScan = jest.fn();
  render(
    <ServicesContext value={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Scan">
            {() => <FobScanner onScan={onScan} onUnavailable={jest.fn()} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await happen();
  return { scanner, onScan };
}

test('each fob is one scan, however many frames show it', async () => {
  const { scanner, onScan } = await openScanner();
  await happen(() => {
    for (let frame = 0; frame < 30; frame++) scanner.scan('KG-7HQ2-M4RD');
    for (let frame = 0; frame < 30; frame++) scanner.scan('KG-3XWN-8TPA');
  });
  expect(onScan.mock.calls).toEqual([['KG-7HQ2-M4RD'], ['KG-3XWN-8TPA']]);
});

test('the camera stops while the app is in the background', async () => {
  const { scanner } = await openScanner();
  const moveTo = (state) =>
    happen(() => {
      AppState.currentState = state;
      const { calls } = jest.mocked(AppState.addEventListener).mock;
      calls.forEach(([, listener]) => listener(state));
    });

  await moveTo('background');
  expect(scanner.running.get()).toBe(false);
  await moveTo('active');
  expect(scanner.running.get()).toBe(true);
});

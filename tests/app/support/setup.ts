import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Navigation's stack imports this deprecated module, which warns once.
const quiet = jest.spyOn(console, 'warn').mockImplementation();
void jest.requireActual('react-native').InteractionManager;
quiet.mockRestore();

// A console error or warning fails the test that caused it.
let complaints: string[] = [];

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      complaints.push(format(...parts));
    });
  }
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(complaints.join('\n\n'));
});

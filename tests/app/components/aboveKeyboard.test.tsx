import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AboveKeyboard } from '../../../src/components/ui/AboveKeyboard';

const WINDOW = 800;
const STATUS_BAR = 40;
const HOME_BAR = 24;
const KEYBOARD = 300;

const report = (event, screenY) =>
  act(async () => {
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY } });
  });

afterEach(() => jest.restoreAllMocks());

test('on Android, a keyboard that has closed leaves no gap', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<AboveKeyboard bottomInset={HOME_BAR} />);
  await act(async () => {
    fireEvent(screen.root, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: WINDOW } },
    });
  });

  for (let round = 0; round < 2; round++) {
    await report('keyboardDidShow', WINDOW - KEYBOARD);
    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });

    await report('keyboardDidHide', WINDOW - STATUS_BAR - HOME_BAR);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  }
});

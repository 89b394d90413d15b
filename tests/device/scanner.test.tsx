import { act, render, screen } from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { scanner } from '../../src/device/scanner';
import { settle } from './support/settle';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));
// Empty, as it is not linked on iOS.
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const FOB = 'KG-7HQ2-M4RD';
const prompt = jest.mocked(VisionCamera.requestCameraPermission);
const findCamera = jest.mocked(getDefaultCameraDevice);
const handlers = { onRead: jest.fn(), onUnavailable: jest.fn() };

const camera = () => screen.UNSAFE_queryByType(Camera);
const see = (objects: object[]) =>
  jest.mocked(useObjectOutput).mock.lastCall[0].onObjectsScanned(objects);

async function showViewfinder() {
  render(<scanner.Viewfinder active {...handlers} />);
  await act(settle);
}

beforeEach(() => {
  jest.clearAllMocks();
  findCamera.mockResolvedValue({ position: 'back' });
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('a camera that is %s is %s without a prompt', async (status, result) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await scanner.requestPermission()).toBe(result);
  expect(prompt).not.toHaveBeenCalled();
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'askable'],
  ['denied', 'blocked'],
])('a prompt that leaves it %s gives %s', async (status, result) => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  prompt.mockImplementationOnce(async () => {
    VisionCamera.cameraPermissionStatus = status;
    return status === 'authorized';
  });
  expect(await scanner.requestPermission()).toBe(result);
});

test('a QR code’s text is read, and one without text is passed over', async () => {
  await showViewfinder();
  see([{ value: undefined }, { value: FOB }]);

  expect(camera().props.isActive).toBe(true);
  expect(handlers.onRead.mock.calls).toEqual([[FOB]]);
});

test('an inactive viewfinder stops the camera and drops late frames', async () => {
  await showViewfinder();
  screen.rerender(<scanner.Viewfinder active={false} {...handlers} />);
  see([{ value: FOB }]);

  expect(camera().props.isActive).toBe(false);
  expect(handlers.onRead).not.toHaveBeenCalled();
});

test('a camera that is still being looked for is not called missing', async () => {
  findCamera.mockReturnValue(new Promise(() => {}));
  await showViewfinder();

  expect(handlers.onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['has no back camera', async () => undefined],
  ['can’t list its cameras', () => Promise.reject(new Error('No service'))],
])('a phone that %s says so once', async (_, answer) => {
  findCamera.mockImplementation(answer);
  await showViewfinder();

  expect(camera()).toBeNull();
  expect(handlers.onUnavailable).toHaveBeenCalledTimes(1);
});

test('a camera that fails while it runs says so', async () => {
  await showViewfinder();
  camera().props.onError(new Error('Camera has been removed!'));

  expect(handlers.onUnavailable).toHaveBeenCalledTimes(1);
});

import { Platform } from 'react-native';

jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: object) => options,
}));

// The decoder is chosen as the module loads. scanner.test.tsx covers that of iOS.
jest.replaceProperty(Platform, 'OS', 'android');
const { useQrDecoder } = jest.requireActual('../../src/device/qrDecoder');

test('Android decodes with ML Kit, and a frame that fails holds no code', () => {
  const onDecoded = jest.fn();
  const mlKit = useQrDecoder(onDecoded);
  mlKit.onError(new Error('`ImageProxy` does not have an `Image`!'));
  mlKit.onBarcodeScanned([{ rawValue: 'KG-7HQ2-M4RD' }]);

  expect(onDecoded.mock.calls).toEqual([[[]], [['KG-7HQ2-M4RD']]]);
});

test('a new render does not set the camera up afresh', () => {
  const { barcodeFormats } = useQrDecoder(jest.fn());

  expect(barcodeFormats).toEqual(['qr-code']);
  expect(useQrDecoder(jest.fn()).barcodeFormats).toBe(barcodeFormats);
});

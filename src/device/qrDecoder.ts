import { Platform } from 'react-native';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
// Not linked on iOS. Metro loads a module at its first use, so keep every use inside the Android hook.
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A QR code that holds no text is undefined. */
type OnDecoded = (texts: (string | undefined)[]) => void;

// The same arrays for good: a new one would set the camera up afresh.
const APPLE_QR: ScannedObjectType[] = ['qr'];
const ML_KIT_QR: TargetBarcodeFormat[] = ['qr-code'];

function useAppleDecoder(onDecoded: OnDecoded): CameraOutput {
  return useObjectOutput({
    types: APPLE_QR,
    onObjectsScanned: (objects) =>
      onDecoded(objects.filter(isScannedCode).map((code) => code.value)),
  });
}

function useMlKitDecoder(onDecoded: OnDecoded): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: ML_KIT_QR,
    onBarcodeScanned: (codes) => onDecoded(codes.map((code) => code.rawValue)),
    // It concerns one frame, and the next is on its way.
    onError: () => onDecoded([]),
  });
}

/** A camera output that reads QR codes on the phone itself. */
export const useQrDecoder =
  Platform.OS === 'ios' ? useAppleDecoder : useMlKitDecoder;

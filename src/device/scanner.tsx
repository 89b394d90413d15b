import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Permission } from '../services/permission';
import type { ScannerService, ViewfinderProps } from '../services/scanner';
import { useQrDecoder } from './qrDecoder';

const PERMISSIONS: Record<PermissionStatus, Permission> = {
  authorized: 'granted',
  'not-determined': 'askable',
  denied: 'blocked',
  restricted: 'blocked',
};

async function requestPermission(): Promise<Permission> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return PERMISSIONS[VisionCamera.cameraPermissionStatus];
}

/** The library's `useCameraDevice` can't tell "no camera" from "still looking". */
function useBackCamera(onMissing: () => void): CameraDevice | undefined {
  const [camera, setCamera] = useState<CameraDevice>();
  const reportMissing = useEffectEvent(onMissing);

  useEffect(() => {
    let mounted = true;
    void getDefaultCameraDevice('back')
      .catch(() => undefined)
      .then((found) => {
        if (found) setCamera(found);
        else if (mounted) reportMissing();
      });
    return () => {
      mounted = false;
    };
  }, []);

  return camera;
}

function Viewfinder({
  active,
  onRead,
  onUnavailable,
}: ViewfinderProps): ReactNode {
  const camera = useBackCamera(onUnavailable);
  const decoder = useQrDecoder((texts) => {
    // Frames that were already being decoded still arrive after the camera stops.
    if (!active) return;
    for (const text of texts) if (text) onRead(text);
  });

  if (!camera) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[decoder]}
      isActive={active}
      onError={onUnavailable}
      orientationSource="interface"
      // Android's default surface can't be layered under our frame or fade with its screen.
      implementationMode="compatible"
    />
  );
}

export const scanner: ScannerService = { requestPermission, Viewfinder };

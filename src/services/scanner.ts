import type { ComponentType } from 'react';
import type { Permission } from './permission';

export interface ViewfinderProps {
  /** The camera runs only while this is true. */
  active: boolean;
  /** Called with a QR's text, many times over while it stays in view. */
  onRead: (text: string) => void;
  /** The phone has no back camera, or the camera failed. */
  onUnavailable: () => void;
}

export interface ScannerService {
  /** Shows the system's prompt unless the answer is already known. */
  requestPermission: () => Promise<Permission>;
  /** The bare camera picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

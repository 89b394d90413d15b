import { useEffect, useSyncExternalStore } from 'react';
import type { Permission } from '../../src/services/permission';
import type {
  ScannerService,
  ViewfinderProps,
} from '../../src/services/scanner';
import { createCell, createChannel, type Cell } from './signals';

export interface StandInScanner {
  service: ScannerService;
  /** What asking comes to: `askable` is a denial for now, `blocked` one for good. */
  permission: Cell<Permission>;
  hasCamera: Cell<boolean>;
  /** Whether a screen has the camera running. */
  running: Cell<boolean>;
  /** One frame with this QR in it. It is lost unless the camera is running. */
  scan: (text: string) => void;
}

export function createScanner(): StandInScanner {
  const permission = createCell<Permission>('granted');
  const hasCamera = createCell(true);
  const running = createCell(false);
  const frames = createChannel<string>();

  function Viewfinder({ active, onRead, onUnavailable }: ViewfinderProps) {
    const available = useSyncExternalStore(hasCamera.watch, hasCamera.get);

    useEffect(() => {
      if (!available) onUnavailable();
    }, [available, onUnavailable]);

    useEffect(() => {
      if (!active || !available) return;
      const stop = frames.listen(onRead);
      running.set(true);
      return () => {
        stop();
        running.set(false);
      };
    }, [active, available, onRead]);

    return null;
  }

  return {
    permission,
    hasCamera,
    running,
    scan: frames.emit,
    service: {
      requestPermission: () => Promise.resolve(permission.get()),
      Viewfinder,
    },
  };
}

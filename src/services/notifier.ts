import type { Notice } from '../../core/api/notifications';
import type { Permission } from './permission';

/** The phone's own notification tray. */
export interface NotifierService {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  show: (notice: Notice) => Promise<void>;
  /** Empties the tray, so that nothing of an account stays after sign-out. */
  clear: () => Promise<void>;
  /** A tap on a notice, also the one that launched the app. */
  onOpen: (handler: (keyId: string) => void) => () => void;
}

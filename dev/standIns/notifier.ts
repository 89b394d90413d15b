import type { Notice } from '../../core/api/notifications';
import type { NotifierService } from '../../src/services/notifier';
import type { Permission } from '../../src/services/permission';
import { createCell, createLaunchChannel, type Cell } from './signals';

export interface StandInNotifier {
  service: NotifierService;
  /** While it is `askable`, asking grants it. */
  permission: Cell<Permission>;
  /** Oldest first. Without the permission nothing reaches it. */
  tray: Cell<Notice[]>;
  /** Before the app starts, this is the tap that launches it. */
  tap: (notice: Notice) => void;
}

export function createNotifier(): StandInNotifier {
  const permission = createCell<Permission>('granted');
  const tray = createCell<Notice[]>([]);
  const taps = createLaunchChannel<string>();
  return {
    permission,
    tray,
    tap(notice) {
      tray.set(tray.get().filter(({ id }) => id !== notice.id));
      taps.emit(notice.keyId);
    },
    service: {
      permission: () => Promise.resolve(permission.get()),
      requestPermission() {
        if (permission.get() === 'askable') permission.set('granted');
        return Promise.resolve(permission.get());
      },
      show(notice) {
        if (permission.get() === 'granted') tray.set([...tray.get(), notice]);
        return Promise.resolve();
      },
      clear: () => Promise.resolve(tray.set([])),
      onOpen: taps.listen,
    },
  };
}

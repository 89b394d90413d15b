import type { StandInPhone } from '../../standIns/phone';
import type { Cell } from '../../standIns/signals';
import type { KeyValueStorage } from '../../standIns/storage';

/** A reload restarts the app, not the world: a phone that was offline stays so. */
export function rememberSwitches(
  phone: StandInPhone,
  storage: KeyValueStorage,
): void {
  function remember<Value>(key: string, cell: Cell<Value>): void {
    const stored = storage.getItem(key);
    if (stored !== null) cell.set(JSON.parse(stored) as Value);
    cell.watch((value) => storage.setItem(key, JSON.stringify(value)));
  }

  remember('offline', phone.offline);
  remember('camera', phone.scanner.permission);
  remember('location', phone.location.permission);
  remember('position', phone.location.position);
  remember('notifications', phone.notifier.permission);
  remember('tray', phone.notifier.tray);
  remember('billing', phone.billing.outcome);
  remember('shared', phone.share.messages);
}

import { useEffect, useState, type ReactElement } from 'react';
import X from 'lucide-react-native/icons/x';
import type { StandInNotifier } from '../../standIns/notifier';
import { elementById } from '../page';
import { useCell } from '../useCell';

/**
 * The newest notice, until the phone is touched. No timer hides it, because
 * whoever caused it is looking at the other phone.
 */
export function NoticeBanner({
  notifier,
}: {
  notifier: StandInNotifier;
}): ReactElement | null {
  const tray = useCell(notifier.tray);
  const [seen, setSeen] = useState(tray);

  useEffect(() => {
    const app = elementById('app');
    const dismiss = (): void => setSeen(tray);
    app.addEventListener('pointerdown', dismiss);
    return () => app.removeEventListener('pointerdown', dismiss);
  }, [tray]);

  const notice = tray.at(-1);
  if (!notice || seen.includes(notice)) return null;
  return (
    <aside key={notice.id} className="banner" aria-label="Notification">
      <button onClick={() => notifier.tap(notice)}>
        <strong>{notice.title}</strong> {notice.body}
      </button>
      <button aria-label="Dismiss" onClick={() => setSeen(tray)}>
        <X size={18} />
      </button>
    </aside>
  );
}

import { useRef, type ReactElement } from 'react';
import type { StandInPhone } from '../../standIns/phone';
import type { Cell } from '../../standIns/signals';
import { useCell } from '../useCell';
import { phoneName, type Side } from './phones';

function OfflineSwitch({ offline }: { offline: Cell<boolean> }): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={useCell(offline)}
        onChange={({ target }) => offline.set(target.checked)}
      />
      Offline
    </label>
  );
}

interface Props {
  side: Side;
  shown: boolean;
  phone: StandInPhone | undefined;
  /** Called each time the app starts, with the phone that it runs on. */
  onStart: (phone: StandInPhone | undefined) => void;
}

export function PhoneFrame({
  side,
  shown,
  phone,
  onStart,
}: Props): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <section className="phone" data-shown={shown} aria-label={phoneName(side)}>
      <header>
        <h2>{phoneName(side)}</h2>
        {phone && <OfflineSwitch offline={phone.offline} />}
        <button onClick={() => frame.current?.contentWindow?.location.reload()}>
          Restart
        </button>
      </header>
      <iframe
        ref={frame}
        name={side}
        title={phoneName(side)}
        src="phone.html"
        onLoad={() => onStart(frame.current?.contentWindow?.standInPhone)}
      />
    </section>
  );
}

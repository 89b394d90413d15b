import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import type { Notice } from '../../../core/api/notifications';
import { useCell } from '../useCell';
import { phoneName, SIDES, type Phones, type Side } from './phones';
import { Section } from './Section';

interface Props {
  phones: Phones;
  show: (side: Side) => void;
}

export function Trays({ phones, show }: Props): ReactElement {
  const trays = {
    Owner: useCell(phones.Owner.notifier.tray),
    Counter: useCell(phones.Counter.notifier.tray),
  };
  const waiting = SIDES.flatMap((side) =>
    trays[side].map((notice) => ({ side, notice })).reverse(),
  );

  function tap(side: Side, notice: Notice): void {
    phones[side].notifier.tap(notice);
    show(side);
  }

  return (
    <Section
      icon={Bell}
      title="Notification trays"
      hint={waiting.length === 0 && 'Each hand-over sends its owner a push.'}
    >
      <ul>
        {waiting.map(({ side, notice }) => (
          <li key={side + notice.id}>
            <div>
              <strong>{notice.title}</strong>
              <small>
                {phoneName(side)} · {notice.body}
              </small>
            </div>
            <button
              aria-label={`Tap ${notice.title}`}
              onClick={() => tap(side, notice)}
            >
              Tap
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}

import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import type { SampleFob } from '../../backstage';
import { useCell } from '../useCell';
import { phoneName, SIDES, type Phones, type Side } from './phones';
import { Section } from './Section';

function describe({ label, state, shop }: SampleFob): string {
  if (label === null) return 'Unlinked';
  if (shop !== null) return `${label} · at ${shop}`;
  return `${label} · with ${state === 'with_owner' ? 'its owner' : 'a recipient'}`;
}

interface Props {
  fobs: SampleFob[];
  phones: Phones;
  show: (side: Side) => void;
}

export function Fobs({ fobs, phones, show }: Props): ReactElement {
  const cameraOn = {
    Owner: useCell(phones.Owner.scanner.running),
    Counter: useCell(phones.Counter.scanner.running),
  };

  function scan(side: Side, code: string): void {
    phones[side].scanner.scan(code);
    show(side);
  }

  return (
    <Section
      icon={QrCode}
      title="Fobs"
      hint="Hold one up to a phone whose camera is on."
    >
      <ul className="fobs">
        {fobs.map((fob) => (
          <li key={fob.code}>
            <div>
              <code>{fob.code}</code> <small>{describe(fob)}</small>
            </div>
            {SIDES.map((side) => (
              <button
                key={side}
                aria-label={`Scan ${fob.code} with ${phoneName(side)}`}
                disabled={!cameraOn[side]}
                onClick={() => scan(side, fob.code)}
              >
                {side}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </Section>
  );
}

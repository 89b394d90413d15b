import { useState, type ReactElement } from 'react';
import { appLinkFor } from '../../../core/signIn';
import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { SIDES, type OpenLink, type Phones, type Side } from './phones';

export function Stage(): ReactElement {
  const [phones, setPhones] = useState<Partial<Phones>>({});
  // Only a window too narrow for both phones hides the other one.
  const [shown, setShown] = useState<Side>('Owner');
  const { Owner, Counter } = phones;

  function show(side: Side): void {
    setShown(side);
    window.scrollTo({ top: 0 });
  }

  const openLink: OpenLink = (side, token) => {
    phones[side]?.links.open(appLinkFor(token));
    show(side);
  };

  return (
    <>
      <main>
        <div className="side-switch" role="group" aria-label="Phone shown">
          {SIDES.map((side) => (
            <button
              key={side}
              aria-pressed={side === shown}
              onClick={() => setShown(side)}
            >
              {side}
            </button>
          ))}
        </div>
        {SIDES.map((side) => (
          <PhoneFrame
            key={side}
            side={side}
            shown={side === shown}
            phone={phones[side]}
            onStart={(phone) => setPhones((all) => ({ ...all, [side]: phone }))}
          />
        ))}
      </main>
      <aside aria-label="Development panel">
        {Owner && Counter && (
          <Panel phones={{ Owner, Counter }} openLink={openLink} show={show} />
        )}
      </aside>
    </>
  );
}

import type { ReactElement } from 'react';
import icon from '../../../assets/icon.svg';
import { Fobs } from './Fobs';
import { Logins } from './Logins';
import { Mail } from './Mail';
import type { OpenLink, Phones, Side } from './phones';
import { SharedMessages } from './SharedMessages';
import { Switches } from './Switches';
import { Trays } from './Trays';
import { useBackstage } from './useBackstage';

interface Props {
  phones: Phones;
  openLink: OpenLink;
  show: (side: Side) => void;
}

export function Panel({ phones, openLink, show }: Props): ReactElement {
  const { fobs, mail, reachable } = useBackstage();
  return (
    <>
      <header>
        <img src={icon} alt="" />
        <h1>Keygreet</h1>
        <p>This panel plays the world around the phones.</p>
      </header>
      {!reachable && (
        <p role="alert">
          The server has stopped. Start it again with <code>npm run dev</code>.
        </p>
      )}
      <div className="sections">
        <Logins openLink={openLink} />
        <Fobs fobs={fobs} phones={phones} show={show} />
        <SharedMessages phones={phones} />
        <Trays phones={phones} show={show} />
        <Mail mail={mail} openLink={openLink} />
        <Switches phones={phones} />
      </div>
    </>
  );
}

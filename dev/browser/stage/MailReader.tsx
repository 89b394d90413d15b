import type { ReactElement } from 'react';
import type { Letter } from '../../backstage';

interface Props {
  letter: Letter;
  onLink: () => void;
  onClose: () => void;
}

const showModal = (dialog: HTMLDialogElement | null): void =>
  dialog?.showModal();

export function MailReader({ letter, onLink, onClose }: Props): ReactElement {
  // A browser can't follow a link into the app, so the page carries it there.
  function catchLinks(frame: HTMLIFrameElement): void {
    for (const link of frame.contentDocument?.links ?? []) {
      link.addEventListener('click', (click) => {
        click.preventDefault();
        onLink();
      });
    }
  }

  return (
    <dialog ref={showModal} aria-label={letter.subject} onClose={onClose}>
      <header>
        <div>
          <strong>{letter.subject}</strong> <small>{letter.to}</small>
        </div>
        <button onClick={onClose}>Close</button>
      </header>
      <iframe
        title="Message"
        sandbox="allow-same-origin"
        srcDoc={letter.html}
        onLoad={({ currentTarget }) => catchLinks(currentTarget)}
      />
    </dialog>
  );
}

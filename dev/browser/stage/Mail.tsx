import MailIcon from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { tokenInMail, type Letter } from '../../backstage';
import { MailReader } from './MailReader';
import type { OpenLink } from './phones';
import { Section } from './Section';

interface Props {
  mail: Letter[];
  openLink: OpenLink;
}

export function Mail({ mail, openLink }: Props): ReactElement {
  const [reading, setReading] = useState<Letter | null>(null);

  function followLink({ text, toStaff }: Letter): void {
    const token = tokenInMail(text);
    if (token) openLink(toStaff ? 'Counter' : 'Owner', token);
    setReading(null);
  }

  return (
    <Section
      icon={MailIcon}
      title="Caught mail"
      hint={
        mail.length === 0 &&
        'Sign-in links, and pushes that no phone took, land here.'
      }
    >
      <ul>
        {mail
          .map((letter, index) => (
            <li key={index}>
              <div>
                <strong>{letter.subject}</strong> <small>{letter.to}</small>
              </div>
              {tokenInMail(letter.text) && (
                <button onClick={() => followLink(letter)}>Open link</button>
              )}
              <button onClick={() => setReading(letter)}>Read</button>
            </li>
          ))
          .reverse()}
      </ul>
      {reading && (
        <MailReader
          letter={reading}
          onLink={() => followLink(reading)}
          onClose={() => setReading(null)}
        />
      )}
    </Section>
  );
}

import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useCell } from '../useCell';
import type { Phones } from './phones';
import { Section } from './Section';

export function SharedMessages({ phones }: { phones: Phones }): ReactElement {
  const messages = [
    ...useCell(phones.Counter.share.messages),
    ...useCell(phones.Owner.share.messages),
  ];
  return (
    <Section
      icon={MessageSquare}
      title="Shared messages"
      hint={
        messages.length === 0 &&
        'Share a code, and read here what the guest gets.'
      }
    >
      <ul tabIndex={0}>
        {messages
          .map((message, index) => (
            <li key={index} className="message">
              {message}
            </li>
          ))
          .reverse()}
      </ul>
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../lib/toast';
import { useRequestLinkMutation } from '../store/api/accounts';
import { toFailure } from '../store/failure';
import { useFailureText } from './useFailureText';

interface MailLink {
  send: (email: string) => Promise<void>;
  sending: boolean;
  sent: boolean;
}

/** Mails a sign-in link, and says in a toast how that went, unless the caller does. */
export function useMailLink(
  onSent?: (email: string) => void,
  onFailed: (message: string) => void = toast.error,
): MailLink {
  const { t } = useTranslation('shell');
  const textOf = useFailureText();
  const [requestLink, { isLoading: sending }] = useRequestLinkMutation();
  const [sent, setSent] = useState(false);

  async function send(email: string): Promise<void> {
    const { error } = await requestLink({ email });
    if (error) return onFailed(textOf(toFailure(error)));
    setSent(true);
    if (onSent) onSent(email);
    else toast.success(t('link.sent', { email }));
  }
  return { send, sending, sent };
}

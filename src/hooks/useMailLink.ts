import { useTranslation } from 'react-i18next';
import { toast } from '../lib/toast';
import { useRequestLinkMutation } from '../store/api/accounts';
import { toFailure } from '../store/failure';
import { useFailureText } from './useFailureText';

interface MailLink {
  send: (email: string) => void;
  sending: boolean;
  sent: boolean;
}

/** Mails a link to someone who is signed in already, and says how that went. */
export function useMailLink(): MailLink {
  const { t } = useTranslation('shell');
  const textOf = useFailureText();
  const [requestLink, { isLoading, isSuccess }] = useRequestLinkMutation();

  return {
    sending: isLoading,
    sent: isSuccess,
    send(email) {
      requestLink({ email })
        .unwrap()
        .then(
          () => toast.success(t('link.sent', { email })),
          (caught) => toast.error(textOf(toFailure(caught))),
        );
    },
  };
}

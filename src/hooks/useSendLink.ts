import { useRequestLinkMutation } from '../store/api/accounts';
import { useShowFailure } from './useShowFailure';

interface LinkSender {
  sendLink: (email: string) => Promise<void>;
  sending: boolean;
}

/** Asks for a sign-in link by mail, and says so itself if that fails. */
export function useSendLink(onSent: (email: string) => void): LinkSender {
  const [requestLink, { isLoading }] = useRequestLinkMutation();
  const showFailure = useShowFailure();
  return {
    sendLink: (email) =>
      requestLink({ email })
        .unwrap()
        .then(() => onSent(email), showFailure),
    sending: isLoading,
  };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedIn, User } from '../../core/api/accounts';
import { tokenInAppLink } from '../../core/signIn';
import { toast } from '../lib/toast';
import { useServices } from '../services';
import type { Failure } from '../store/failure';
import { endOnServer, redeemLink, signInByLink } from '../store/sessionFlow';
import { useAppDispatch, useAppStore } from './useStore';

type Step =
  | { name: 'idle' | 'opening' | 'offerPassword' }
  | { name: 'failed'; failure: Failure; retry: () => void }
  | {
      name: 'askToSwitch';
      current: User;
      offered: SignedIn;
      accept: () => void;
    };

/** Follows a mailed link from the moment that it opens the app. */
export function useSignInLink(): { step: Step; dismiss: () => void } {
  const { t } = useTranslation('shell');
  const { links } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const opening = useRef(false);

  function enter(offered: SignedIn): void {
    dispatch(signInByLink(offered));
    setStep({ name: offered.user.hasPassword ? 'idle' : 'offerPassword' });
  }

  function receive(offered: SignedIn): void {
    const { user } = store.getState().saved;
    if (!user) {
      enter(offered);
    } else if (user.id !== offered.user.id) {
      setStep({
        name: 'askToSwitch',
        current: user,
        offered,
        accept: () => enter(offered),
      });
    } else {
      dispatch(signInByLink(offered));
      setStep({ name: 'idle' });
      toast.success(t('link.confirmed'));
    }
  }

  function redeem(token: string): void {
    opening.current = true;
    setStep({ name: 'opening' });
    void dispatch(redeemLink(token)).then(({ data, error }) => {
      opening.current = false;
      if (data) return receive(data);
      const retry = () => redeem(token);
      setStep({ name: 'failed', failure: error, retry });
    });
  }

  function dismiss(): void {
    // Only redeeming tells whose link it is, so by now that account has a session.
    if (step.name === 'askToSwitch') dispatch(endOnServer(step.offered.token));
    setStep({ name: 'idle' });
  }

  const onOpen = useEffectEvent((url: string) => {
    const token = tokenInAppLink(url);
    if (!token || opening.current) return;
    dismiss();
    redeem(token);
  });
  useEffect(() => links.onOpen((url) => onOpen(url)), [links]);

  return { step, dismiss };
}

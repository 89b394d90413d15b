import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../core/api/accounts';
import { LINK_MINUTES } from '../../../core/signIn';
import { useFailureText } from '../../hooks/useFailureText';
import { useMailLink } from '../../hooks/useMailLink';
import { useSignInLink } from '../../hooks/useSignInLink';
import { ConfirmDialog, LoadingView, Sheet } from '../ui';

interface Props {
  user: User | null;
  onOpen: (screen: 'RequestLink' | 'Password') => void;
}

/** Dialogs, not screens: a link can arrive over any screen, and leaves it as it was. */
export function SignInLinkDialogs({ user, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const textOf = useFailureText();
  const mailLink = useMailLink();
  const { step, dismiss } = useSignInLink();

  switch (step.name) {
    case 'idle':
      return null;
    case 'opening':
      return (
        <Sheet visible title={t('link.opening')} onDismiss={dismiss}>
          <LoadingView />
        </Sheet>
      );
    case 'failed':
      return step.failure.error === 'bad_link' ? (
        <ConfirmDialog
          visible
          title={t('link.expired.title')}
          body={t('link.expired.body', { minutes: LINK_MINUTES })}
          confirmLabel={t('link.expired.confirm')}
          cancelLabel={t('common:close')}
          onCancel={dismiss}
          onConfirm={() => {
            dismiss();
            if (user) void mailLink.send(user.email);
            else onOpen('RequestLink');
          }}
        />
      ) : (
        <ConfirmDialog
          visible
          title={t('link.failed')}
          body={textOf(step.failure)}
          confirmLabel={t('common:tryAgain')}
          onCancel={dismiss}
          onConfirm={step.retry}
        />
      );
    case 'askToSwitch':
      return (
        <ConfirmDialog
          visible
          title={t('link.switch.title')}
          body={t('link.switch.body', {
            offered: step.offered.user.email,
            current: step.current.email,
          })}
          confirmLabel={t('link.switch.confirm')}
          cancelLabel={t('link.switch.cancel')}
          onCancel={dismiss}
          onConfirm={step.accept}
        />
      );
    case 'offerPassword':
      return (
        <ConfirmDialog
          visible={user?.hasPassword === false}
          title={t('link.password.title')}
          body={t('link.password.body')}
          confirmLabel={t('link.password.confirm')}
          cancelLabel={t('link.password.cancel')}
          onCancel={dismiss}
          onConfirm={() => {
            dismiss();
            onOpen('Password');
          }}
        />
      );
  }
}

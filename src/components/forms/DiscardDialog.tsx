import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from '../ui';

export function DiscardDialog({ guard }: { guard: LeaveGuard }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <ConfirmDialog
      danger
      visible={guard.asking}
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}

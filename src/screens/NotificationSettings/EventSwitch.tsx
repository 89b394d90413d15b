import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeEvent } from '../../../core/api/notifications';
import { MAX_FAILED_ATTEMPTS } from '../../../core/codes';
import { SwitchRow } from '../../components/ui';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useUser } from '../../hooks/useUser';
import { useUpdateAccountMutation } from '../../store/api/accounts';

/** Moves at once, and moves back if the server doesn't take the change. */
export function EventSwitch({ event }: { event: NoticeEvent }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { notify } = useUser();
  const showFailure = useShowFailure();
  const [updateAccount, { isLoading, originalArgs }] =
    useUpdateAccountMutation();
  const saving = isLoading ? originalArgs?.notify?.[event] : undefined;

  async function change(on: boolean): Promise<void> {
    // Two changes under way could reach the server in either order.
    if (isLoading) return;
    await updateAccount({ notify: { [event]: on } })
      .unwrap()
      .catch(showFailure);
  }

  return (
    <SwitchRow
      title={t(`${event}.title`)}
      subtitle={t(`${event}.hint`, { attempts: MAX_FAILED_ATTEMPTS })}
      value={saving ?? notify[event]}
      onChange={change}
    />
  );
}

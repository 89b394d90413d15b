import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Row } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../store/sessionFlow';

/** Asks first only where something is lost: the codes that this phone alone can show. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const holdsCodes = useAppSelector(({ plainCodes }) => plainCodes.length > 0);
  const [asking, setAsking] = useState(false);
  const leave = () => dispatch(signOut());

  return (
    <>
      <Row
        icon={LogOut}
        title={t('action')}
        trailing={null}
        onPress={holdsCodes ? () => setAsking(true) : leave}
      />
      <ConfirmDialog
        visible={asking}
        title={t('title')}
        body={t('body')}
        confirmLabel={t('action')}
        onConfirm={leave}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

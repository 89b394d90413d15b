import CreditCard from 'lucide-react-native/icons/credit-card';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOut } from '../../../core/keys';
import { Banner, Card, ListCard, Note, Row } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';

export function OwnerConsequences(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const keysOut = useKeys().data?.filter((key) => isOut(key.state)) ?? [];

  return (
    <>
      {keysOut.length > 0 && (
        <>
          <Banner
            tone="warning"
            title={t('keysOut')}
            message={t('keysOutWarning', { count: keysOut.length })}
          />
          <ListCard>
            {keysOut.map(({ id, label, currentPartner }) => (
              <Row
                key={id}
                icon={KeyRound}
                tone="warning"
                title={label}
                subtitle={
                  currentPartner
                    ? t('atPartner', { partner: currentPartner.name })
                    : t('withRecipient')
                }
              />
            ))}
          </ListCard>
        </>
      )}
      <Card>
        <Note icon={KeyRound}>{t('removed')}</Note>
        <Note icon={QrCode}>{t('fobs')}</Note>
        <Note icon={History}>{t('history')}</Note>
        <Note icon={CreditCard}>{t('subscription')}</Note>
      </Card>
    </>
  );
}

export function StaffConsequences(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  return (
    <Card>
      <Note icon={Store}>{t('staffAccess')}</Note>
      <Note icon={History}>{t('staffHistory')}</Note>
    </Card>
  );
}

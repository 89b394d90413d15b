import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Partner } from '../../../core/api/partners';
import { PartnerDetails } from '../../components/partners/PartnerDetails';
import { Banner, Card, Note, SectionTitle, Text } from '../../components/ui';

export function Shop({ shop }: { shop: Partner }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'shop' });
  return (
    <>
      <SectionTitle>{t('title')}</SectionTitle>
      <Card>
        <Text variant="title">{shop.name}</Text>
        <PartnerDetails partner={shop} />
        <Note icon={KeyRound}>{t('capacity', { count: shop.capacity })}</Note>
        {!shop.active && <Banner tone="warning" message={t('inactive')} />}
      </Card>
    </>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Partner } from '../../../core/api/partners';
import { Banner, Card, Note, SectionTitle, Text } from '../../components/ui';

export function Shop({ shop }: { shop: Partner }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'shop' });
  return (
    <>
      <SectionTitle>{t('title')}</SectionTitle>
      <Card>
        <Text variant="title">{shop.name}</Text>
        <Note icon={MapPin}>{`${shop.address}, ${shop.city}`}</Note>
        <Note icon={Clock}>{shop.hours}</Note>
        <Note icon={KeyRound}>{t('capacity', { count: shop.capacity })}</Note>
        {!shop.active && <Banner tone="warning" message={t('inactive')} />}
      </Card>
    </>
  );
}

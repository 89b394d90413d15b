import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Partner } from '../../../core/api/partners';
import { PartnerDetails } from '../../components/partners/PartnerDetails';
import { Banner, Card, Divider, SectionTitle, Text } from '../../components/ui';
import { space } from '../../theme';

export function WhereToGo({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation('codes');
  const { name, active, freeSlots } = partner;
  return (
    <>
      <SectionTitle>{t('ready.whereToGo')}</SectionTitle>
      <Card>
        <View style={styles.shop}>
          <Text variant="heading">{name}</Text>
          <PartnerDetails partner={partner} />
        </View>
        {active && freeSlots > 0 ? (
          <>
            <Divider />
            <Text variant="small">{t('ready.atCounter')}</Text>
          </>
        ) : (
          <Banner
            tone="warning"
            message={t(active ? 'ready.full' : 'ready.inactive', {
              partner: name,
            })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ shop: { gap: space.xs } });

import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, EmptyView } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';
import { space } from '../../theme';
import type { Search } from './usePartnerSearch';

/** Asks for a city, and offers those where the owner has keys already. */
export function CityPrompt({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation('partners');
  const { data: keys = [] } = useKeys();
  const cities = new Set(keys.flatMap((key) => key.homePartner?.city ?? []));

  return (
    <EmptyView icon={MapPinned} title={t('city.title')} body={t('city.body')}>
      <View style={styles.cities}>
        {[...cities].map((city) => (
          <Chip key={city} label={city} onPress={() => search.setTyped(city)} />
        ))}
      </View>
      {search.locationProblem === 'denied' && (
        <Button
          variant="text"
          label={t('city.openSettings')}
          onPress={search.openSettings}
        />
      )}
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  cities: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});

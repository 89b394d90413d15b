import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePartnerWords } from '../../components/partners/usePartnerWords';
import { Chip, ChipRow, TextField } from '../../components/ui';
import { radiiAround } from './radii';
import type { Search } from './usePartnerSearch';

export function SearchControls({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation('partners');
  const { distance } = usePartnerWords();
  const { locationProblem } = search;

  if (search.byCity) {
    return (
      <TextField
        label={t('city.label')}
        hideLabel
        placeholder={t('city.placeholder')}
        icon={SearchIcon}
        value={search.typed}
        onChangeText={search.setTyped}
        onClear={() => search.setTyped('')}
        error={search.typedError}
        hint={locationProblem ? t(`city.${locationProblem}`) : undefined}
        autoFocus={!locationProblem}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('radius')}>
      <ChipRow>
        {radiiAround(search.radius).map((km) => (
          <Chip
            key={km}
            role="radio"
            label={distance(km)}
            selected={km === search.radius}
            onPress={() => search.setRadius(km)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

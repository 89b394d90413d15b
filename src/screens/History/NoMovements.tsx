import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/remote/NotLoaded';
import { EmptyView, NoMatchView } from '../../components/ui';
import type { PagedMovements } from '../../hooks/useMovements';

interface Props {
  movements: PagedMovements;
  filtered: boolean;
  onClearFilters: () => void;
}

export function NoMovements({
  movements,
  filtered,
  onClearFilters,
}: Props): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();

  if (!movements.data) return <NotLoaded of={movements} />;
  return filtered ? (
    <NoMatchView
      title={t('noMatch.title')}
      body={t('noMatch.body')}
      action={{ label: t('noMatch.action'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyView
      icon={HistoryIcon}
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        variant: 'outline',
        onPress: () => navigation.navigate('OwnerTabs', { screen: 'Keys' }),
      }}
    />
  );
}

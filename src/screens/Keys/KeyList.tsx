import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Key } from '../../../core/api/keys';
import { NoMatchView, TextField } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { arrangeKeys } from './arrangeKeys';
import { KeyCard } from './KeyCard';

/** Fewer keys than this are found faster by eye. */
const SEARCH_FROM = 6;

interface Props {
  keys: Key[];
  onOpen: (keyId: string) => void;
}

export function KeyList({ keys, onOpen }: Props): ReactElement {
  const { t } = useTranslation('keys');
  const now = useNow();
  const [search, setSearch] = useState('');
  const clear = (): void => setSearch('');
  const shown = arrangeKeys(keys, search, now);

  return (
    <>
      {(keys.length >= SEARCH_FROM || search !== '') && (
        <TextField
          hideLabel
          icon={Search}
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
          onClear={clear}
        />
      )}
      {shown.map((key) => (
        <KeyCard
          key={key.id}
          of={key}
          now={now}
          onPress={() => onOpen(key.id)}
        />
      ))}
      {shown.length === 0 && (
        <NoMatchView
          title={t('search.title')}
          body={t('search.body')}
          action={{ label: t('search.action'), onPress: clear }}
        />
      )}
    </>
  );
}

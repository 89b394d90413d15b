import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { HeldFob, Shelf } from '../../../core/api/counter';
import { strayCharacterProblem, typedGroups } from '../../../core/characters';
import { codeKeyboard } from '../../components/fobs/codeKeyboard';
import {
  EmptyView,
  ListCardItem,
  NoMatchView,
  screenContent,
  ShopIllustration,
  TextField,
  useRefreshControl,
} from '../../components/ui';
import type { Remote } from '../../hooks/useRemote';
import { space } from '../../theme';
import { FobRow } from './FobRow';

const bare = (typed: string): string => typedGroups(typed).join('');

interface Props {
  fobs: HeldFob[];
  shelf: Remote<Shelf>;
}

export function FobList({ fobs, shelf }: Props): ReactElement {
  const { t } = useTranslation('heldHere');
  const refreshControl = useRefreshControl(shelf.refresh, shelf.refreshing);
  const [search, setSearch] = useState('');
  const clear = (): void => setSearch('');

  const sought = bare(search);
  const matches = fobs.filter(({ fobCode }) => bare(fobCode).includes(sought));

  return (
    <>
      <View style={styles.above}>
        {fobs.length > 0 && (
          <TextField
            {...codeKeyboard}
            hideLabel
            icon={Search}
            label={t('search')}
            placeholder={t('search')}
            returnKeyType="search"
            value={search}
            error={strayCharacterProblem(sought, 'Fob codes') ?? undefined}
            onChangeText={setSearch}
            onClear={clear}
          />
        )}
      </View>
      <FlatList
        // No row takes the focus, so the list does: a keyboard can then scroll it.
        tabIndex={0}
        data={matches}
        keyExtractor={({ fobCode }) => fobCode}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[screenContent, styles.list]}
        renderItem={({ item, index }) => (
          <ListCardItem first={index === 0} last={index === matches.length - 1}>
            <FobRow fob={item} />
          </ListCardItem>
        )}
        ListEmptyComponent={
          fobs.length === 0 ? (
            <EmptyView
              picture={<ShopIllustration />}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          ) : (
            <NoMatchView
              title={t('noMatch.title')}
              body={t('noMatch.body')}
              action={{ label: t('noMatch.action'), onPress: clear }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  above: { ...screenContent, flexGrow: 0, paddingBottom: space.sm },
  list: { gap: 0 },
});

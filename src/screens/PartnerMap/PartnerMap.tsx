import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Partner } from '../../../core/api/partners';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import { Button, IconButton, Screen, screenContent } from '../../components/ui';
import { useExit } from '../../hooks/useExit';
import { useKey } from '../../hooks/useKey';
import { useShowFailure } from '../../hooks/useShowFailure';
import type { ScreenProps } from '../../lib/screenParams';
import { toast } from '../../lib/toast';
import { useUpdateKeyMutation } from '../../store/api/keys';
import { space } from '../../theme';
import { NoPartners } from './NoPartners';
import { PartnerResults } from './PartnerResults';
import { SearchControls } from './SearchControls';
import { usePartnerSearch } from './usePartnerSearch';

export function PartnerMap({ route }: ScreenProps<'PartnerMap'>): ReactElement {
  const { keyId } = route.params;
  const { t } = useTranslation('partners');
  const exit = useExit();
  const showFailure = useShowFailure();
  const { data: key } = useKey(keyId);
  const [updateKey, { isLoading: saving }] = useUpdateKeyMutation();
  const search = usePartnerSearch();
  const [pickedId, setPickedId] = useState<string | null>(null);

  const partners = search.results.data ?? [];
  const homeId = key?.homePartner?.id;
  const selected =
    partners.find(({ id }) => id === pickedId) ??
    partners.find(({ id }) => id === homeId) ??
    partners.find(({ freeSlots }) => freeSlots > 0) ??
    partners[0];

  async function choose({ id, name }: Partner): Promise<void> {
    try {
      if (id !== homeId) {
        await updateKey({ id: keyId, homePartnerId: id }).unwrap();
        toast.success(t('chosen', { name }));
      }
      exit.back();
    } catch (caught) {
      showFailure(caught);
    }
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={search.byCity ? LocateFixed : SearchIcon}
          label={t(search.byCity ? 'nearMe' : 'byCity')}
          onPress={search.byCity ? search.searchNearby : search.searchByCity}
        />
      }
      banner={<OfflineBanner of={search.results} />}
      footer={
        selected && (
          <Button
            label={t(selected.id === homeId ? 'keep' : 'use', {
              name: selected.name,
            })}
            busy={saving}
            onPress={() => choose(selected)}
          />
        )
      }
    >
      <View style={[screenContent, styles.controls]}>
        <SearchControls search={search} />
      </View>
      {search.query && selected ? (
        <PartnerResults
          query={search.query}
          partners={partners}
          homeId={homeId}
          selectedId={selected.id}
          onSelect={setPickedId}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenContent}
        >
          <NoPartners search={search} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, paddingBottom: space.sm },
});

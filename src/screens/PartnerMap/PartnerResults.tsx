import Store from 'lucide-react-native/icons/store';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Key } from '../../../core/api/keys';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { Note, screenContent } from '../../components/ui';
import { space, useReducedMotion } from '../../theme';
import { FoundCount } from './FoundCount';
import { MapFrame, type MapFrameProps } from './MapFrame';
import { useKeyboardOpen } from './useKeyboardOpen';

interface Props extends MapFrameProps {
  forKey: Key | undefined;
}

/** The map stays put above the list, so that a pin and its row are seen together. */
export function PartnerResults({ forKey, ...map }: Props): ReactElement {
  const { query, partners, selectedId, onSelect } = map;
  const { t } = useTranslation('partners');
  const animated = !useReducedMotion();
  const keyboardOpen = useKeyboardOpen();
  const list = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const rows = useRef(new Map<string, View | null>());
  const holder = forKey?.currentPartner;

  function selectPin(partnerId: string): void {
    onSelect(partnerId);
    // A full shop's row shrinks when it loses the selection, so measure after that.
    requestAnimationFrame(() => {
      if (!content.current) return;
      rows.current.get(partnerId)?.measureLayout(content.current, (_, top) => {
        list.current?.scrollTo({ y: top - space.sm, animated });
      });
    });
  }

  return (
    <>
      {!keyboardOpen && <MapFrame {...map} onSelect={selectPin} />}
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View ref={content} collapsable={false} style={screenContent}>
          <FoundCount query={query} partners={partners} />
          <View role="radiogroup" aria-label={t('list')} style={styles.rows}>
            {partners.map((partner) => (
              <View
                key={partner.id}
                ref={(row) => void rows.current.set(partner.id, row)}
                collapsable={false}
              >
                <PartnerCard
                  partner={partner}
                  selected={partner.id === selectedId}
                  home={partner.id === forKey?.homePartner?.id}
                  onSelect={onSelect}
                />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      {holder && holder.id !== selectedId && (
        <View style={styles.note}>
          <Note icon={Store}>{t('staysAt', { name: holder.name })}</Note>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  note: { paddingHorizontal: space.lg, paddingTop: space.sm },
});

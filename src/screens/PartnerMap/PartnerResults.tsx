import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { Divider, screenContent, useKeyboardOpen } from '../../components/ui';
import { space, useReducedMotion } from '../../theme';
import { FoundCount } from './FoundCount';
import { MapFrame, type MapFrameProps } from './MapFrame';

interface Props extends MapFrameProps {
  homeId: string | undefined;
}

/** The least window height, at the normal text size, that leaves the list room below a map. */
const ROOM_FOR_BOTH = 560;

/** Given room, the map stays put above the list, so that a pin and its row are seen together. */
export function PartnerResults({ homeId, ...map }: Props): ReactElement {
  const { query, partners, selectedId, onSelect } = map;
  const { t } = useTranslation('partners');
  const animated = !useReducedMotion();
  const keyboardOpen = useKeyboardOpen();
  const list = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const rows = useRef(new Map<string, View | null>());
  const { height, fontScale } = useWindowDimensions();
  const pinned = height / fontScale >= ROOM_FOR_BOTH;

  function selectAndReveal(partnerId: string): void {
    onSelect(partnerId);
    // A full shop's row shrinks when it loses the selection, so measure after that.
    requestAnimationFrame(() => {
      if (!content.current) return;
      rows.current.get(partnerId)?.measureLayout(content.current, (_, top) => {
        list.current?.scrollTo({ y: top - space.sm, animated });
      });
    });
  }

  const frame = !keyboardOpen && (
    <MapFrame {...map} onSelect={selectAndReveal} />
  );
  return (
    <>
      {pinned && frame && <View style={styles.pinned}>{frame}</View>}
      <Divider />
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          {!pinned && frame}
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
                  home={partner.id === homeId}
                  // A full shop's warning must not open out of sight.
                  onSelect={
                    partner.freeSlots === 0 ? selectAndReveal : onSelect
                  }
                />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { ...screenContent, flexGrow: 0, paddingBottom: space.md },
  content: { ...screenContent, paddingTop: space.sm },
  rows: { gap: space.sm },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { PartnerMapProps } from '../../services/map';
import { useTheme } from '../../theme';
import { DistanceRings, PlaceDots, ScaleGrid } from './PlotGuides';
import type { Box } from './placePins';
import { layOutPlot } from './plotLayout';
import { PlotPin } from './PlotPin';

/** The map that needs no provider: each partner in its true direction and at its true distance, north up. */
export function PartnerPlot({
  centre,
  centredOnUser,
  partners,
  selectedId,
  onSelect,
}: PartnerMapProps): ReactElement {
  const { t } = useTranslation('partners');
  const { colors } = useTheme();
  const [box, setBox] = useState<Box | null>(null);
  const layout = box && layOutPlot({ centre, centredOnUser, partners }, box);
  const Guides = centredOnUser ? DistanceRings : ScaleGrid;

  return (
    <View
      role="radiogroup"
      aria-label={t('map.label')}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.accentTint }]}
    >
      {box && layout && (
        <Svg aria-hidden width={box.width} height={box.height}>
          <Guides layout={layout} box={box} />
          <PlaceDots layout={layout} />
        </Svg>
      )}
      {layout?.pins.map((pin) => (
        <PlotPin
          key={pin.places[0].partner.id}
          pin={pin}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

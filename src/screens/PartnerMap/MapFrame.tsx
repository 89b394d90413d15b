import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { circleAround } from '../../components/partners/globe';
import { PartnerPlot } from '../../components/partners/PartnerPlot';
import { useServices } from '../../services';
import type { PartnerMapProps } from '../../services/map';
import { radius, usePhoneSize } from '../../theme';
import type { Found } from './FoundCount';

export type MapFrameProps = Found &
  Pick<PartnerMapProps, 'selectedId' | 'onSelect'>;

/** The phone's own map where it has one, else our plot. */
export function MapFrame({ query, ...pins }: MapFrameProps): ReactElement {
  const Drawing = useServices().StreetMap ?? PartnerPlot;
  const height = usePhoneSize().short ? 168 : 240;
  const area =
    'city' in query
      ? circleAround(pins.partners)
      : { centre: { lat: query.lat, lng: query.lng }, radiusKm: query.radius };

  return (
    <View style={[styles.frame, { height }]}>
      <Drawing {...area} {...pins} centredOnUser={'radius' in query} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});

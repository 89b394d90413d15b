import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { EARTH_RADIUS_KM, toRadians, type Point } from '../../core/geo';
import { PartnerPin, PIN } from '../components/partners/PartnerPin';
import type { PartnerMap, PartnerMapProps } from '../services/map';
import { useReducedMotion, useTheme } from '../theme';

const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);
/** Leaves room for a whole pin at the radius's edge. */
const MARGIN = 1.4;
const GLIDE_MS = 250;
/** Apple's map centres a pin on its place, where Google's stands it on its tip. */
const ON_ITS_TIP = { x: 0, y: -PIN.height / 2 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function regionAround(centre: Point, radiusKm: number): Region {
  const latitudeDelta = (2 * radiusKm * MARGIN) / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(toRadians(centre.lat));
  return {
    ...toLatLng(centre),
    latitudeDelta,
    longitudeDelta: Math.min(longitudeDelta, 180),
  };
}

function StreetMap({
  centre: { lat, lng },
  centredOnUser,
  radiusKm,
  partners,
  selectedId,
  onSelect,
}: PartnerMapProps) {
  const { dark } = useTheme();
  const still = useReducedMotion();
  const map = useRef<MapView>(null);
  const selected = partners.find(({ id }) => id === selectedId);
  const region = useMemo(
    () => regionAround({ lat, lng }, radiusKm),
    [lat, lng, radiusKm],
  );

  // Chosen in the list, a partner may lie outside the part that the map has been dragged to.
  const showSelected = useEffectEvent(() => {
    if (!selected) return;
    const camera = { center: toLatLng(selected) };
    if (still) map.current?.setCamera(camera);
    else map.current?.animateCamera(camera, { duration: GLIDE_MS });
  });
  useEffect(() => showSelected(), [selectedId]);

  useEffect(() => {
    map.current?.animateToRegion(region, still ? 0 : GLIDE_MS);
  }, [region, still]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // On iOS this would prompt for the location, even of someone who searches by city.
      showsUserLocation={centredOnUser}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {partners.map((partner) => (
        <Marker
          // Android shows a snapshot of the pin, so each look needs a marker of its own.
          key={[
            partner.id,
            partner.freeSlots,
            partner === selected,
            dark,
          ].join()}
          accessible
          accessibilityRole="button"
          accessibilityLabel={partner.name}
          accessibilityState={{ selected: partner === selected }}
          coordinate={toLatLng(partner)}
          centerOffset={ON_ITS_TIP}
          zIndex={partner === selected ? 1 : 0}
          onPress={() => onSelect(partner.id)}
        >
          <PartnerPin
            freeSlots={partner.freeSlots}
            selected={partner === selected}
          />
        </Marker>
      ))}
    </MapView>
  );
}

/**
 * Google's map crashes without a key, so such an Android build gets none.
 * `build` is the root component's props, which MainActivity.kt supplies.
 */
export function streetMapFor(build: {
  hasGoogleMapsKey?: boolean;
}): PartnerMap | null {
  return Platform.OS === 'ios' || build.hasGoogleMapsKey ? StreetMap : null;
}

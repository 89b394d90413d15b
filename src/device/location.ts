import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationResult, LocationService } from '../services/location';

async function authorize(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  // Android wants both asked together, and may grant only the approximate one, which will do.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'denied';
}

const currentPosition = () =>
  new Promise<GeoPosition>((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, reject, {
      accuracy: { android: 'high', ios: 'hundredMeters' },
      timeout: 10_000,
      maximumAge: 60_000,
      // Goes on with GPS alone for someone who declines Google's location service.
      forceRequestLocation: true,
    }),
  );

async function findPhone(): Promise<LocationResult> {
  try {
    const authorization = await authorize();
    if (authorization === 'disabled') return { outcome: 'unavailable' };
    if (authorization !== 'granted') return { outcome: 'denied' };

    const { latitude, longitude } = (await currentPosition()).coords;
    return { outcome: 'found', point: { lat: latitude, lng: longitude } };
  } catch {
    return { outcome: 'unavailable' };
  }
}

let search: Promise<LocationResult> | undefined;

export const location: LocationService = {
  // Callers share one search: on iOS a second prompt would leave the first unanswered for ever.
  locate: () =>
    (search ??= findPhone().finally(() => {
      search = undefined;
    })),
};

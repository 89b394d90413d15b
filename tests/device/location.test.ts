import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../src/device/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { requestAuthorization, getCurrentPosition } = jest.mocked(Geolocation);
const found = { outcome: 'found', point: { lat: 38.71, lng: -9.14 } };
const denied = { outcome: 'denied' };
const unavailable = { outcome: 'unavailable' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestAuthorization.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((succeed) =>
    succeed({ coords: { latitude: 38.71, longitude: -9.14 } }),
  );
});

test.each([
  ['granted', found],
  ['denied', denied],
  ['restricted', denied],
  ['disabled', unavailable],
])('iOS answers %s', async (answer, result) => {
  requestAuthorization.mockResolvedValue(answer);
  expect(await location.locate()).toEqual(result);
});

test.each([
  ['granted', 'granted', found],
  ['denied', 'granted', found],
  ['denied', 'denied', denied],
  ['never_ask_again', 'never_ask_again', denied],
])(
  'Android answers %s for the precise place and %s for the approximate',
  async (fine, coarse, result) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });

    expect(await location.locate()).toEqual(result);
    expect(requestAuthorization).not.toHaveBeenCalled();
  },
);

test('with location off or no fix in time it is unavailable, and can be tried again', async () => {
  getCurrentPosition.mockImplementationOnce((_succeed, fail) =>
    fail({ code: 2, message: 'No location provider available.' }),
  );

  expect(await location.locate()).toEqual(unavailable);
  expect(await location.locate()).toEqual(found);
});

test('two callers at once share one prompt', async () => {
  const results = await Promise.all([location.locate(), location.locate()]);

  expect(results).toEqual([found, found]);
  expect(requestAuthorization).toHaveBeenCalledTimes(1);
});

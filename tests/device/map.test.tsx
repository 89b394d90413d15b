import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { distanceKm } from '../../core/geo';
import { streetMapFor } from '../../src/device/map';

const mockCamera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    Marker: 'Marker',
    default({ ref, children }) {
      useImperativeHandle(ref, () => mockCamera);
      return children;
    },
  };
});

const StreetMap = streetMapFor({});
const oslo = { lat: 59.91, lng: 10.75 };
const props = {
  centre: oslo,
  centredOnUser: false,
  radiusKm: 5,
  partners: [
    { id: 'a', name: 'Café Aurora', lat: 59.92, lng: 10.76, freeSlots: 12 },
    { id: 'b', name: 'Kiosk', lat: 59.9, lng: 10.73, freeSlots: 0 },
  ],
  selectedId: 'a',
  onSelect: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', {}, true],
  ['android', {}, false],
  ['android', { hasGoogleMapsKey: false }, false],
  ['android', { hasGoogleMapsKey: true }, true],
])('%s built with %j has a street map: %s', (system, build, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  expect(streetMapFor(build) !== null).toBe(expected);
});

test('a pin shows its free slots, and a tap selects it', () => {
  render(<StreetMap {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Kiosk' }));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(
    '12',
  );
  expect(props.onSelect).toHaveBeenCalledWith('b');
});

test('the whole radius comes into view, also far from the equator', () => {
  render(<StreetMap {...props} />);
  screen.rerender(<StreetMap {...props} radiusKm={25} />);

  const [region] = mockCamera.animateToRegion.mock.lastCall;
  const north = { ...oslo, lat: oslo.lat + region.latitudeDelta / 2 };
  const east = { ...oslo, lng: oslo.lng + region.longitudeDelta / 2 };
  expect(distanceKm(oslo, north)).toBeGreaterThan(25);
  expect(distanceKm(oslo, east)).toBeCloseTo(distanceKm(oslo, north), 1);
});

test('the map stays where it was dragged until another partner is chosen', () => {
  render(<StreetMap {...props} />);
  jest.clearAllMocks();
  const refetched = props.partners.map((partner) => ({ ...partner }));
  screen.rerender(
    <StreetMap {...props} centre={{ ...oslo }} partners={refetched} />,
  );
  expect(mockCamera.animateToRegion).not.toHaveBeenCalled();
  expect(mockCamera.animateCamera).not.toHaveBeenCalled();

  screen.rerender(<StreetMap {...props} selectedId="b" />);
  expect(mockCamera.animateCamera.mock.lastCall[0]).toEqual({
    center: { latitude: 59.9, longitude: 10.73 },
  });
});

test('a search by city does not ask where the phone is', () => {
  render(<StreetMap {...props} />);
  expect(screen.UNSAFE_getByType(MapView).props.showsUserLocation).toBe(false);
});

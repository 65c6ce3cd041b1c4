import { distanceKm } from '@cook/rules';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { QueryClientProvider } from '@tanstack/react-query';
import { validate } from 'mapbox-gl/dist/style-spec/index.cjs';
import { render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { fireEvent, PLACE, screen } from '../../../test';
import { queryClient, queryKey } from '../../api';
import palette from '../../theme/palette.json';
import { kmPerPixelAt, pointAt, ringsShape, zoomFor } from './geometry';
import { Map } from './Map';
import { streetStyle } from './streetStyle';

// Jest cannot run `import()`, so the map is handed over ready loaded.
jest.mock('./Streets', () => ({ Streets: require('./StreetMap').default }));
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: () => null,
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));

const pin = (label, east) => ({ id: label, label, ...pointAt(PLACE, { east, north: 0 }) });
const PINS = [pin('Asha', 3), pin('Bina', 3.1), pin('Chitra', -3)];

function showMap({ token = null, hasNativeCode = true, ...props }) {
  queryClient.setQueryData(queryKey('/config'), { mapboxToken: token });
  NativeModules.RNMBXModule = hasNativeCode ? {} : null;
  render(
    <QueryClientProvider client={queryClient}>
      <Map center={PLACE} ringsKm={[2, 5]} pins={PINS} {...props} />
    </QueryClientProvider>,
  );
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['token', {}],
  ['native code', { token: 'pk.test', hasNativeCode: false }],
])('with no %s, rings and pins show and Mapbox is left alone', (_missing, options) => {
  const onPinPress = jest.fn();
  showMap({ ...options, onPinPress });
  fireEvent.press(screen.getByRole('button', { name: 'Chitra' }));

  expect(screen.getByText('5 km')).toBeOnTheScreen();
  expect(onPinPress).toHaveBeenCalledWith(PINS[2]);
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('pins that would overlap share one, and each press gives the next', () => {
  const onPinPress = jest.fn();
  showMap({ onPinPress, selectedId: 'Asha' });
  fireEvent.press(screen.getByRole('button', { name: '2 here: Asha, Bina' }));

  expect(onPinPress).toHaveBeenCalledWith(PINS[1]);
});

test('loaded streets replace the rings, send no telemetry and turn taps into points', async () => {
  const onPress = jest.fn();
  showMap({ token: 'pk.test', onPress });
  const streets = await screen.findByTestId('streets');
  fireEvent(streets, 'didFinishLoadingMap');
  fireEvent(streets, 'mapLoadingError');
  fireEvent(streets, 'press', { geometry: { coordinates: [77.6, 12.9] } });

  expect(screen.queryByTestId('ring-panel')).toBeNull();
  expect(screen.getByRole('button', { name: 'Chitra' })).toBeOnTheScreen();
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(onPress).toHaveBeenCalledWith({ lat: 12.9, lng: 77.6 });
});

test('streets that fail to load leave the rings', async () => {
  showMap({ token: 'pk.test' });
  fireEvent(await screen.findByTestId('streets'), 'mapLoadingError');

  expect(screen.queryByTestId('streets')).toBeNull();
  expect(screen.getByTestId('ring-panel')).toBeOnTheScreen();
});

test.each(['light', 'dark'])('the %s street style passes Mapbox’s validator', (scheme) => {
  expect(validate(streetStyle({ scheme, colors: palette[scheme] }))).toEqual([]);
});

test('a ring lies at its haversine distance, and a zoom gives back its scale', () => {
  const [ring] = ringsShape(PLACE, [25]).geometry.coordinates;
  for (const [lng, lat] of ring) expect(distanceKm(PLACE, { lat, lng })).toBeCloseTo(25, 1);
  expect(kmPerPixelAt(PLACE, zoomFor(PLACE, 0.03))).toBeCloseTo(0.03, 6);
});

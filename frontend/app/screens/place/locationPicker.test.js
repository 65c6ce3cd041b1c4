import * as Location from 'expo-location';
import { act, fireEvent, HIRER, pageOf, PLACE, renderApp, screen, setOnline, waitFor } from '../../../test';
import { pickLocation } from './pickLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const openPicker = (replies) => renderApp({ as: HIRER, screen: 'LocationPicker', replies });
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Area, city or PIN code'), text);

function deviceAnswers(status, position) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockReturnValue(position);
}

async function savedLocation(server) {
  await press('Confirm location');
  await waitFor(() => expect(server.sent('PUT /me')).toHaveLength(1));
  return server.sent('PUT /me')[0].body.location;
}

test('a typed locality is saved once it is confirmed', async () => {
  const server = await openPicker();
  await type('kora');
  await press(/Koramangala/);

  expect(await savedLocation(server)).toEqual({
    lat: 12.93,
    lng: 77.62,
    locality: 'Koramangala',
    city: 'Bengaluru',
  });
});

test('a form gets the place back, and the account keeps its own', async () => {
  const server = await openPicker();
  const onPick = jest.fn();
  await act(async () => pickLocation({ ...PLACE, title: 'Not part of a place' }, onPick));
  await press('Confirm location');

  expect(onPick).toHaveBeenCalledWith(PLACE);
  expect(server.sent('PUT /me')).toEqual([]);
});

test('the position of the device is saved with the name of its locality', async () => {
  deviceAnswers('granted', { coords: { latitude: 12.9351, longitude: 77.6244 } });
  const server = await openPicker();
  await press('Use my location');
  await screen.findByText('Koramangala, Bengaluru');

  expect(await savedLocation(server)).toMatchObject({ lat: 12.9351, lng: 77.6244, locality: 'Koramangala' });
});

test('a refused permission leads to typing', async () => {
  deviceAnswers('denied');
  await openPicker();
  await press('Use my location');

  expect(await screen.findByText(/not allowed.*Type your area/)).toBeOnTheScreen();
});

test('a position abroad is refused and never sent', async () => {
  deviceAnswers('granted', { coords: { latitude: 27.72, longitude: 85.32 } });
  const server = await openPicker();
  await press('Use my location');

  expect(await screen.findByText(/outside India/)).toBeOnTheScreen();
  expect(server.sent('GET /geo/reverse')).toEqual([]);
});

test('when the device is slow, typing is offered within 10 s, and a late answer does not undo it', async () => {
  let answer;
  deviceAnswers('granted', new Promise((resolve) => (answer = resolve)));
  const server = await openPicker();
  const button = await screen.findByRole('button', { name: 'Use my location' });
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(/You can type your area/)).toBeOnTheScreen();

  await type('kora');
  await press(/Koramangala/);
  await act(async () => answer({ coords: { latitude: 19.1, longitude: 72.9 } }));

  expect(await savedLocation(server)).toMatchObject({ lat: 12.93, lng: 77.62 });
});

test('a name that is not found suggests the PIN code', async () => {
  await openPicker({ 'GET /geo/locality': pageOf([]) });
  await type('nowhere');

  expect(await screen.findByText(/Try the PIN code/)).toBeOnTheScreen();
});

test('offline, earlier results do not pass for the answer to new text', async () => {
  await openPicker();
  await type('kora');
  await screen.findByText('Koramangala');
  await setOnline(false);
  await type('powai');

  expect(await screen.findByText('You are offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Koramangala')).toBeNull();
});

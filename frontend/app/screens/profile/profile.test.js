import { Camera } from 'expo-camera';
import { PRO, PROFILE, renderApp, screen, tap, type, waitFor } from '../../../test';
import { JOB } from '../../../test/jobs';

const GUESTS = 'Most guests you can cook for';

const openEditor = (replies) => renderApp({ as: PRO, screen: 'ProfileEditor', replies });

async function save(server) {
  await tap('Save');
  await screen.findByText('Saved');
  return server.sent('PUT /me/profile').at(-1).body;
}

test('only the rates and details of the chosen categories are shown, and a hidden rate is cleared', async () => {
  const server = await openEditor();
  expect(await screen.findByLabelText('Rate a month')).toHaveDisplayValue('7500');
  expect(screen.queryByLabelText(GUESTS)).toBeNull();

  await tap('Catering', 'checkbox');
  await tap('House Cook', 'checkbox');
  expect(screen.queryByLabelText('Rate a month')).toBeNull();
  expect(screen.getByText('How you serve')).toBeOnTheScreen();
  await type('Rate a plate', '₹ 1,200');
  await type(GUESTS, '३००');

  expect(await save(server)).toEqual({
    categories: ['catering'],
    radiusKm: 5,
    maxGuests: 300,
    ratePerPlate: 1200,
    rateMonthly: null,
  });
});

test.each([
  ['Party Cook', '60', 'Change to 50 guests', { categories: ['house_cook', 'party_cook'], maxGuests: 50 }],
  [
    'Party Cook',
    '60',
    'Add Catering',
    { categories: ['house_cook', 'party_cook', 'catering'], maxGuests: 60 },
  ],
  ['Catering', '40', 'Change to 51 guests', { categories: ['house_cook', 'catering'], maxGuests: 51 }],
  [
    'Catering',
    '40',
    'Do only Party Cook events',
    { categories: ['house_cook', 'party_cook'], maxGuests: 40 },
  ],
])('%s with %s guests is not saved until "%s" mends it', async (category, guests, fix, saved) => {
  const server = await openEditor();
  await tap(category, 'checkbox');
  await type(GUESTS, guests);
  await tap('Save');
  expect(server.sent('POST /me/profile/preview')).toEqual([]);

  await tap(fix);
  expect(await save(server)).toMatchObject(saved);
});

test('the applications that a change would end are named before it is saved', async () => {
  const ending = [
    { applicationId: '1', job: { ...JOB, title: 'Dinner for four' }, reason: 'unfit_category' },
  ];
  const server = await openEditor({ 'POST /me/profile/preview': { ending } });
  await tap('Chef', 'checkbox');
  await tap('House Cook', 'checkbox');
  await tap('Save');
  expect(await screen.findByText(/Dinner for four/)).toBeOnTheScreen();
  await tap('Keep editing');
  expect(server.sent('PUT /me/profile')).toEqual([]);

  await tap('Save');
  await tap('Save anyway');
  await waitFor(() => expect(server.profile.categories).toEqual(['chef']));
});

test('a new time of day takes the days of the one before', async () => {
  const server = await openEditor();
  await tap('Evening', 'checkbox');

  expect((await save(server)).availability).toEqual([
    ...PROFILE.availability,
    { weekday: 1, startTime: '17:00', endTime: '21:00' },
  ]);
});

test('the usual range shows beside the rate', async () => {
  await openEditor({ 'GET /rates': { range: { low: 5000, high: 125000, unit: 'month', count: 9 } } });
  expect(await screen.findByText(/₹5,000–₹1,25,000 a month/)).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await type('A few words for hirers', 'Dosas');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('A few words for hirers')).toHaveDisplayValue('Dosas');

  await tap('Back');
  await tap('Leave');
  await waitFor(() => expect(screen.queryByLabelText('A few words for hirers')).toBeNull());
});

test('what the profile lacks opens its own card, and a refused camera leaves the files', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp({ as: PRO, screen: 'Profile' });
  await tap('Add your photo');
  await screen.findByText('Photos');
  expect(screen.queryByText('What work do you do?')).toBeNull();

  await tap('Add food photos');
  await tap('Take a photo');
  expect(await screen.findByText(/The camera is not allowed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('a profile can be paused', async () => {
  await renderApp({ as: PRO, screen: 'Profile' });
  await tap('Show me in searches', 'switch');
  expect(await screen.findByText(/Your profile is paused/)).toBeOnTheScreen();
});

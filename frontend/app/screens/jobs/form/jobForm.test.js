import { dateAfter, istDate } from '@cook/rules';
import {
  act,
  HIRER,
  NO_REPLY,
  PRO,
  refuse,
  renderApp,
  screen,
  setOnline,
  tap,
  type,
  waitFor,
} from '../../../../test';
import { APPLICATION, JOB, NEXT_WEEK, PARTY_JOB } from '../../../../test/jobs';
import { goTo } from '../../../navigation/goTo';

const BUDGET = 'Budget (optional)';
const PARTY = { category: 'party_cook', guestCount: 40, startDate: NEXT_WEEK };

const openForm = (params, options) => renderApp({ as: HIRER, screen: 'JobForm', params, ...options });

async function publish(server) {
  await tap('Publish');
  await screen.findByText(/^Published/);
  return server.sent('POST /jobs').at(-1).body;
}

test('a household can publish with two taps: the title, days, date and place are proposed', async () => {
  const server = await openForm();
  await tap('Breakfast', 'checkbox');

  expect(await publish(server)).toMatchObject({
    category: 'house_cook',
    title: 'House Cook: Breakfast',
    recurring: true,
    weekdays: [1, 2, 3, 4, 5, 6],
    startDate: dateAfter(istDate(Date.now()), 1),
    locality: 'Indiranagar',
  });
});

test('a business starts on Chef, and is asked for its venue and level', async () => {
  const server = await openForm(undefined, { as: { ...HIRER, businessName: 'Café Mocha' } });
  await tap('Café', 'radio');
  await tap('Sous chef', 'radio');
  await tap('Evening', 'radio');
  expect(screen.queryByText('Meals')).toBeNull();

  expect(await publish(server)).toMatchObject({
    category: 'chef',
    title: 'Sous chef: Café',
    startTime: '17:00',
    endTime: '21:00',
  });
});

test('a link’s params fill the form, and those that make no sense are left out', async () => {
  const server = await openForm({
    category: 'house_cook',
    weekdays: '1,3',
    meals: 'dinner',
    cuisines: 'martian',
    budget: 'lots',
  });
  expect(await publish(server)).toMatchObject({
    weekdays: [1, 3],
    meals: ['dinner'],
    cuisines: [],
    budget: null,
  });
  expect(await screen.findByRole('heading', { name: 'My jobs' })).toBeOnTheScreen();
});

test.each([
  ['0', 'Enter from 1 to 2000 guests.'],
  ['2001', 'Enter from 1 to 2000 guests.'],
  ['5.5', 'Enter the guests as one whole number, like 40.'],
  ['50-60', 'Enter the guests as one whole number, like 40.'],
  ['', 'Enter the number of guests.'],
])('"%s" guests gets a plain message and no switch', async (typed, message) => {
  const server = await openForm(PARTY);
  await type('Guests', typed);
  await tap('Publish');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/^Switch to/)).toBeNull();
  expect(server.sent('POST /jobs')).toEqual([]);
});

test('stepping past 50 guests blocks saving, and the switch asks again for a budget by the day', async () => {
  const server = await openForm({ ...PARTY, guestCount: 50 });
  await type(BUDGET, '4,000');
  await tap('More: Guests');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await tap('Switch to Catering');
  expect(screen.getByText(/₹4,000 a day does not carry over/)).toBeOnTheScreen();
  expect(screen.getByLabelText(BUDGET)).toHaveDisplayValue('');
  await tap('Publish');
  expect(server.sent('POST /jobs')).toEqual([]);

  await type(BUDGET, '५००');
  expect(screen.getByText('About ₹27,500 for 55 guests')).toBeOnTheScreen();
  expect(await publish(server)).toMatchObject({
    category: 'catering',
    title: 'Catering for 55 guests',
    budget: 500,
    budgetUnit: 'plate',
  });
});

test('a budget that was set aside comes back with its category, or can be left out', async () => {
  const server = await openForm({ ...PARTY, budget: 4000, budgetUnit: 'day' });
  await tap('Catering', 'radio');
  await tap('Switch to Party Cook');
  expect(screen.getByLabelText(BUDGET)).toHaveDisplayValue('4000');

  await type('Guests', '80');
  await tap('Switch to Catering');
  await tap('Leave the amount out');
  expect(await publish(server)).toMatchObject({ budget: null, budgetUnit: null });
});

test('what is left over from an event never reaches a House Cook job', async () => {
  const server = await openForm({ ...PARTY, occasion: 'puja' });
  await tap('House Cook', 'radio');
  expect(await publish(server)).toMatchObject({
    title: 'House Cook wanted',
    guestCount: null,
    occasion: null,
    recurring: true,
  });
});

test('a title is counted as a reader counts it', async () => {
  const server = await openForm();
  await type('Title', 'कि'.repeat(81));
  await tap('Publish');
  expect(screen.getByText('81/80')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();

  await type('Title', 'कि'.repeat(80));
  expect((await publish(server)).title).toBe('कि'.repeat(80));
});

test('an edit names the applications it would end, and saves only on a yes', async () => {
  const ending = [{ applicationId: APPLICATION.id, name: PRO.name, reason: 'unfit_menu' }];
  const server = await openForm(
    { id: JOB.id },
    { replies: { 'GET /jobs/:id': PARTY_JOB, 'POST /jobs/:id/preview': { ending } } },
  );
  await tap('Jain', 'radio');
  await tap('Save');
  expect(await screen.findByText(/Lakshmi Iyer: This menu is not on the profile/)).toBeOnTheScreen();
  await tap('Keep editing');
  expect(server.sent('PUT /jobs/:id')).toEqual([]);

  await tap('Save');
  await tap('Save anyway');
  await screen.findByText('Saved');
  expect(server.sent('PUT /jobs/:id')[0].body).toMatchObject({
    title: PARTY_JOB.title,
    menuType: 'jain',
    budget: 4000,
    budgetUnit: 'day',
  });
});

test('an edit starts from the server’s job, not from a stored copy', async () => {
  const server = await openForm({ id: JOB.id });
  await tap('Save');
  await screen.findByRole('heading', { name: 'My jobs' });

  server.reply('GET /jobs/:id', { ...JOB, title: 'Dinner only' });
  await act(async () => goTo('JobForm', { id: JOB.id }));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dinner only');
});

test('a regular job that began long ago can still be edited', async () => {
  const server = await openForm(
    { id: JOB.id },
    { replies: { 'GET /jobs/:id': { ...JOB, startDate: '2026-01-05' } } },
  );
  await tap('Save');
  await screen.findByText('Saved');
  expect(server.sent('PUT /jobs/:id')[0].body.startDate).toBe('2026-01-05');
});

test('that job cannot become a one-day job in the past', async () => {
  await openForm({ id: JOB.id }, { replies: { 'GET /jobs/:id': { ...JOB, startDate: '2026-01-05' } } });
  await tap('One day', 'radio');
  await tap('Save');
  expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
});

test('a copy of an event asks for its new date', async () => {
  const server = await openForm({ copyOf: JOB.id }, { replies: { 'GET /jobs/:id': PARTY_JOB } });
  await tap('Publish');
  expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
  await tap('Today', 'radio');
  expect(await publish(server)).toMatchObject({
    title: PARTY_JOB.title,
    guestCount: 40,
    startDate: istDate(Date.now()),
  });
});

test('a job posted from an invitation invites that professional', async () => {
  const server = await openForm({ inviteId: PRO.id });
  await publish(server);
  await waitFor(() =>
    expect(server.sent('POST /jobs/:id/invitations')).toMatchObject([{ body: { proId: PRO.id } }]),
  );
});

test('the draft outlives being offline, a lost reply and a refusal', async () => {
  const server = await openForm(undefined, { replies: { 'POST /jobs': NO_REPLY } });
  await type('Title', 'Cook for my parents');
  await setOnline(false);
  await tap('Publish');
  expect(await screen.findByText('You are offline. Connect and try again.')).toBeOnTheScreen();

  await setOnline(true);
  await tap('Publish');
  server.reply('POST /jobs', refuse(409, 'too_many_jobs', { params: { max: 50 } }));
  await tap('Publish');
  expect(await screen.findByText('You have 50 open jobs. Close one first.')).toBeOnTheScreen();

  const [lost, repeat] = server.sent('POST /jobs').map(({ headers }) => headers['Idempotency-Key']);
  expect(repeat).toBe(lost);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cook for my parents');
});

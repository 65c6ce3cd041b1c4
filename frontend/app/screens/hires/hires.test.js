import { daysAfter } from '@cook/rules';
import { Linking } from 'react-native';
import { act, HIRER, NO_REPLY, pageOf, PRO, renderApp, screen, tap, type } from '../../../test';
import { APPLICANT, FORMER, HIRE, NEXT_WEEK, OFFER } from '../../../test/jobs';
import { setLanguage } from '../../locales';

const buttonNamed = (name) => screen.queryByRole('button', { name });
const daysAgo = (days) => daysAfter(Date.now(), -days).toISOString();

const COMPLETED = { ...HIRE, status: 'completed', completedAt: daysAgo(9), endedBy: 'hirer' };

const openHires = (as, hire, replies) =>
  renderApp({ as, screen: 'Hires', replies: { 'GET /hires': pageOf(hire ? [hire] : []), ...replies } });

function openReview(ageInDays) {
  const review = { id: 'review', stars: 4, text: 'Always on time.', createdAt: daysAgo(ageInDays) };
  return renderApp({
    as: HIRER,
    screen: 'Review',
    params: { id: HIRE.id },
    replies: { 'GET /hires/:id': { ...COMPLETED, review } },
  });
}

test('a shared number goes to the phone’s dialler', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openHires(HIRER, { ...HIRE, pro: { ...HIRE.pro, phone: '+919876543210' } });
  await tap('Dial +91 98765 43210');
  expect(openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

test('a cancellation needs a reason, which is kept when it cannot be sent', async () => {
  const server = await openHires(HIRER, HIRE, { 'POST /hires/:id/cancel': NO_REPLY });
  await tap('Cancel hire');
  await tap('Yes, cancel it');
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  await type('Reason', 'We are moving house.');
  await tap('Yes, cancel it');
  await screen.findByText('You are offline. Connect and try again.');

  await tap('Cancel hire');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('We are moving house.');
  await tap('Not now');
  expect(server.sent('POST /hires/:id/cancel')).toMatchObject([{ body: { reason: 'We are moving house.' } }]);
});

test('a professional cannot complete a hire, and is told that leaving started work counts as completing it', async () => {
  await openHires(PRO, { ...HIRE, startDate: '2026-01-05' });
  await tap('Leave this work');
  expect(screen.getByText(/it counts as completed/)).toBeOnTheScreen();
  await tap('Not now');
  expect(buttonNamed('Mark completed')).toBeNull();
});

test.each([
  [NEXT_WEEK, /It is not due until Wed 13 Jan/],
  ['2027-01-06', /you can then review/],
])('completing a hire that starts on %s asks: %s', async (startDate, words) => {
  await openHires(HIRER, { ...HIRE, startDate });
  await tap('Mark completed');
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a caterer’s hire keeps the menu and note of its offer, and gives the total', async () => {
  const event = {
    category: 'catering',
    guestCount: 80,
    rate: 450,
    rateUnit: 'plate',
    job: null,
    jobId: null,
  };
  await openHires(PRO, { ...HIRE, ...event, menuType: 'jain', note: 'At the club hall' });
  await screen.findByText('At the club hall');
  expect(screen.getByText(/^Jain · /)).toBeOnTheScreen();
  expect(screen.getByText('About ₹36,000 for 80 guests')).toBeOnTheScreen();
});

test('a hire of someone who has left is a bare record, with no way to reach them', async () => {
  await openHires(HIRER, { ...COMPLETED, pro: FORMER, proId: null });
  expect(await screen.findByText('Former user')).toBeOnTheScreen();
  expect([/^Chat/, /^Dial/, 'Hire again', 'Write a review', 'Post again'].filter(buttonNamed)).toEqual([
    'Post again',
  ]);
});

test.each([
  ['hirer', HIRER, ['Withdraw']],
  ['professional', PRO, ['Accept', 'Decline']],
])('the %s has their own moves on an offer', async (_role, as, moves) => {
  await openHires(as, null, { 'GET /offers': pageOf([OFFER]) });
  await screen.findByText('₹7,500 a month');
  expect(['Accept', 'Decline', 'Withdraw'].filter(buttonNamed)).toEqual(moves);
});

test('a professional sees where the work is before answering an offer', async () => {
  const offer = { ...OFFER, location: { lat: 12.96, lng: 77.64, locality: 'Domlur', distanceKm: 2.34 } };
  await openHires(PRO, null, { 'GET /offers': pageOf([offer]) });
  expect(await screen.findByText('Domlur · 2.3 km')).toBeOnTheScreen();
});

test('an offer made from a search around a venue is for that venue', async () => {
  const server = await renderApp({
    as: HIRER,
    screen: 'Offer',
    params: { proId: PRO.id, locality: 'Whitefield', lat: '12.97', lng: '77.75' },
    replies: { 'GET /pros/:id': { ...APPLICANT.pro, favourite: false, canCall: false } },
  });
  await tap('Send offer');
  await screen.findByText('Your offer is sent to Lakshmi Iyer.');
  expect(server.sent('POST /offers')).toMatchObject([
    { body: { location: { locality: 'Whitefield', lat: 12.97, lng: 77.75 } } },
  ]);
});

test('a hire shows a proposed title in the reader’s language', async () => {
  await openHires(PRO, { ...HIRE, job: { ...HIRE.job, title: 'House Cook: Breakfast, Lunch' } });
  await screen.findByText('House Cook: Breakfast, Lunch');
  await act(async () => setLanguage('hi'));
  expect(await screen.findByText('घर का कुक: नाश्ता, दोपहर का खाना')).toBeOnTheScreen();
});

test('an offer that the professional does not fit says why, and cannot be sent', async () => {
  const pro = {
    ...APPLICANT.pro,
    categories: ['party_cook'],
    maxGuests: 30,
    favourite: false,
    canCall: false,
  };
  const server = await renderApp({
    as: HIRER,
    screen: 'Offer',
    params: { proId: PRO.id },
    replies: { 'GET /pros/:id': pro },
  });
  await type('Guests', '40');
  expect(screen.getByText('Lakshmi Iyer does not cook for as many as 40 guests.')).toBeOnTheScreen();
  expect(buttonNamed('Send offer')).toBeDisabled();

  await type('Guests', '30');
  await tap('Tomorrow', 'radio');
  await tap('Send offer');
  await screen.findByText('Your offer is sent to Lakshmi Iyer.');
  expect(server.sent('POST /offers')).toMatchObject([
    { body: { proId: PRO.id, category: 'party_cook', guestCount: 30 } },
  ]);
});

test('a review can be edited on its sixth day', async () => {
  const server = await openReview(6);
  await tap('5 stars', 'radio');
  await tap('Save');
  await screen.findByText('Your review is posted.');
  expect(server.sent('PUT /hires/:id/review')[0].body).toEqual({ stars: 5, text: 'Always on time.' });
});

test('after seven days a review can only be deleted', async () => {
  await openReview(7);
  expect(await screen.findByText('A review can be edited for 7 days only.')).toBeOnTheScreen();
  expect(buttonNamed('Save')).toBeNull();

  await tap('Delete review');
  await tap('Yes, delete');
  expect(await screen.findByText('Your review is deleted.')).toBeOnTheScreen();
});

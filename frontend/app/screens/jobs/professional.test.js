import { END_REASONS } from '@cook/rules';
import { Linking, Platform } from 'react-native';
import { pageOf, PRO, renderApp, screen, tap, type } from '../../../test';
import { APPLICATION, JOB, OFFER, PARTY_JOB } from '../../../test/jobs';

const openJob = (job) =>
  renderApp({ as: PRO, screen: 'JobDetail', params: { id: job.id }, replies: { 'GET /jobs/:id': job } });

const openApplications = (applications) =>
  renderApp({
    as: PRO,
    screen: 'Applications',
    replies: {
      'GET /applications': pageOf(
        applications.map((application) => ({ job: JOB, category: JOB.category, ...application })),
      ),
    },
  });

test('an empty board offers to look farther', async () => {
  const replies = { 'GET /jobs/board': ({ query }) => pageOf(query.radiusKm === 10 ? [JOB] : []) };
  await renderApp({ as: PRO, screen: 'Board', replies });
  await tap('Look within 10 km');
  expect(await screen.findByText(JOB.title)).toBeOnTheScreen();
  expect(screen.getByText('Within 10 km')).toBeOnTheScreen();
});

test('offers and invitations are on the first screen', async () => {
  await renderApp({
    as: PRO,
    replies: { 'GET /offers': pageOf([OFFER]), 'GET /jobs/invited': pageOf([JOB]) },
  });
  expect(await screen.findByText('Someone has offered you work.')).toBeOnTheScreen();
  expect(await screen.findByText(JOB.title)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Applications, 1 new' })).toBeOnTheScreen();
});

test('an application carries its quote with a unit, and no phone number', async () => {
  const server = await openJob({ ...PARTY_JOB, hirer: { ...JOB.hirer, businessName: 'Café Mocha' } });
  expect(await screen.findByText('Café Mocha')).toBeOnTheScreen();
  await type('Your rate (optional)', '₹ 350');
  await tap('a plate', 'radio');
  await type('Note (optional)', 'Ring 98765 43210');
  await tap('Apply');
  expect(await screen.findByText(/Leave phone numbers out/)).toBeOnTheScreen();

  await type('Note (optional)', 'I bring a helper.');
  await tap('Apply');
  await screen.findByText('Your application is sent.');
  expect(server.sent('POST /jobs/:id/applications')).toMatchObject([
    { body: { quotedRate: 350, quotedUnit: 'plate', note: 'I bring a helper.' } },
  ]);
});

test.each([
  [
    'too many guests',
    { misfit: 'unfit_guests' },
    'You cannot apply, as 40 guests is more than your profile allows.',
  ],
  ['a closed job', { status: 'closed', invited: true }, 'This job is no longer open.'],
  [
    'a decline',
    { application: { id: APPLICATION.id, status: 'declined', endReason: 'by_hirer' } },
    'The hirer did not choose you this time.',
  ],
])('with %s there is a reason in place of Apply', async (_case, changes, reason) => {
  await openJob({ ...PARTY_JOB, ...changes });
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

test('whoever is hired gets the way there from the phone’s maps app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openJob({ ...JOB, application: { id: APPLICATION.id, status: 'hired', endReason: null } });
  await tap('Show the way');
  const urls = { ios: 'maps://?daddr=12.9719,77.6412', android: 'geo:12.9719,77.6412?q=12.9719,77.6412' };
  expect(openURL).toHaveBeenLastCalledWith(urls[Platform.OS]);
});

test('every way an application can end is put in words, even once its job is gone', async () => {
  await openApplications(
    END_REASONS.map((endReason) => ({
      ...APPLICATION,
      id: endReason,
      status: 'declined',
      endReason,
      job: null,
    })),
  );
  expect(await screen.findByText('Someone else was hired.')).toBeOnTheScreen();
  expect(screen.queryByText(/missing/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
});

test('withdrawing asks first', async () => {
  const server = await openApplications([APPLICATION]);
  await tap('Withdraw');
  await tap('Not now');
  expect(server.sent('POST /applications/:id/withdraw')).toEqual([]);

  await tap('Withdraw');
  await tap('Yes, withdraw');
  expect(await screen.findByText('Your application is withdrawn.')).toBeOnTheScreen();
});

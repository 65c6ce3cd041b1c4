import { HIRER, pageOf, PRO, refuse, renderApp, screen, tap, waitFor } from '../../../test';
import { APPLICANT, JOB, PARTY_JOB } from '../../../test/jobs';

const buttonNamed = (name) => screen.queryByRole('button', { name });

const openApplicants = (job, applicants = [APPLICANT], replies) =>
  renderApp({
    as: HIRER,
    screen: 'Applicants',
    params: { id: job.id },
    replies: { 'GET /jobs/:id': job, 'GET /jobs/:id/applications': pageOf(applicants), ...replies },
  });

test('My Jobs asks a newcomer to post', async () => {
  await renderApp({ as: HIRER, screen: 'MyJobs' });
  expect(await screen.findByText('Post your first requirement.')).toBeOnTheScreen();
});

test('My Jobs lists one status at a time', async () => {
  const filled = [{ ...JOB, status: 'filled' }];
  const replies = { 'GET /jobs/mine': ({ query }) => pageOf(query.status === 'open' ? [] : filled) };
  await renderApp({ as: HIRER, screen: 'MyJobs', replies });
  expect(await screen.findByText('No open jobs')).toBeOnTheScreen();

  await tap('Filled', 'radio');
  expect(await screen.findByText(JOB.title)).toBeOnTheScreen();
});

test.each([
  ['applied', null, ['Decline', 'Shortlist', 'Hire']],
  ['shortlisted', null, ['Decline', 'Hire']],
  ['hired', null, []],
  ['withdrawn', 'by_pro', []],
])('an applicant who is %s has only the moves that the rules allow', async (status, endReason, moves) => {
  await openApplicants(JOB, [{ ...APPLICANT, status, endReason }]);
  await screen.findByText(PRO.name);
  expect(['Decline', 'Shortlist', 'Hire'].filter((move) => buttonNamed(`${move}: ${PRO.name}`))).toEqual(
    moves,
  );
});

test.each([
  ['an open job', JOB, ['Edit', 'Close job', 'Delete']],
  ['a closed regular job', { ...JOB, status: 'closed' }, ['Reopen', 'Delete']],
  ['a filled event', { ...PARTY_JOB, status: 'filled', hireCount: 1 }, ['Post again', 'Close job', 'Delete']],
  [
    'an event whose hire was cancelled',
    { ...PARTY_JOB, status: 'filled' },
    ['Reopen', 'Close job', 'Delete'],
  ],
  ['a past event', { ...PARTY_JOB, status: 'closed', startDate: '2026-01-05' }, ['Post again', 'Delete']],
])('%s offers what can be done to it', async (_kind, job, actions) => {
  await openApplicants(job);
  await screen.findByText(job.title);
  expect(['Edit', 'Reopen', 'Post again', 'Close job', 'Delete'].filter(buttonNamed)).toEqual(actions);
});

test.each([
  ['Yes, close it', 1],
  ['Keep it open', 0],
])('after a hire on a regular job, "%s" is honoured', async (answer, closings) => {
  const server = await openApplicants(JOB);
  await tap(`Hire: ${PRO.name}`);
  expect(await screen.findByText(/The rate is ₹7,500 a month/)).toBeOnTheScreen();
  await tap('Yes, hire');
  await screen.findByText('Close the job now?');
  await tap(answer);

  await screen.findByRole('heading', { name: 'Hires' });
  expect(server.sent('POST /jobs/:id/close')).toHaveLength(closings);
});

test('a job with an active hire is not deleted, and the hirer is told why', async () => {
  await openApplicants(JOB, [], { 'DELETE /jobs/:id': refuse(409, 'job_has_hire') });
  await tap('Delete');
  await tap('Delete job');
  expect(await screen.findByText(/Complete or cancel that hire first/)).toBeOnTheScreen();
});

test('a deleted job’s link says that it is gone', async () => {
  await openApplicants(JOB, [], { 'GET /jobs/:id': refuse(404, 'not_found') });
  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('Invite offers the jobs that fit, and says why another does not', async () => {
  const pro = { ...APPLICANT.pro, favourite: false, canCall: false };
  const jobs = pageOf([JOB, { ...PARTY_JOB, id: 'party' }]);
  const server = await renderApp({
    as: HIRER,
    screen: 'Invite',
    params: { proId: PRO.id },
    replies: { 'GET /pros/:id': pro, 'GET /jobs/mine': jobs },
  });
  expect(await screen.findByText('Lakshmi Iyer does not take Party Cook work.')).toBeOnTheScreen();

  await tap(`Invite ${PRO.name}: ${JOB.title}`);
  await waitFor(() =>
    expect(server.sent('POST /jobs/:id/invitations')).toMatchObject([
      { params: { id: JOB.id }, body: { proId: PRO.id } },
    ]),
  );
});

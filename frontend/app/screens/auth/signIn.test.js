import { NEWCOMER, PLACE, renderApp, screen, setOnline, tap, type } from '../../../test';

async function askForCode(number = '98765 43210') {
  await type('Mobile number', number);
  await tap('Send code');
}

test('a number that is no Indian mobile gets a message and sends nothing', async () => {
  const server = await renderApp();
  await askForCode('5876543210');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(server.sent('POST /auth/otp/request')).toEqual([]);
});

test('a wrong code is explained, and the right one leads a newcomer to Role Select', async () => {
  const server = await renderApp();
  await askForCode('९८७६५४३२१०');
  await type('6-digit code', '000000');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();

  await type('6-digit code', '123 456');
  expect(await screen.findByRole('radio', { name: 'I need a cook' })).toBeOnTheScreen();
  expect(server.sent('POST /auth/otp/verify').at(-1).body).toEqual({
    phone: '+919876543210',
    code: '123456',
  });
});

test('going back and forward again keeps the code already sent', async () => {
  const server = await renderApp();
  await askForCode();
  await tap('Back');
  await tap('Send code');

  expect(await screen.findByText(/ask for a new code in/)).toBeOnTheScreen();
  expect(server.sent('POST /auth/otp/request')).toHaveLength(1);
});

test('Welcome offers only the channels that the server has', async () => {
  await renderApp({ replies: { 'GET /config': { channels: ['email'], mapboxToken: null, demo: null } } });

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /instead/ })).toBeNull();
});

test('changing the language keeps what was typed', async () => {
  await renderApp();
  await type('Mobile number', '98765');
  await tap('हिन्दी', 'radio');

  expect(await screen.findByLabelText('मोबाइल नंबर')).toHaveDisplayValue('98765');
});

test('offline, a code is not asked for until the user taps again', async () => {
  const server = await renderApp();
  await setOnline(false);
  await askForCode();
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();

  await setOnline(true);
  expect(server.sent('POST /auth/otp/request')).toEqual([]);
  await tap('Send code');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('the terms start unticked, and a cook who accepts them goes on to the profile', async () => {
  const server = await renderApp({ as: { ...NEWCOMER, location: PLACE } });
  await tap('I am a cook', 'radio');
  await type('Your name', 'सुनीता');
  await tap('Continue');
  expect(await screen.findByText(/Confirm that you are 18/)).toBeOnTheScreen();

  await tap(/18 or over/, 'checkbox');
  await tap('Continue');
  expect(await screen.findByText('What work do you do?')).toBeOnTheScreen();
  expect(server.user).toMatchObject({ role: 'pro', name: 'सुनीता', acceptedTerms: true });
});

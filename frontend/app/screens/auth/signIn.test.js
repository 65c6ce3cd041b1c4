import { fireEvent, renderApp, screen } from '../../../test';

test('a number that is no Indian mobile gets a message and sends nothing', async () => {
  const server = await renderApp();
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '5876543210');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(server.sent('POST /auth/otp/request')).toEqual([]);
});

test('a wrong code is explained beside its field', async () => {
  await renderApp();
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '98765 43210');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

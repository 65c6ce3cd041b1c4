import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control to be there and enabled, and presses it. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited, as it may be waiting for the next tap.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Waits for a field and replaces its text. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

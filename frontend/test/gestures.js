import { act, fireEvent, screen } from '@testing-library/react-native';

const FRAME_MS = 16;

/** Does something to the app, and gives it a frame to take in the replies that follow. */
export function perform(action) {
  return act(async () => {
    // A handler's promise is not awaited, as it may be waiting for the next tap.
    action();
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  });
}

/** Waits for a control to be there and enabled, and presses it. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await perform(() => fireEvent.press(control));
}

/** Waits for a field and replaces its text. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await perform(() => fireEvent.changeText(field, text));
}

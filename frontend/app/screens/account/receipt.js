import { create } from 'zustand';
import { endSession, getToken } from '../../api';
import { navigationRef } from '../../navigation/goTo';

/** `{ purgeAt }` or `{ erased }`. It is kept out of the route, or a link could show a false one. */
export const useReceipt = create(() => ({ receipt: null }));

export const forgetReceipt = () => useReceipt.setState({ receipt: null });

const canShowReceipt = () =>
  navigationRef.isReady() && navigationRef.getRootState().routeNames.includes('Receipt');

/** Clears the device once the server has ended the account's tokens, and opens the receipt above Welcome. */
export async function leaveWithReceipt(receipt) {
  await endSession();
  // The signed-out screens mount a few frames after the session ends.
  while (!canShowReceipt()) {
    if (getToken()) return;
    await new Promise((resolve) => requestAnimationFrame(resolve));
  }
  useReceipt.setState({ receipt });
  navigationRef.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'Receipt' }] });
}

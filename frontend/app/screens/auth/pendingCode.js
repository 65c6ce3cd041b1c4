import { create } from 'zustand';
import { api } from '../../api';

/** Where the last code went. It is kept here and not in the route, which would put it in the address bar. */
export const usePendingCode = create(() => ({ contact: null, resendAt: 0 }));

export async function requestCode(contact) {
  const { resendSeconds } = await api.post('/auth/otp/request', contact);
  usePendingCode.setState({ contact, resendAt: Date.now() + resendSeconds * 1000 });
}

/** Someone who went back to check their number goes on with the code they already have. */
export async function ensureCode(contact) {
  const pending = usePendingCode.getState();
  const justSent =
    Date.now() < pending.resendAt && JSON.stringify(pending.contact) === JSON.stringify(contact);
  if (!justSent) await requestCode(contact);
}

export const forgetCode = () => usePendingCode.setState({ contact: null, resendAt: 0 });

// The CallTransport for screen tests. It makes no sound, and shows what it was last told.

export const fakeCall = {};

export function resetFakeCall() {
  Object.assign(fakeCall, { state: 'closed', muted: false, ringing: false, failure: null });
}

export async function openCallTransport() {
  if (fakeCall.failure) throw fakeCall.failure;
  fakeCall.state = 'open';
  return {
    ring: () => (fakeCall.state = 'ringing'),
    talk: () => (fakeCall.state = 'talking'),
    setMuted: (muted) => (fakeCall.muted = muted),
    close: () => (fakeCall.state = 'closed'),
  };
}

export function startRinging() {
  fakeCall.ringing = true;
  return () => (fakeCall.ringing = false);
}

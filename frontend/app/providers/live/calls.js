// The call on this phone. Its phases: preparing → ringing → talking, or incoming → answering → talking; then ended.
import { create } from 'zustand';
import { ApiError } from '../../api';
import { isConnected, onEvents, sendEvent } from '../../api/socket';
import { showFailure } from '../../forms/useAction';
import { problemText, t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { openCallTransport, startRinging } from './callTransport';

// The server ends the ringing after 30 s. This is for when that word never comes.
const RINGING_LIMIT_MS = 45_000;
// Silence is sent as frames too, so this long with none means that the line is dead.
const NO_AUDIO_MS = 15_000;

export const useCall = create(() => ({ call: null }));

const current = () => useCall.getState().call;
const isLive = () => Boolean(current()) && current().phase !== 'ended';
const update = (changes) => useCall.setState({ call: { ...current(), ...changes } });

/** The hardware and timer that the live call holds. A new object for each call. */
let held = {};

function release() {
  clearTimeout(held.deadline);
  held.stopRinging?.();
  held.transport?.close();
  held = {};
}

function begin(call) {
  release();
  useCall.setState({ call });
  goTo('Call');
}

/** With no `ending` to show, the call's screen closes. */
function finish(ending) {
  release();
  if (ending) update({ phase: 'ended', ending });
  else useCall.setState({ call: null });
}

/** Ends the call from this side. */
export function hangUp(ending) {
  if (isLive() && current().phase !== 'preparing') sendEvent('call.hangup', { callId: current().callId });
  finish(ending);
}

function giveUpAfter(ms) {
  clearTimeout(held.deadline);
  if (ms) held.deadline = setTimeout(() => hangUp(t('chat.call.ended.dropped')), ms);
}

const expectAudio = () => giveUpAfter(current().theyMuted ? null : NO_AUDIO_MS);

/** Says whether the call is still on and has its microphone. Asking for that can take as long as the user likes. */
async function prepareTransport() {
  const asked = held;
  try {
    const transport = await openCallTransport();
    if (held === asked) held.transport = transport;
    else transport.close();
  } catch (error) {
    const refused = error.name === 'NotAllowedError';
    if (held === asked) hangUp(t(refused ? 'chat.call.microphoneRefused' : 'chat.call.noMicrophone'));
  }
  return held === asked;
}

export async function placeCall({ id, other }) {
  if (isLive()) return goTo('Call');
  if (!isConnected()) return showFailure(ApiError.offline());
  begin({ phase: 'preparing', conversationId: id, person: other });
  if (!(await prepareTransport())) return;
  update({ phase: 'ringing' });
  giveUpAfter(RINGING_LIMIT_MS);
  sendEvent('call.offer', { conversationId: id });
}

export async function answerCall() {
  held.stopRinging?.();
  held.stopRinging = null;
  update({ phase: 'answering' });
  if (await prepareTransport()) sendEvent('call.answer', { callId: current().callId });
}

export function setMuted(muted) {
  held.transport?.setMuted(muted);
  update({ muted });
  sendEvent('call.mute', { callId: current().callId, muted });
}

function ring({ callId, conversationId, from }) {
  // If two people call each other at once, the server lets one call through, and it replaces the other.
  if (isLive() && current().callId === callId) return;
  begin({ phase: 'incoming', callId, conversationId, person: from });
  held.stopRinging = startRinging();
  giveUpAfter(RINGING_LIMIT_MS);
}

const DURING_A_CALL = {
  'call.ringing'(call, { callId }) {
    if (call.phase !== 'ringing') return;
    update({ callId });
    held.transport.ring();
  },
  'call.answered'(call, { callId }) {
    if (callId !== call.callId) return;
    // It was answered on another of the user's phones.
    if (!held.transport) return finish();
    held.transport.talk();
    update({ phase: 'talking', startedAt: Date.now() });
    expectAudio();
  },
  'call.muted'(call, { callId, muted }) {
    if (callId !== call.callId) return;
    update({ theyMuted: muted });
    if (call.phase === 'talking') expectAudio();
  },
  'call.ended'(call, { callId, reason }) {
    if (callId !== call.callId && !(reason === 'busy' && call.phase === 'ringing')) return;
    finish(call.phase === 'incoming' ? null : t(`chat.call.ended.${reason}`));
  },
  error(call, error) {
    const awaited = { ringing: 'call.offer', answering: 'call.answer', talking: 'call.answer' }[call.phase];
    if (awaited && error.event === awaited) finish(problemText(error));
  },
  audio: (call) => call.phase === 'talking' && expectAudio(),
  disconnected: (call) => finish(call.phase === 'incoming' ? null : t('chat.call.ended.dropped')),
};

/** Follows the socket's call events. Gives the function that stops that, and ends any call. */
export function followCalls() {
  const stop = onEvents((event, data) => {
    if (event === 'call.incoming') ring(data);
    else if (isLive()) DURING_A_CALL[event]?.(current(), data);
  });
  return () => {
    stop();
    hangUp();
  };
}

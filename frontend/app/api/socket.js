// The app's one socket. It reconnects by itself, but never queues: what cannot be sent now is refused.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { SERVER_URL } from '../device/serverUrl';

const ADDRESS = `${SERVER_URL.replace(/^http/, 'ws')}/socket`;
const QUIET_MS = 25_000;
const ANSWER_WITHIN_MS = 15_000;
const BACKOFF = { firstMs: 500, mostMs: 15_000 };
// About a second of voice. More than that waiting to leave would only arrive too late.
const AUDIO_BACKLOG_BYTES = 8192;

const useStatus = create(() => ({ connected: false }));
const listeners = new Set();
let line = null;

const announce = (event, data) => [...listeners].forEach((listener) => listener(event, data));

export const isConnected = () => useStatus.getState().connected;
export const useConnected = () => useStatus((status) => status.connected);

/** Hears the server's events, and also `audio` and `disconnected`. Gives the function that stops listening. */
export function onEvents(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const onEvent = (name, listener) => onEvents((event, data) => event === name && listener(data));

/** Says whether it was sent. */
export function sendEvent(event, data) {
  if (isConnected()) line.send(JSON.stringify({ event, data }));
  return isConnected();
}

export function sendAudio(bytes) {
  // React Native's sockets leave `bufferedAmount` undefined.
  if (isConnected() && (line.bufferedAmount ?? 0) < AUDIO_BACKLOG_BYTES) line.send(bytes);
}

/** Keeps a socket open with `token` until the function it gives is called. */
export function keepConnected(token) {
  let failures = 0;
  let timer;

  function after(ms, action) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function disconnect(code) {
    clearTimeout(timer);
    if (!line) return;
    line.onopen = line.onmessage = line.onclose = null;
    line.close();
    line = null;
    useStatus.setState({ connected: false });
    announce('disconnected', { code });
  }

  /** Half of each wait is random, so that phones do not all return at once after a restart. */
  function retry({ code } = {}) {
    disconnect(code);
    const wait = Math.min(BACKOFF.mostMs, BACKOFF.firstMs * 2 ** failures++);
    after(wait * (0.5 + Math.random() / 2), connect);
  }

  /** A mobile line can die without closing. */
  function probe() {
    sendEvent('ping');
    after(ANSWER_WITHIN_MS, retry);
  }

  function receive(frame) {
    after(QUIET_MS, probe);
    if (typeof frame.data !== 'string') return announce('audio', new Uint8Array(frame.data));
    const { event, data } = JSON.parse(frame.data);
    if (event === 'ready') {
      failures = 0;
      useStatus.setState({ connected: true });
    }
    announce(event, data);
  }

  function connect() {
    if (line || !onlineManager.isOnline()) return;
    line = new WebSocket(ADDRESS);
    line.binaryType = 'arraybuffer';
    line.onopen = () => line.send(JSON.stringify({ event: 'auth', data: { token } }));
    line.onmessage = receive;
    line.onclose = retry;
    after(ANSWER_WITHIN_MS, retry);
  }

  const stops = [
    onlineManager.subscribe((online) => (online ? connect() : disconnect())),
    focusManager.subscribe((focused) => focused && (isConnected() ? probe() : connect())),
    disconnect,
  ];
  connect();
  return () => stops.forEach((stop) => stop());
}

// An in-process emitter in place of the server's socket, with the same event names.
import { SOCKET_INPUTS } from '@cook/rules';

let line = null;

export const socketServer = {
  frames: [],
  /** Answers to the app's events, as functions of their data. */
  handlers: {},
  sent: (event) => socketServer.frames.filter((frame) => frame.event === event).map(({ data }) => data),
  emit: (event, data) => line?.onmessage?.({ data: JSON.stringify({ event, data }) }),
  cut: (code = 1006) => line?.onclose?.({ code }),
};

class InProcessSocket {
  constructor() {
    line = this;
    Promise.resolve().then(() => this.onopen?.());
  }

  send(json) {
    const { event, data = {} } = JSON.parse(json);
    // A frame that the real server would refuse fails the test.
    const input = SOCKET_INPUTS[event].parse(data);
    socketServer.frames.push({ event, data: input });
    Promise.resolve().then(() => socketServer.handlers[event]?.(input));
  }

  close() {
    if (line === this) line = null;
  }
}

beforeEach(() => {
  globalThis.WebSocket = InProcessSocket;
  socketServer.frames = [];
  socketServer.handlers = {
    auth: () => socketServer.emit('ready', {}),
    ping: () => socketServer.emit('pong', {}),
  };
});

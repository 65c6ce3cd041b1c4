import { once } from 'node:events';
import websocket from '@fastify/websocket';
import { watchForLostEvents } from '../../services/realtime.js';
import { Connection } from './connection.js';
import { CLOSE } from './wire.js';

const HEARTBEAT_MS = 25_000;
// Frames over the size for JSON get an error. Past this they are not even read, and the socket closes.
const UNREAD_FRAME_BYTES = 262_144;

async function serveSocket(app, { ctx }) {
  const connections = new Set();
  const heartbeat = setInterval(
    () => connections.forEach((connection) => connection.beat()),
    HEARTBEAT_MS,
  ).unref();
  // An app that reconnects catches up, and has its token checked again.
  const askToReconnect = () => connections.forEach(({ socket }) => socket.close(CLOSE.restart));
  const stopWatching = watchForLostEvents(ctx, askToReconnect);

  await app.register(websocket, {
    options: { maxPayload: UNREAD_FRAME_BYTES, closeTimeout: 2000 },
    // The library has already closed the socket with the code that names the fault.
    errorHandler() {},
    async preClose() {
      clearInterval(heartbeat);
      stopWatching();
      askToReconnect();
      await Promise.allSettled([...connections].map(({ socket }) => once(socket, 'close')));
    },
  });

  app.get('/socket', { websocket: true }, (socket) => {
    const connection = new Connection(ctx, socket);
    connections.add(connection);
    socket.on('close', () => connections.delete(connection));
  });
}

export const plugins = [serveSocket];

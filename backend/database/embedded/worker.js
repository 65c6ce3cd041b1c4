import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { openEngine } from './engine.js';

const engine = await openEngine(workerData.dir);
parentPort.postMessage('ready');

let lastConnection;
for await (const [{ close, connection, bytes }] of on(parentPort, 'message')) {
  if (close) break;
  if (connection !== lastConnection) {
    // The engine has a single session, so a new connection must not inherit the last one's state.
    await engine.exec('ROLLBACK');
    await engine.exec('DISCARD ALL');
    lastConnection = connection;
  }
  const parts = [];
  await engine.execProtocolRawStream(bytes, {
    syncToFs: false,
    onRawData: (part) => parts.push(part.slice()),
  });
  if (parts.length > 0) {
    const reply = new Uint8Array(Buffer.concat(parts));
    parentPort.postMessage({ connection, bytes: reply }, [reply.buffer]);
  }
}

await engine.close();
// Ends this thread only. The engine leaves timers behind that would keep it alive.
process.exit(0);

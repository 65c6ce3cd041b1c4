import { Duplex } from 'node:stream';

/** What `pg` takes for a network socket, carrying PostgreSQL's wire protocol to the worker. */
class WorkerSocket extends Duplex {
  constructor(worker, connection) {
    super();
    this.worker = worker;
    this.connection = connection;
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  _read() {}

  _writev(writes, done) {
    // A copy of its own, as a small Buffer shares its memory with others and could not be handed over.
    const bytes = new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk)));
    this.worker.postMessage({ connection: this.connection, bytes }, [bytes.buffer]);
    done();
  }

  _final(done) {
    this.push(null);
    done();
  }
}

/** Returns the pool's socket factory. A late reply to a dropped connection never reaches its successor. */
export function workerSockets(worker) {
  let current;
  worker.on('message', ({ connection, bytes }) => {
    if (connection === current.connection && current.writable) current.push(bytes);
  });
  return () => {
    current = new WorkerSocket(worker, (current?.connection ?? 0) + 1);
    return current;
  };
}

import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

// Below the ports that systems hand out by themselves, so no connection takes one while its server is down.
const [FIRST, LAST] = [24_000, 31_999];

const opens = (listener) =>
  once(listener, 'listening').then(
    () => true,
    () => false,
  );

/**
 * A loopback port that stays this process's until it ends, however often its server restarts. The claim
 * is a UDP socket with the same number, which other test processes cannot open.
 */
export async function reservePort() {
  for (let port = FIRST; port <= LAST; port++) {
    const claim = dgram.createSocket('udp4').bind(port, '127.0.0.1').unref();
    if (await opens(claim)) {
      const trial = net.createServer((visitor) => visitor.destroy()).listen(port, '127.0.0.1');
      if (await opens(trial)) return once(trial.close(), 'close').then(() => port);
    }
    claim.close();
  }
  throw new Error(`No port from ${FIRST} to ${LAST} is free`);
}

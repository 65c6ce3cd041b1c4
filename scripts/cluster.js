import { startObjectStore, startPostgres, startRedis } from '../backend/test/engines.js';
import { announce } from './shell.js';
import { matching, nodeTest, testFiles } from './suites.js';

// These use neither a database server, Redis nor S3 even when offered, so `npm test` has said all there is.
const SAME_EVERYWHERE = /(config|embedded|demo|process|codes|localities)\.test\.js$/;

/** The backend's tests on real engines, and with them the `*.cluster.js` tests, which need those. */
export async function runClusterTests(words) {
  const usual = testFiles('backend').filter((file) => !SAME_EVERYWHERE.test(file));
  const files = matching([...usual, ...testFiles('backend', '.cluster.js')], words);
  announce('Starting PostgreSQL, Redis and SeaweedFS on loopback');
  const engines = await Promise.all([startPostgres(), startRedis(), startObjectStore()]);
  const settings = Object.assign({}, ...engines.map((engine) => engine.settings));
  try {
    await nodeTest(files, { env: { TEST_CLUSTER: JSON.stringify(settings) } });
  } finally {
    await Promise.all(engines.map((engine) => engine.stop()));
  }
}

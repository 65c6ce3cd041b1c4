import { startObjectStore, startPostgres, startRedis } from '../backend/test/engines.js';
import { announce } from './shell.js';
import { matching, nodeTest, testFiles } from './suites.js';

/** The backend's tests on real engines, and with them the `*.cluster.js` tests, which need those. */
export async function runClusterTests(words) {
  const files = matching([...testFiles('backend'), ...testFiles('backend', '.cluster.js')], words);
  announce('Starting PostgreSQL, Redis and SeaweedFS on loopback');
  const engines = await Promise.all([startPostgres(), startRedis(), startObjectStore()]);
  const settings = Object.assign({}, ...engines.map((engine) => engine.settings));
  try {
    await nodeTest(files, { env: { TEST_CLUSTER: JSON.stringify(settings) } });
  } finally {
    await Promise.all(engines.map((engine) => engine.stop()));
  }
}

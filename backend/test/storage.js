import { randomBytes } from 'node:crypto';
import path from 'node:path';
import pg from 'pg';
import { copyEmptyDatabase } from './empty-database.js';
import { tempFolder } from './temp-folder.js';

/** The settings of the engines that `npm run test:cluster` started, or null under `npm test`. */
const SHARED_ENGINES = JSON.parse(process.env.TEST_CLUSTER ?? 'null');

export const ON_CLUSTER = Boolean(SHARED_ENGINES);

export const newDataDir = () => path.join(tempFolder(), 'data');

export async function queryOnce(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

/** Settings for an empty installation on the embedded database. */
export async function embeddedStorage() {
  const DATA_DIR = newDataDir();
  await copyEmptyDatabase(path.join(DATA_DIR, 'database'));
  return { DATA_DIR };
}

/** Settings for an empty installation on running engines, which it shares with others. */
export async function clusterStorage(engines = SHARED_ENGINES) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await queryOnce(engines.DATABASE_URL, `CREATE DATABASE ${name}`);
  return {
    ...engines,
    DATA_DIR: newDataDir(),
    DATABASE_URL: new URL(`/${name}`, engines.DATABASE_URL).href,
    REDIS_PREFIX: `${name}:`,
    S3_PREFIX: `${name}/`,
    SECRET: randomBytes(32).toString('hex'),
  };
}

/** Whichever of the two this run is testing. */
export const emptyStorage = ON_CLUSTER ? clusterStorage : embeddedStorage;

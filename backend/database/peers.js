import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const FIRST_LOCK = 71_000;
const ALONE =
  'Another server is using this database. To run several, give each REDIS_URL, S3_URL and SECRET.';
const differs = (name) => `${name} differs from that of a server already running on this database.`;

const withoutPassword = (url) => new URL(url).host + new URL(url).pathname;

/** What servers on one database must agree on, each with what to say when they do not. */
function termsOf({ redisUrl, redisPrefix, s3, secret, moderators }) {
  if (!redisUrl) return [[randomUUID(), ALONE]];
  return [
    ['shared', ALONE],
    [[withoutPassword(redisUrl), redisPrefix], differs('REDIS_URL or REDIS_PREFIX')],
    [[s3.url, s3.prefix], differs('S3_URL or S3_PREFIX')],
    [secret, differs('SECRET')],
    [moderators.toSorted(), differs('MODERATORS')],
  ];
}

const fingerprint = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest().readUInt32BE() >>> 1;

/**
 * Each server shows its terms as advisory locks, which vanish with it: a setting can be changed once
 * the servers that had the old value have stopped. Returns the connection that holds the locks.
 */
async function showTerms(config, terms) {
  const client = new pg.Client({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  client.on('error', () => {}); // 'end' follows
  try {
    await client.connect();
    // So that the locks of a machine that lost power go within a minute.
    await client.query(
      'SET tcp_keepalives_idle = 20; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 4',
    );
    for (const [index, [value]] of terms.entries()) {
      await client.query('SELECT pg_advisory_lock_shared($1, $2)', [FIRST_LOCK + index, fingerprint(value)]);
    }
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

async function disagreement(client, terms) {
  const { rows } = await client.query(
    `SELECT classid::int - $1 AS term FROM pg_locks
     WHERE locktype = 'advisory' AND objsubid = 2 AND classid::int8 BETWEEN $1 AND $2
       AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
     GROUP BY classid HAVING count(DISTINCT objid) > 1 ORDER BY classid LIMIT 1`,
    [FIRST_LOCK, FIRST_LOCK + terms.length - 1],
  );
  return rows[0] && terms[rows[0].term][1];
}

/** Refuses to start beside a server with which this one would be out of step. */
export async function joinPeers(config) {
  if (!config.databaseUrl) return;
  const terms = termsOf(config);

  function keepShowing(client) {
    client.once('end', async () => {
      let next;
      while (!next) next = await sleep(500).then(() => showTerms(config, terms).catch(() => null));
      keepShowing(next);
    });
  }

  const client = await showTerms(config, terms).catch((error) => {
    throw new Error(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  const problem = await disagreement(client, terms);
  if (problem) {
    await client.end();
    throw new Error(problem);
  }
  keepShowing(client);
}

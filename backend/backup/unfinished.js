// A restore cut short may hold accounts that it had yet to delete again, so it leaves a mark until it is done.

export const markUnfinished = (pool) => pool.query('CREATE TABLE IF NOT EXISTS unfinished_restore ()');
export const markFinished = (pool) => pool.query('DROP TABLE unfinished_restore');

export const hasTable = async (pool, name) =>
  (await pool.query('SELECT to_regclass($1) IS NOT NULL AS found', [name])).rows[0].found;

export const isUnfinished = (pool) => hasTable(pool, 'unfinished_restore');

export async function refuseHalfRestored(pool) {
  if (await isUnfinished(pool)) throw new Error('A restore into this database did not finish. Run it again.');
}

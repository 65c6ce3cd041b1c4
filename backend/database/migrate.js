import fs from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const names = await fs.readdir(FOLDER);
  const up = (name) => async (db) => sql.raw(await fs.readFile(new URL(name, FOLDER), 'utf8')).execute(db);
  return Object.fromEntries(names.map((name) => [name.replace('.sql', ''), { up: up(name) }]));
}

export const migrationNames = async () => Object.keys(await getMigrations());

/** Kysely holds a lock while it migrates, so servers may start together. */
export async function migrate(db, upTo) {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

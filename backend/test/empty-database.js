import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ENGINE_VERSION } from '../database/embedded/engine.js';
import { openEmbedded } from '../database/embedded/index.js';

const TEMPLATE = fileURLToPath(new URL(`../../.cache/empty-${ENGINE_VERSION}`, import.meta.url));

async function makeTemplate() {
  await fs.mkdir(path.dirname(TEMPLATE), { recursive: true });
  const scratch = await fs.mkdtemp(`${TEMPLATE}-`);
  const dir = path.join(scratch, 'database');
  await (await openEmbedded({ dir, log: console })).close();
  await fs.rename(dir, TEMPLATE).catch((error) => {
    if (!existsSync(TEMPLATE)) throw error; // otherwise another test got there first
  });
  await fs.rm(scratch, { recursive: true });
}

/** Puts an empty embedded database at `dir`. Copying one is several times quicker than creating it. */
export async function copyEmptyDatabase(dir) {
  if (!existsSync(TEMPLATE)) await makeTemplate();
  await fs.cp(TEMPLATE, dir, { recursive: true });
}

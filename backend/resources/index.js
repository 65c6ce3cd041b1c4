import { readdirSync, existsSync } from 'node:fs';

// Each folder's routes.js may export `routes`, `tasks` (timed work) and `plugins` (for Fastify).
const modules = await Promise.all(
  readdirSync(new URL('.', import.meta.url))
    .map((folder) => new URL(`./${folder}/routes.js`, import.meta.url))
    .filter(existsSync)
    .map((file) => import(file)),
);

const all = (name) => modules.flatMap((module) => module[name] ?? []);

export const routes = all('routes');
export const tasks = all('tasks');
export const plugins = all('plugins');

import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { field, readPhone } from '@cook/rules';
import * as z from 'zod';

const contacts = z
  .string()
  .transform((list) => list.split(',').filter((entry) => entry.trim()))
  .transform((list) => list.map((entry) => readPhone(entry) ?? field.email.safeParse(entry).data))
  .refine((list) => list.every(Boolean), 'must be Indian mobile numbers or e-mails, with commas between');

const settings = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  MODERATORS: contacts.default([]),
  TRUST_PROXY: z.string().optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token, since phones receive it').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Keys the hashes of codes and contacts. Made once, on the first start. */
function secretIn(dataDir) {
  const file = path.join(dataDir, 'secret');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!fs.existsSync(file))
    fs.writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  return fs.readFileSync(file, 'utf8');
}

export function readConfig(env) {
  const { data, error } = settings.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error)
    throw new Error(error.issues.map((issue) => `Bad setting ${issue.path[0]}: ${issue.message}`).join('\n'));
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    production: data.NODE_ENV === 'production',
    port: data.PORT,
    host: data.HOST,
    dataDir,
    secret: secretIn(dataDir),
    databaseUrl: data.DATABASE_URL,
    moderators: data.MODERATORS,
    trustProxy: data.TRUST_PROXY ?? false,
    mapboxToken: data.MAPBOX_TOKEN ?? null,
    logLevel: data.LOG_LEVEL,
    // Only the demo's own entry point sets this: `{ code, accounts }`.
    demo: null,
  };
}

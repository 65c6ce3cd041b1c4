import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { field, readPhone } from '@cook/rules';
import * as z from 'zod';
import { CODE_SETTINGS, codeConfig } from './services/codes/settings.js';

const contacts = z
  .string()
  .transform((list) => list.split(',').filter((entry) => entry.trim()))
  .transform((list) => list.map((entry) => readPhone(entry) ?? field.email.safeParse(entry).data))
  .refine((list) => list.every(Boolean), 'must be Indian mobile numbers or e-mails, with commas between');

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be the proxies' IP addresses or ranges, with commas between",
);
const proxies = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(proxy));

const settings = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be like postgres://user:password@host/name' })
    .optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be like redis://host:6379' }).optional(),
  REDIS_PREFIX: z.string().default(''),
  S3_URL: z.url({ protocol: /^https?$/, error: "must be the bucket's http or https address" }).optional(),
  S3_PREFIX: z
    .string()
    .regex(/^([\w-]+\/)*$/, 'must be folder names, each ending in /')
    .default(''),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MODERATORS: contacts.default([]),
  TRUST_PROXY: proxies.optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token, since phones receive it').optional(),
  ...CODE_SETTINGS,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Settings that only make sense with others. With Redis, servers share everything or are refused. */
const NEEDS = {
  SMTP_URL: ['MAIL_FROM'],
  REDIS_URL: ['DATABASE_URL', 'S3_URL', 'SECRET'],
  S3_URL: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
};

function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settings.safeParse(given);
  const problems = error?.issues.map((issue) => `${issue.path[0]}: ${issue.message}`) ?? [];
  for (const [name, others] of Object.entries(NEEDS)) {
    const missing = others.filter((other) => !given[other]);
    if (given[name] && missing.length > 0) problems.push(`${name}: also needs ${missing.join(', ')}`);
  }
  if (problems.length > 0) throw new Error(problems.map((problem) => `Bad setting ${problem}`).join('\n'));
  return data;
}

function writableFolder(name, folder) {
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    fs.accessSync(folder, fs.constants.W_OK);
    return folder;
  } catch (error) {
    throw new Error(`Bad setting ${name}: cannot write to ${folder} (${error.code})`);
  }
}

export const secretFile = (dataDir) => path.join(dataDir, 'secret');

/** Keys the hashes of codes and contacts. Made once, on the first start. */
function secretIn(dataDir) {
  const file = secretFile(dataDir);
  if (!fs.statSync(file, { throwIfNoEntry: false })?.size) {
    fs.writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  }
  return fs.readFileSync(file, 'utf8');
}

export function readConfig(env) {
  const data = readSettings(env);
  const dataDir = path.resolve(data.DATA_DIR);
  const backupDir = path.resolve(data.BACKUP_DIR ?? `${dataDir}-backups`);
  if ((backupDir + path.sep).startsWith(dataDir + path.sep)) {
    throw new Error('Bad setting BACKUP_DIR: must be outside DATA_DIR');
  }
  return {
    production: data.NODE_ENV === 'production',
    port: data.PORT,
    host: data.HOST,
    dataDir: writableFolder('DATA_DIR', dataDir),
    backupDir: writableFolder('BACKUP_DIR', backupDir),
    secret: data.SECRET ?? secretIn(dataDir),
    databaseUrl: data.DATABASE_URL,
    redisUrl: data.REDIS_URL,
    redisPrefix: data.REDIS_PREFIX,
    s3: data.S3_URL && {
      url: data.S3_URL.replace(/\/+$/, ''),
      prefix: data.S3_PREFIX,
      region: data.S3_REGION,
      accessKeyId: data.S3_ACCESS_KEY_ID,
      secretAccessKey: data.S3_SECRET_ACCESS_KEY,
    },
    moderators: data.MODERATORS,
    trustProxy: data.TRUST_PROXY ?? false,
    mapboxToken: data.MAPBOX_TOKEN ?? null,
    codes: codeConfig(data),
    logLevel: data.LOG_LEVEL,
    // Only the demo's own entry point sets this: `{ code, accounts }`.
    demo: null,
  };
}

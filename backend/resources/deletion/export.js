import { Readable } from 'node:stream';
import { istDate } from '@cook/rules';
import { throttle } from '../../refusal.js';
import { fileKey } from '../media/storage.js';
import { noticeBacklog } from '../notifications/notifications.js';
import { FILES, TABLES } from './fates.js';

const EXPORTS = { max: 20, seconds: 3600 };

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const without = (row, columns) =>
  Object.fromEntries(Object.entries(row).filter(([column]) => !columns.includes(column)));

async function readTables(ctx) {
  await noticeBacklog.clear(ctx, ctx.user.id);
  const tables = {};
  for (const [name, table] of Object.entries(TABLES)) {
    if (table.notExported) continue;
    const { rows } = await table.export(ctx.user.id).execute(ctx.db);
    tables[camelCase(name)] = rows.map((row) => without(row, ['seq', ...(table.withheld ?? [])]));
  }
  return tables;
}

/** The JSON in pieces, so that only one file is in memory at a time. */
async function* documentOf(ctx, data, media) {
  const head = JSON.stringify(data, null, 2).replace(/\n}$/, '');
  yield `${head},\n  "files": [`;
  for (const [index, file] of media.entries()) {
    const bytes = FILES[file.kind].exported ? await ctx.files.get(fileKey(file.id)) : null;
    yield `${index ? ',' : ''}\n    ${JSON.stringify({ ...file, base64: bytes?.toString('base64') ?? null })}`;
  }
  yield '\n  ]\n}\n';
}

export async function sendExport(ctx, reply) {
  await throttle(ctx, 'exports', ctx.user.id, EXPORTS);
  const { users, profiles, media, ...tables } = await readTables(ctx);
  const data = { exportedAt: ctx.now(), account: users[0], profile: profiles[0] ?? null, ...tables };
  return reply
    .type('application/json; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-disposition', `attachment; filename="my-data-${istDate(ctx.now())}.json"`)
    .send(Readable.from(documentOf(ctx, data, media), { objectMode: false }));
}

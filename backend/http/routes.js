import { field, validate } from '@cook/rules';
import * as z from 'zod';
import { inTransaction } from '../database/transaction.js';
import { invalid, notFound } from '../refusal.js';
import { checkAccess } from '../resources/auth/access.js';
import { userForToken } from '../resources/auth/sessions.js';
import { refuseToken } from '../resources/deletion/receipts.js';
import { onceFor } from './idempotency.js';

const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    params: z.looseObject({}).optional(),
    fields: z.record(z.string(), z.string()).optional(),
    problems: z
      .record(z.string(), z.object({ code: z.string(), params: z.looseObject({}).optional() }))
      .optional(),
    suggestedCategory: z.string().optional(),
  }),
});

const checkInput =
  ({ schema, httpPart }) =>
  (values) => {
    const { data, problems } = validate(schema, values ?? {});
    if (!problems) return { value: data };
    return { error: httpPart === 'params' ? notFound() : invalid(problems) };
  };

function schemaOf(route) {
  const { url, summary, params, query, body, reply = field.done, status = 200, raw } = route;
  const parts = { params: params ?? (url.includes(':id') && field.idParams), querystring: query, body };
  return {
    summary,
    tags: [url.split('/')[1]],
    security: route.public ? [] : [{ token: [] }],
    ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
    response: { ...(!raw && { [status]: reply }), '4xx': errorReply },
  };
}

async function identify(ctx, route, request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const user = token && (await userForToken(ctx, token));
  if (route.public) return user || null;
  if (!user) throw await refuseToken(ctx, token);
  checkAccess(user, route);
  return user;
}

async function handle(ctx, route, request, reply) {
  const { params, query, body } = request;
  const input = { id: params.id, params, query, body, request, reply };
  if (route.raw) return route.handler(ctx, input);

  // Parsing keeps only what the reply schema lists: nothing else can leave the server.
  const answer = async (context) => {
    const result = await route.handler(context, input);
    return route.reply ? route.reply.parse(result) : { ok: true };
  };
  const atomic = route.transaction ?? route.method !== 'GET';
  const result = await (atomic
    ? inTransaction(ctx, (tx) => onceFor(tx, request, () => answer(tx)))
    : answer(ctx));
  return reply
    .code(route.status ?? 200)
    .header('cache-control', 'no-store')
    .send(result);
}

/** Adds routes as docs/architecture.md describes them. A route is closed unless it says `public`. */
export function addRoutes(app, ctx, routes) {
  app.setValidatorCompiler(checkInput);
  app.setSerializerCompiler(() => JSON.stringify);
  app.decorateRequest('user', null);
  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.url,
      schema: schemaOf(route),
      async onRequest(request) {
        request.user = await identify(ctx, route, request);
      },
      handler: (request, reply) => handle({ ...ctx, user: request.user }, route, request, reply),
    });
  }
}

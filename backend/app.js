import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { LIMITS } from '@cook/rules';
import Fastify from 'fastify';
import helmet from 'helmet';
import { answerError, answerErrors } from './http/errors.js';
import { readJsonBodies } from './http/json.js';
import { serveOpenApi } from './http/openapi.js';
import { addRoutes } from './http/routes.js';
import { CONTENT_POLICY, serveWebApp } from './http/web-app.js';
import { plugins, routes } from './resources/index.js';

/** Fastify's own request log would hold addresses and coordinates, so only the route's pattern is logged. */
function logRequests(app, log) {
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'Answered',
    );
  });
}

export async function buildApp(ctx) {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for an ID on a slow connection; a client that stalls is then dropped.
    requestTimeout: 180_000,
    // Requests that arrive on an open connection during a clean stop are still answered.
    return503OnClosing: false,
    trustProxy: ctx.config.trustProxy,
    frameworkErrors: answerError(ctx),
  });
  answerErrors(app, ctx);
  if (ctx.log.isLevelEnabled('debug')) logRequests(app, ctx.log);
  readJsonBodies(app);
  // Made once: Fastify's plug-in for it would make it anew for each request.
  const addSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) => addSecurityHeaders(request.raw, reply.raw, done));
  // Tokens travel in a header, never a cookie, so another origin gains nothing by being let in.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    // Setting up a stream costs more than compressing a page of results.
    syncThreshold: 65_536,
  });
  await app.register(multipart, { limits: { files: 1, parts: 4, fieldSize: 1024 } });
  await serveOpenApi(app);
  await serveWebApp(app);
  for (const plugin of plugins) await app.register(plugin, { ctx });
  addRoutes(app, ctx, routes);
  return app;
}

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { LIMITS } from '@cook/rules';
import Fastify from 'fastify';
import { answerError, answerErrors } from './http/errors.js';
import { readJsonBodies } from './http/json.js';
import { serveOpenApi } from './http/openapi.js';
import { addRoutes } from './http/routes.js';
import { CONTENT_POLICY, serveWebApp } from './http/web-app.js';
import { plugins, routes } from './resources/index.js';

export async function buildApp(ctx) {
  // Fastify's own request log would hold addresses and coordinates; errors are logged in http/errors.js.
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: ctx.config.trustProxy,
    frameworkErrors: answerError(ctx),
  });
  answerErrors(app, ctx);
  readJsonBodies(app);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Tokens travel in a header, never a cookie, so another origin gains nothing by being let in.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
  });
  await app.register(multipart, { limits: { files: 1, parts: 4, fieldSize: 1024 } });
  await serveOpenApi(app);
  await serveWebApp(app);
  for (const plugin of plugins) await app.register(plugin, { ctx });
  addRoutes(app, ctx, routes);
  return app;
}

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const BUILD = fileURLToPath(new URL('../../frontend/dist/', import.meta.url));

const MAPBOX = ['https://*.mapbox.com'];

export const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  connectSrc: ["'self'", 'blob:', 'data:', ...MAPBOX],
  imgSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'", 'blob:'],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  baseUri: ["'none'"],
  // A moderator opens a PDF ID in a tab, which inherits this policy.
  objectSrc: ['blob:'],
  frameAncestors: ["'none'"],
};

/** Serves the app's web build under /app/, when there is one. */
export async function serveWebApp(app) {
  if (!existsSync(BUILD)) return;
  const hidden = { schema: { hide: true }, compress: false };
  await app.register(serveStatic, { root: BUILD, serve: false, preCompressed: true });
  for (const url of ['/', '/app']) app.get(url, hidden, (_, reply) => reply.redirect('/app/'));
  app.get('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    // Built files have a content hash in their names. Any other address is one of the app's screens.
    if (/^(_expo|assets)\//.test(file)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    return reply.sendFile(/\.\w+$/.test(file) ? file : 'index.html');
  });
}

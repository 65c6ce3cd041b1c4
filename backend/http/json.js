/** Reads JSON bodies only. Many clients send that content type with no body, which counts as `{}`. */
export function readJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, {}),
  );
}

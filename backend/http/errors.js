import { notFound, Refusal } from '../refusal.js';

// PostgreSQL's classes for a broken connection, exhausted resources, a shutdown and a timeout; then Node's own.
const OUTAGE_CODE = /^(08...|53...|57P0.|57014|UNAVAILABLE|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** What the caller is told about an error. Those that are our fault are logged. */
export function refusalFor(ctx, error, route) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, 'too_large');
  if (error.statusCode === 403 || error.statusCode === 404) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(422, 'bad_request');
  ctx.log.error({ err: error, route }, 'A request failed');
  const outage = OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
  return outage ? new Refusal(503, 'unavailable') : new Refusal(500, 'server_error');
}

export const answerError = (ctx) => (error, request, reply) => {
  const refusal = refusalFor(ctx, error, `${request.method} ${request.routeOptions?.url}`);
  if (refusal.params?.seconds) reply.header('retry-after', refusal.params.seconds);
  return reply.code(refusal.status).send({ error: refusal.toJSON() });
};

export function answerErrors(app, ctx) {
  const answer = answerError(ctx);
  app.setErrorHandler(answer);
  app.setNotFoundHandler((request, reply) => answer(notFound(), request, reply));
}

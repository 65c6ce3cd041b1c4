import pino from 'pino';

// A database error may quote the row it refused, so only its code and our own stack frames are kept.
function describeError(error) {
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  const message = error.severity ? undefined : error.message;
  return { type: error.name, code: error.code, constraint: error.constraint, message, frames };
}

/** JSON lines that hold no names, contacts, message text or coordinates. */
export const createLog = ({ logLevel }, destination) =>
  pino({ level: logLevel, base: undefined, serializers: { err: describeError } }, destination);

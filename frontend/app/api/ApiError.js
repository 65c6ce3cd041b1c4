import { problemText, t } from '../locales';

/** A failed request. It carries the fields of the server's `error`, with `message` in the user's language. */
export class ApiError extends Error {
  constructor(status, { message, ...details }) {
    super(problemText({ ...details, message }));
    Object.assign(this, details, { status });
  }

  static offline() {
    return new ApiError(0, { code: 'offline', message: t('common.offline') });
  }
}

/** Other errors are the app's own faults, and their text would mean nothing to a user. */
export const errorText = (error) => (error instanceof ApiError ? error.message : t('common.failed'));

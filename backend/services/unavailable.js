/** A failure of something this server depends on. Clients are told to try again, with a 503. */
export function unavailable(what, cause) {
  return Object.assign(new Error(`${what} is unavailable`, { cause }), { code: 'UNAVAILABLE' });
}

import { englishMessage, validate } from '@cook/rules';

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, v]) => [key, map(v)]));

/** A request that the product declines. `code` names a message in the rules. */
export class Refusal extends Error {
  constructor(status, code, params, problems) {
    super(englishMessage({ code, params }));
    Object.assign(this, { status, code, params, problems });
  }

  toJSON() {
    const { code, message, params, problems } = this;
    return {
      code,
      message,
      params,
      problems,
      fields: problems && mapValues(problems, englishMessage),
      suggestedCategory: problems?.guestCount?.params?.suggestedCategory,
    };
  }
}

export const signedOut = () => new Refusal(401, 'signed_out');
export const forbidden = (code = 'forbidden', params) => new Refusal(403, code, params);
/** Also the answer for what exists but is not the caller's. */
export const notFound = () => new Refusal(404, 'not_found');
export const conflict = (code = 'wrong_state', params) => new Refusal(409, code, params);
export const tooOften = (seconds) => new Refusal(429, 'too_often', { seconds });

/** `problems` maps each field to its `{ code, params }`. */
export const invalid = (problems) => new Refusal(422, 'invalid', undefined, problems);

export function parse(schema, values) {
  const { data, problems } = validate(schema, values);
  if (problems) throw invalid(problems);
  return data;
}

/** Refuses the caller once `key` has used up `limit` (`{ max, seconds }`). */
export async function throttle(ctx, name, key, limit) {
  const wait = await ctx.limits.take(name, key, limit);
  if (wait) throw tooOften(wait);
}

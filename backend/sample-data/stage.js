// Sample people act through the API's own schemas, access checks and handlers, so nothing they make can
// break a rule. Only HTTP and the sign-in code are left out, which lets it all be one quick transaction.
import { daysAfter, istDate, validate } from '@cook/rules';
import { findOrCreateUser } from '../resources/account/account.js';
import { checkAccess } from '../resources/auth/access.js';
import { roleOf } from '../resources/auth/sessions.js';
import { routes } from '../resources/index.js';

function checked(schema, values, call) {
  const { data, problems } = validate(schema, values);
  if (problems) throw new Error(`Sample data for ${call} is refused: ${JSON.stringify(problems)}`);
  return data;
}

/** Gives the means to act as sample people within the transaction `tx`, on a clock that can be set back. */
export function createStage(tx) {
  const today = tx.now();
  let clock = today;

  // What follows a commit is live events and alerts, and nobody is connected yet to hear them.
  const contextOf = (user) => ({ ...tx, user, now: () => clock, effects: [] });

  async function readUser(id) {
    const user = await tx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    return { ...user, role: roleOf(tx, user) };
  }

  /** A new account. `call('POST /jobs/:id/applications', { id, ...body })` acts as it. */
  async function newPerson(phone) {
    const userId = await findOrCreateUser(contextOf(), { phone });
    let user = await readUser(userId);

    async function call(name, { id, ...input } = {}) {
      const route = routes.find(({ method, url }) => `${method} ${url}` === name);
      checkAccess(user, route);
      const body = route.body && checked(route.body, input, name);
      const query = route.query && checked(route.query, input, name);
      const reply = await route.handler(contextOf(user), { id, params: { id }, body, query });
      if (name === 'PUT /me') user = await readUser(userId);
      return reply;
    }

    /** Runs logic that has no JSON route, such as an upload, as this person. */
    const run = (logic, ...input) => logic(contextOf(user), ...input);

    return { id: userId, call, run };
  }

  return {
    newPerson,
    goBack: (days) => (clock = daysAfter(today, -days)),
    /** The date `days` after the stage's own day. */
    dateIn: (days) => istDate(daysAfter(clock, days)),
  };
}

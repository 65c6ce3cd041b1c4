// An in-memory server for screen tests. It answers from test/replies/ and holds every answer to the real schema.
import { englishMessage, validate } from '@cook/rules';
import { AxiosError } from 'axios';
import fs from 'node:fs';
import path from 'node:path';
import { api } from '../app/api';

class Refusal {
  constructor(status, error) {
    Object.assign(this, { status, error });
  }
}

/** A reply that fails, such as `refuse(422, 'invalid', { problems: { name: { code: 'required' } } })`. */
export const refuse = (status, code, details) =>
  new Refusal(status, { code, message: englishMessage({ code, params: details?.params ?? {} }), ...details });

/** A reply that never arrives. */
export const NO_REPLY = Symbol('no reply');

export const pageOf = (items) => ({ items, nextCursor: null });

const folder = path.join(__dirname, 'replies');
const fixedReplies = () =>
  Object.assign(
    {},
    ...fs.readdirSync(folder).map((file) => jest.requireActual(path.join(folder, file)).default),
  );

/** The route of `table` that serves a call. One with no parameters, such as /jobs/mine, wins over /jobs/:id. */
function findRoute(table, call) {
  if (call in table) return { route: call, params: {} };
  for (const route of Object.keys(table)) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(call);
    if (match) return { route, params: match.groups };
  }
  return {};
}

/** Serves the app's requests from memory. `overrides` maps a route to its reply, or to a function giving one. */
export function startStandIn({ user = null, overrides = {} } = {}) {
  const routes = fixedReplies();
  const server = {
    user,
    requests: [],
    /** Replies that break their schema, and calls that nothing serves. Any of them fails the test. */
    faults: [],
    reply: (route, reply) => Object.assign(overrides, { [route]: reply }),
    sent: (route) => server.requests.filter((request) => request.route === route),
  };

  function answer(config) {
    const call = `${config.method.toUpperCase()} ${config.url.split('?')[0]}`;
    const { route, params } = findRoute({ ...routes, ...overrides }, call);
    if (!route) {
      server.faults.push(`Nothing serves ${call}`);
      return refuse(404, 'not_found');
    }

    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params, body, query: config.params ?? {}, headers: config.headers };
    server.requests.push(request);

    const { takes, gives, reply: fixed } = routes[route] ?? {};
    const { data = body, problems } = takes
      ? validate(takes, config.method === 'get' ? request.query : body)
      : {};
    if (problems) return refuse(422, 'invalid_value', { problems });

    const chosen = route in overrides ? overrides[route] : fixed;
    const reply = typeof chosen === 'function' ? chosen({ ...request, input: data, server }) : chosen;
    if (!gives || reply === NO_REPLY || reply instanceof Refusal) return reply;

    const checked = gives.safeParse(reply);
    if (checked.error) server.faults.push(`${route} breaks its schema: ${checked.error.message}`);
    return checked.data;
  }

  api.defaults.adapter = async (config) => {
    const reply = answer(config);
    if (reply === NO_REPLY) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!(reply instanceof Refusal)) return { status: 200, data: reply, config };
    throw new AxiosError('Refused', undefined, config, null, {
      status: reply.status,
      data: { error: reply.error },
      config,
    });
  };

  return server;
}

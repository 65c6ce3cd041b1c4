import { randomInt } from 'node:crypto';

const KM_PER_DEGREE = 111.195;

/** Pass these as MODERATORS. There are many because one contact gets only a few codes an hour. */
export const MODERATORS = Array.from({ length: 100 }, (_, index) => `moderator${index}@example.com`);

// Counted, so that no two people get the same one. The start differs for benchmarks that keep their data.
let lastPhone = randomInt(9_010_000_000, 9_090_000_000);
export const newPhone = () => `+91${++lastPhone}`;
export const newAddress = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;

/** The date in India, `days` from now, as 2027-03-15. */
export const inDays = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });

/** Calls the API over HTTP. A refusal throws an error with `status` and `body`. */
export function apiClient(url, token) {
  const address = newAddress();
  async function call(method, route, body, extraHeaders) {
    const headers = { 'x-forwarded-for': address, ...extraHeaders };
    const isJson = body !== undefined && !(body instanceof FormData);
    if (token) headers.authorization = `Bearer ${token}`;
    if (isJson) headers['content-type'] = 'application/json';
    const response = await fetch(url + route, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const reply = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    if (response.ok) return reply;
    const message = `${method} ${route} gave ${response.status}: ${bytes}`;
    throw Object.assign(new Error(message), { status: response.status, body: reply });
  }
  return {
    get: (route) => call('GET', route),
    post: (route, body = {}, headers) => call('POST', route, body, headers),
    put: (route, body) => call('PUT', route, body),
    delete: (route) => call('DELETE', route),
    upload(kind, bytes, name = 'photo.jpg') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return call('POST', `/media?kind=${kind}`, form);
    },
  };
}

/** Makes people on a running server through its API, all near the point `centre`. */
export function peopleOn(server, centre = { lat: 12.935, lng: 77.625 }) {
  const at = (km = 0) => ({
    lat: centre.lat + km / KM_PER_DEGREE,
    lng: centre.lng,
    locality: 'Gandhi Nagar',
    city: 'Testpur',
  });

  async function signIn(contact = newPhone()) {
    const field = { [contact.includes('@') ? 'email' : 'phone']: contact };
    const stranger = apiClient(server.url);
    await stranger.post('/auth/otp/request', field);
    const { token, user } = await stranger.post('/auth/otp/verify', {
      ...field,
      code: await server.codeFor(contact),
    });
    return { ...user, contact, token, ...apiClient(server.url, token) };
  }

  async function signUp({ contact, km, ...account }) {
    const person = await signIn(contact);
    return { ...person, ...(await person.put('/me', { location: at(km), acceptedTerms: true, ...account })) };
  }

  const hirer = (account) => signUp({ role: 'hirer', name: 'Asha Rao', ...account });

  async function pro({ name = 'Sunita Devi', contact, km = 1, ...profile } = {}) {
    const person = await signUp({ role: 'pro', name, contact, km });
    await person.put('/me/profile', { categories: ['house_cook'], radiusKm: 10, ...profile });
    return person;
  }

  function moderator() {
    server.moderatorsUsed = (server.moderatorsUsed ?? 0) + 1;
    return signIn(MODERATORS[server.moderatorsUsed % MODERATORS.length]);
  }

  function job(employer, fields) {
    const { lat, lng, locality } = at();
    const usual = { category: 'house_cook', title: 'Cook for a family dinner', startDate: inDays(7) };
    return employer.post('/jobs', { ...usual, lat, lng, locality, ...fields });
  }

  /** Posts a job, applies and hires. Returns the hire. */
  async function hire(employer, cook, jobFields) {
    const { id } = await job(employer, jobFields);
    const application = await cook.post(`/jobs/${id}/applications`);
    return employer.post(`/applications/${application.id}/hire`);
  }

  return { at, signIn, hirer, pro, moderator, job, hire };
}

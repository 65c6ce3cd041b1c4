import { newAddress } from '../../backend/test/remote-people.js';

const TOKEN_KEY = 'token';

/** Opens the app at `path` in a phone-sized window of its own, signed in as `person` if there is one. */
export async function openPhone({ browser, server, faults, person, ...options }) {
  const { path = '', language = 'en', theme = 'light', width = 390, ...contextOptions } = options;
  const localStorage = person ? [{ name: TOKEN_KEY, value: person.token }] : [];
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport: { width, height: width < 390 ? 740 : 844 },
    isMobile: true,
    hasTouch: true,
    locale: `${language}-IN`,
    colorScheme: theme,
    // Far from India, so that a date taken from the device's zone shows.
    timezoneId: 'America/Los_Angeles',
    extraHTTPHeaders: { 'x-forwarded-for': newAddress() },
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...contextOptions,
  });

  context.on('weberror', (failure) => faults.push(failure.error().stack || String(failure.error())));
  // A test can stand in for another host with `page.route`, which is asked first.
  await context.route(
    (url) => url.protocol.startsWith('http') && url.origin !== server.url,
    (route) => {
      faults.push(`A request left for ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  await page.goto(path.replace(/^\/(app\/)?/, ''));
  return page;
}

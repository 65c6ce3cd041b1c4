import { createURL } from 'expo-linking';

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));

/** Gives each screen an address under /app/. A link opens above the start screen, so Back has somewhere to go. */
export function linkingFor({ start, tabs, stack }) {
  const screens = { ...pathsOf(stack), ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }) };
  return { prefixes: [createURL('/')], config: { path: 'app', initialRouteName: start, screens } };
}

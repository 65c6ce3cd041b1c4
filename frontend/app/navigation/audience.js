/** Which set of screens a user gets. The order matters: a pending deletion outranks a suspension. */
export function audienceOf(user) {
  if (!user) return 'signedOut';
  if (user.deletionRequestedAt) return 'deleting';
  if (user.status === 'suspended') return 'suspended';
  if (user.onboarding === 'role') return 'choosingRole';
  if (user.onboarding === 'profile') return 'settingUpProfile';
  return user.role;
}

/** Splits the routes open to an audience into its tabs and its stack, and names the one it starts on. */
export function layoutFor(audience, routes) {
  const open = routes.filter((route) => route.audience === 'everyone' || route.audience.includes(audience));
  const home = open.find((route) => route.homeFor?.includes(audience));
  const tabs = home ? [] : open.filter((route) => route.tab).sort((a, b) => a.tab.order - b.tab.order);
  return {
    start: home?.name ?? 'Tabs',
    tabs,
    stack: open.filter((route) => !tabs.includes(route)),
  };
}

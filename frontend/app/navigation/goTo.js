import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Opens any screen by name, from anywhere. Opening a tab closes the screens above the tabs. */
export function goTo(name, params) {
  if (!navigationRef.isReady()) return;
  if (navigationRef.getRootState().routeNames.includes(name)) navigationRef.navigate(name, params);
  else navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useMeQuery, useReceipt, useToken } from '../api';
import { QueryState } from '../components';
import { SheetHost } from '../components/SheetFrame';
import { APP_NAME } from '../device/appName';
import { SignedInProviders } from '../providers';
import { useTheme } from '../theme';
import { audienceOf, layoutFor } from './audience';
import { navigationRef } from './goTo';
import { linkingFor } from './linking';
import { ROUTES } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function screensOf(Navigator, entries) {
  return entries.map((entry) => (
    <Navigator.Screen key={entry.name} name={entry.name} options={entry.options} getId={entry.getId}>
      {(props) => <ScreenFrame entry={entry} {...props} />}
    </Navigator.Screen>
  ));
}

function Screens({ audience }) {
  const { scheme, colors } = useTheme();
  const layout = useMemo(() => layoutFor(audience, ROUTES), [audience]);
  const linking = useMemo(() => linkingFor(layout), [layout]);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <SheetHost>
        <Stack.Navigator initialRouteName={layout.start} screenOptions={NO_HEADER}>
          {layout.tabs.length > 0 ? (
            <Stack.Screen name="Tabs">
              {() => (
                <Tabs.Navigator
                  screenOptions={NO_HEADER}
                  tabBar={(props) => <TabBar tabs={layout.tabs} {...props} />}
                >
                  {screensOf(Tabs, layout.tabs)}
                </Tabs.Navigator>
              )}
            </Stack.Screen>
          ) : null}
          {screensOf(Stack, layout.stack)}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}

export function Navigation() {
  const token = useToken();
  const me = useMeQuery();
  const visitor = useReceipt() ? 'departed' : 'signedOut';
  if (!token) return <Screens key={visitor} audience={visitor} />;
  if (!me.data) return <QueryState query={me} />;

  const audience = audienceOf(me.data);
  return (
    <SignedInProviders key={`${me.data.id} ${audience}`}>
      <Screens audience={audience} />
    </SignedInProviders>
  );
}

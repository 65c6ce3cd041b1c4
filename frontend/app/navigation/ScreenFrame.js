import { useIsFocused } from '@react-navigation/native';
import { memo, Suspense, useDeferredValue } from 'react';
import { useMeQuery } from '../api/me';
import { ScreenVisible } from '../api/queries';
import { useToken } from '../api/session';
import { Loading } from '../components';
import { useLanguage } from '../locales';
import { ScreenBoundary } from './ScreenBoundary';

const needsUser = ({ audience }) =>
  audience !== 'everyone' && !audience.includes('signedOut') && !audience.includes('departed');

/** A screen is drawn again for new params or another language, and not merely for being covered or uncovered. */
const Content = memo(function Content({ component: Component, route, navigation }) {
  useLanguage();
  return <Component route={route} navigation={navigation} />;
});

export function ScreenFrame({ entry, route, navigation }) {
  // Resting or waking a screen's queries redraws much of it. That can wait until the tap has been answered.
  const visible = useDeferredValue(useIsFocused());
  const token = useToken();
  // An old copy of the user is refreshed whenever a screen is shown.
  useMeQuery({ subscribed: visible });

  // At sign-out a screen can render once more before the navigator drops it, with no user to show.
  if (!token && needsUser(entry)) return null;

  return (
    <ScreenVisible value={visible}>
      <ScreenBoundary>
        <Suspense fallback={<Loading />}>
          <Content component={entry.component} route={route} navigation={navigation} />
        </Suspense>
      </ScreenBoundary>
    </ScreenVisible>
  );
}

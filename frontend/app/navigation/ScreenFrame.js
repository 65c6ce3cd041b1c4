import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { ScreenVisible } from '../api/queries';
import { useToken } from '../api/session';
import { Loading } from '../components';
import { useLanguage } from '../locales';
import { ScreenBoundary } from './ScreenBoundary';

const needsUser = ({ audience }) =>
  audience !== 'everyone' && !audience.includes('signedOut') && !audience.includes('departed');

/** Renders a route's screen, and renders it again when the language changes. */
export function ScreenFrame({ entry, ...screenProps }) {
  useLanguage();
  const visible = useIsFocused();
  const token = useToken();
  const Component = entry.component;

  // At sign-out a screen can render once more before the navigator drops it, with no user to show.
  if (!token && needsUser(entry)) return null;

  return (
    <ScreenVisible value={visible}>
      <ScreenBoundary>
        <Suspense fallback={<Loading />}>
          <Component {...screenProps} />
        </Suspense>
      </ScreenBoundary>
    </ScreenVisible>
  );
}

import account from '../screens/account/routes';
import auth from '../screens/auth/routes';
import chat from '../screens/chat/routes';
import hires from '../screens/hires/routes';
import jobs from '../screens/jobs/routes';
import legal from '../screens/legal/routes';
import moderation from '../screens/moderation/routes';
import notifications from '../screens/notifications/routes';
import place from '../screens/place/routes';
import profile from '../screens/profile/routes';
import search from '../screens/search/routes';
import support from '../screens/support/routes';
import trust from '../screens/trust/routes';

/** Every screen of the app. docs/app.md describes an entry. */
export const ROUTES = [
  account,
  auth,
  chat,
  hires,
  jobs,
  legal,
  moderation,
  notifications,
  place,
  profile,
  search,
  support,
  trust,
].flat();

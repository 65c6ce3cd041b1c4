import { PrivacyScreen, TermsScreen } from './screens';

export default [
  { name: 'Terms', component: TermsScreen, path: 'terms', audience: 'everyone' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy', audience: 'everyone' },
];

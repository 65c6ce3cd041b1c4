import { CodeScreen } from './CodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

export default [
  {
    name: 'Welcome',
    component: WelcomeScreen,
    path: 'welcome',
    audience: ['signedOut'],
    homeFor: ['signedOut'],
  },
  { name: 'Code', component: CodeScreen, path: 'code', audience: ['signedOut'] },
];

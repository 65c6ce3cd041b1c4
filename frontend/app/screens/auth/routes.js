import { CodeScreen } from './CodeScreen';
import { RoleScreen } from './RoleScreen';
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
  {
    name: 'RoleSelect',
    component: RoleScreen,
    path: 'role',
    audience: ['choosingRole'],
    homeFor: ['choosingRole'],
  },
];

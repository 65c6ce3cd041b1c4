import { EditProfileScreen, SetUpProfileScreen } from './editorScreens';
import { ProfileScreen } from './ProfileScreen';

export default [
  {
    name: 'Profile',
    component: ProfileScreen,
    path: 'profile',
    audience: ['pro'],
    tab: { icon: 'person', label: 'profile.title', order: 90 },
  },
  { name: 'ProfileEditor', component: EditProfileScreen, path: 'profile/edit', audience: ['pro'] },
  {
    name: 'SetUpProfile',
    component: SetUpProfileScreen,
    path: 'set-up',
    audience: ['settingUpProfile'],
    homeFor: ['settingUpProfile'],
  },
];

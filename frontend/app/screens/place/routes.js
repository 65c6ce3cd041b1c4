import { MyLocationScreen, PickPlaceScreen } from './screens';

export default [
  { name: 'LocationPicker', component: MyLocationScreen, path: 'location', audience: ['hirer', 'pro'] },
  {
    name: 'PickPlace',
    component: PickPlaceScreen,
    path: 'place',
    audience: ['choosingRole', 'settingUpProfile', 'hirer', 'pro'],
  },
];

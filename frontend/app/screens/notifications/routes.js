import { NotificationsScreen } from './NotificationsScreen';

export default [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
    audience: ['hirer', 'pro', 'suspended'],
  },
];

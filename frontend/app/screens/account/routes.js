import { ChangeContactScreen } from './ChangeContactScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteByCodeScreen } from './DeleteByCodeScreen';
import { EditAccountScreen } from './EditAccountScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { RestoreScreen } from './RestoreScreen';
import { AccountScreen, SettingsScreen } from './SettingsScreen';
import { SuspendedScreen } from './SuspendedScreen';

const MEMBERS = ['hirer', 'pro'];
// One address serves both screens, so that signing in on the first leads straight to the second.
const DELETION_PATH = 'delete-account';

export default [
  {
    name: 'Account',
    component: AccountScreen,
    path: 'account',
    audience: ['hirer', 'moderator'],
    tab: { icon: 'person', label: 'account.title', order: 90 },
  },
  { name: 'Settings', component: SettingsScreen, path: 'settings', audience: [...MEMBERS, 'moderator'] },
  { name: 'EditAccount', component: EditAccountScreen, path: 'settings/details', audience: MEMBERS },
  { name: 'ChangeContact', component: ChangeContactScreen, path: 'settings/sign-in', audience: MEMBERS },
  { name: 'DeleteByCode', component: DeleteByCodeScreen, path: DELETION_PATH, audience: ['signedOut'] },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: DELETION_PATH,
    audience: [...MEMBERS, 'moderator', 'suspended', 'choosingRole', 'settingUpProfile'],
  },
  {
    name: 'Receipt',
    component: ReceiptScreen,
    path: 'deleted',
    audience: ['departed'],
    homeFor: ['departed'],
  },
  {
    name: 'Restore',
    component: RestoreScreen,
    path: 'restore',
    audience: ['deleting'],
    homeFor: ['deleting'],
  },
  {
    name: 'Suspended',
    component: SuspendedScreen,
    path: 'suspended',
    audience: ['suspended'],
    homeFor: ['suspended'],
  },
];

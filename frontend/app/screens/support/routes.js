import { SupportScreen } from './SupportScreen';
import { TicketScreen } from './TicketScreen';

const audience = ['hirer', 'pro', 'moderator', 'suspended', 'choosingRole', 'settingUpProfile'];

export default [
  { name: 'Support', component: SupportScreen, path: 'support', audience },
  {
    name: 'Ticket',
    component: TicketScreen,
    path: 'support/:id',
    audience,
    getId: ({ params }) => params.id,
  },
];

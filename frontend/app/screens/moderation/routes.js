import { IdQueueScreen } from './IdQueueScreen';
import { LogScreen } from './LogScreen';
import { PeopleScreen } from './PeopleScreen';
import { ReportsScreen } from './ReportsScreen';
import { TicketsScreen } from './TicketsScreen';

const tab = (name, component, path, icon, order) => ({
  name,
  component,
  path: `moderation/${path}`,
  audience: ['moderator'],
  tab: { icon, label: `moderation.tabs.${path}`, order },
});

export default [
  tab('IdQueue', IdQueueScreen, 'ids', 'id-badge', 10),
  tab('Reports', ReportsScreen, 'reports', 'report', 20),
  tab('Tickets', TicketsScreen, 'tickets', 'comment', 30),
  tab('People', PeopleScreen, 'people', 'people', 40),
  { name: 'ModerationLog', component: LogScreen, path: 'moderation/log', audience: ['moderator'] },
];

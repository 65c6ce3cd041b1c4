import { useUnreadMessages } from '../../api/conversations';
import { CallScreen } from './CallScreen';
import { ChatsScreen } from './ChatsScreen';
import { ConversationScreen } from './ConversationScreen';

const audience = ['hirer', 'pro', 'suspended'];

export default [
  {
    name: 'Chats',
    component: ChatsScreen,
    path: 'chats',
    audience,
    tab: { icon: 'comment-discussion', label: 'chat.title', order: 80, useBadge: useUnreadMessages },
  },
  { name: 'Conversation', component: ConversationScreen, path: 'chat/:id?', audience },
  {
    name: 'Call',
    component: CallScreen,
    path: 'call',
    audience: ['hirer', 'pro'],
    // A cheek against the screen must not swipe the call away.
    options: { gestureEnabled: false },
  },
];

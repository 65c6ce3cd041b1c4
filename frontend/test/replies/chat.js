import {
  chatMessages,
  chatMessagesQuery,
  conversation,
  conversationInput,
  conversations,
  field,
  notifications,
  pushTokenInput,
  readInput,
  readMarkInput,
} from '@cook/rules';
import { HIRER, PRO } from '../people';

const THREAD_ID = '00000000-0000-4000-8000-00000000c4a7';

export const THREAD = {
  id: THREAD_ID,
  hirerId: HIRER.id,
  proId: PRO.id,
  externalThreadId: THREAD_ID,
  other: { id: PRO.id, name: PRO.name, businessName: null, avatarUrl: null, former: false },
  phone: null,
  lastMessage: null,
  removedPositions: [],
  unread: 0,
  readOnly: false,
  canCall: false,
};

export function messageAt(position, fields) {
  const id = `00000000-0000-4000-9000-${String(position).padStart(12, '0')}`;
  return {
    id,
    conversationId: THREAD_ID,
    position,
    senderId: PRO.id,
    clientId: id,
    text: `Message ${position}`,
    mediaId: null,
    mediaUrl: null,
    removed: false,
    createdAt: '2027-01-05T06:00:00.000Z',
    ...fields,
  };
}

const NOTHING = { items: [], nextCursor: null, unread: 0 };
const OK = { gives: field.done, reply: { ok: true } };

export default {
  'GET /conversations': { gives: conversations, reply: NOTHING },
  'POST /conversations': { takes: conversationInput, gives: conversation, reply: THREAD },
  'GET /conversations/:id': { gives: conversation, reply: THREAD },
  'GET /conversations/:id/messages': { takes: chatMessagesQuery, gives: chatMessages, reply: NOTHING },
  'PUT /conversations/:id/read': { takes: readMarkInput, ...OK },
  'GET /notifications': { gives: notifications, reply: NOTHING },
  'POST /notifications/read': { takes: readInput, ...OK },
  'PUT /me/push-token': { takes: pushTokenInput, ...OK },
  'DELETE /me/push-token': OK,
};

import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { person } from './account.js';
import * as field from './fields.js';

const chatMessage = z.object({
  id: z.string(),
  conversationId: z.string(),
  position: z.int().describe('1, 2, 3 and so on within the thread, with no gaps'),
  senderId: z.string(),
  clientId: z.string(),
  text: z.string().nullable(),
  mediaId: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  removed: z.boolean().describe('A moderator has taken its content away'),
  createdAt: field.moment,
});

export const chatMessages = field.pageOf(chatMessage);

export const conversation = z.object({
  id: z.string(),
  hirerId: z.string().nullable(),
  proId: z.string().nullable(),
  externalThreadId: z.string().describe('What names the thread on the socket, as `conversationId`'),
  other: person,
  phone: z.string().nullable().describe("The other side's number, only while a hire shares it"),
  lastMessage: chatMessage.nullable(),
  removedPositions: z.array(z.int()).describe('So that a stored copy of the thread can drop them too'),
  unread: z.int(),
  readOnly: z.boolean(),
  canCall: z.boolean(),
});

export const conversations = field.pageOf(conversation).extend({ unread: z.int() });

export const conversationInput = z.object({ userId: field.id });

export const chatMessagesQuery = z.object({
  after: field.optional(field.id),
  before: field.optional(field.id),
  cursor: field.cursor,
});

export const readMarkInput = z.object({ position: field.whole(0, 2 ** 31 - 1) });

const chatMessageInput = z
  .object({
    conversationId: field.id,
    clientId: field.id,
    text: field.optional(field.text(LIMITS.message, { lines: true })),
    mediaId: field.optional(field.id),
  })
  .check(field.across(({ text, mediaId }) => ({ text: !text && !mediaId && { code: 'required' } })));

const inThread = z.object({ conversationId: field.id });
// A person has one call at most, so the id only guards against acting on a later call by mistake.
const inCall = z.object({ callId: field.optional(field.id) });

/** What each event that the app may send carries. */
export const SOCKET_INPUTS = {
  auth: z.object({ token: z.string().max(200) }),
  ping: z.object({}),
  'message.send': chatMessageInput,
  typing: inThread,
  'call.offer': inThread,
  'call.answer': inCall,
  'call.hangup': inCall,
  'call.mute': inCall.extend({ muted: field.flag }),
};

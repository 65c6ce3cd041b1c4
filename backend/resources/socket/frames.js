import { LIMITS, SOCKET_INPUTS } from '@cook/rules';
import * as z from 'zod';
import { Refusal } from '../../refusal.js';
import { hangUp } from '../calls/calls.js';
import { tellOfTyping } from '../chat/conversations.js';
import { sendMessage } from '../chat/messages.js';

const frameShape = z.object({
  event: z.enum(Object.keys(SOCKET_INPUTS)),
  data: z.looseObject({}).nullish(),
});

export const badFrame = () => new Refusal(422, 'bad_frame');

export function readFrame(bytes) {
  if (bytes.length > LIMITS.jsonBytes) throw new Refusal(413, 'too_large');
  try {
    return frameShape.parse(JSON.parse(bytes));
  } catch {
    throw badFrame();
  }
}

/** What each event does once its socket is signed in. */
export const HANDLERS = {
  ping: ({ wire }) => wire.send('pong', {}),
  'message.send': async ({ ctx, wire }, input) => wire.send('message.ack', await sendMessage(ctx, input)),
  typing: ({ ctx }, { conversationId }) => tellOfTyping(ctx, conversationId),
  'call.offer': ({ line }, { conversationId }) => line.offer(conversationId),
  'call.answer': ({ line }, { callId }) => line.answer(callId),
  'call.mute': ({ line }, { callId, muted }) => line.mute(callId, muted),
  'call.hangup': ({ ctx }, { callId }) => hangUp(ctx, callId),
};

import { randomUUID } from 'node:crypto';
import { sendMessage } from '../resources/chat/messages.js';
import { CHATS } from './work.js';

const DAYS_BETWEEN_MESSAGES = 0.01;

/** The first hirer talks with the first few professionals, and has yet to read their last replies. */
export async function addChats({ stage }, { households: [hirer], cooks }) {
  for (const [at, lines] of CHATS.entries()) {
    const cook = cooks[at];
    const daysAgo = 1 + at / 2;
    stage.goBack(daysAgo);
    const { id } = await hirer.call('POST /conversations', { userId: cook.id });
    for (const [turn, text] of lines.entries()) {
      stage.goBack(daysAgo - turn * DAYS_BETWEEN_MESSAGES);
      const sender = turn % 2 === 0 ? hirer : cook;
      await sender.run(sendMessage, { conversationId: id, clientId: randomUUID(), text });
    }
  }
}

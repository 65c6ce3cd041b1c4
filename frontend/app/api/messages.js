// A thread's messages on the device: one run with no gaps, which the socket extends and a fetch catches up.
import { CHAT, extendRun } from '@cook/rules';
import { ApiError } from './ApiError';
import { api } from './client';
import { useApiQuery } from './queries';
import { queryClient } from './queryClient';
import { onEvents, sendEvent } from './socket';

const ACKNOWLEDGED_WITHIN_MS = 15_000;
// Someone further behind than this starts again from the newest page, and scrolls back for the rest.
const CATCH_UP_PAGES = 4;

const pathOf = (conversationId) => `/conversations/${conversationId}/messages`;

/** The run is cached as pages, newest first, because the stored cache keeps a list's first four: 200 messages. */
function toPages(run) {
  const newestFirst = [...run].reverse();
  const pages = Array.from({ length: Math.ceil(run.length / CHAT.page) }, (_, index) =>
    newestFirst.slice(index * CHAT.page, (index + 1) * CHAT.page),
  );
  return { pages, pageParams: [] };
}

const NO_MESSAGES = toPages([]);

const newestFirst = (cached) => cached.pages.flat();

function cachedRun(path) {
  const cached = queryClient.getQueryData([path]);
  return cached && newestFirst(cached).reverse();
}

/** The messages that follow `last`, or null if there are too many. */
async function fetchAfter(path, last, signal) {
  const missed = [];
  for (let pages = 0; pages < CATCH_UP_PAGES; pages++) {
    const page = await api.get(path, { params: { after: (missed.at(-1) ?? last).id }, signal });
    missed.push(...page.items);
    if (!page.nextCursor) return missed;
  }
  return null;
}

async function fetchRun(path, signal) {
  const last = cachedRun(path)?.at(-1);
  // The server does not know `last` if it was restored from a backup.
  const startAfresh = (error) => (error.status === 422 ? null : Promise.reject(error));
  const missed = last && (await fetchAfter(path, last, signal).catch(startAfresh));
  if (missed) return extendRun(cachedRun(path) ?? [], missed).messages;
  return [...(await api.get(path, { signal })).items].reverse();
}

/** Adds what the socket brings during the fetch, and fetches again if a message could have fallen between them. */
async function catchUp(conversationId, signal) {
  const arrivals = [];
  let justConnected = false;
  const stop = onEvents((event, data) => {
    if (event === 'ready') justConnected = true;
    if (event === 'message.new' && data.conversationId === conversationId) arrivals.push(data);
  });
  const run = await fetchRun(pathOf(conversationId), signal).finally(stop);
  const { messages, missed } = extendRun(run, arrivals);
  return missed || justConnected ? catchUp(conversationId, signal) : toPages(messages);
}

/** `data` is the messages, newest first. A thread that is known to have none shows so at once. */
export const useMessages = ({ id, lastMessage }) =>
  useApiQuery(pathOf(id), undefined, {
    queryFn: ({ signal }) => catchUp(id, signal),
    placeholderData: lastMessage ? undefined : NO_MESSAGES,
    select: newestFirst,
  });

export function storeMessage(message) {
  const path = pathOf(message.conversationId);
  const run = cachedRun(path);
  if (!run) return;
  const { messages, missed } = extendRun(run, [message]);
  if (missed) queryClient.invalidateQueries({ queryKey: [path] });
  else queryClient.setQueryData([path], toPages(messages));
}

/** Takes the content out of the device's copy of messages that a moderator has removed. */
export function eraseMessages(conversationId, positions) {
  const erased = { text: null, mediaId: null, mediaUrl: null, removed: true };
  for (const message of cachedRun(pathOf(conversationId)) ?? []) {
    if (!message.removed && positions.includes(message.position)) storeMessage({ ...message, ...erased });
  }
}

export async function loadOlderMessages(conversationId) {
  const path = pathOf(conversationId);
  const [oldest] = cachedRun(path);
  const { items } = await api.get(path, { params: { before: oldest.id } });
  const run = cachedRun(path);
  if (run?.[0].id === oldest.id) queryClient.setQueryData([path], toPages([...items].reverse().concat(run)));
}

/** Resolves once the server has stored it. Nothing is sent again unless the caller does so, with the same client id. */
export function sendMessage(input) {
  return new Promise((resolve, reject) => {
    if (!sendEvent('message.send', input)) throw ApiError.offline();

    const timer = setTimeout(() => settle(reject, ApiError.offline()), ACKNOWLEDGED_WITHIN_MS);
    const stop = onEvents((event, data) => {
      if (event === 'disconnected') settle(reject, ApiError.offline());
      if (data?.clientId !== input.clientId) return;
      if (event === 'error') settle(reject, new ApiError(422, Object.values(data.problems ?? {})[0] ?? data));
      if (event === 'message.ack') settle(resolve, data);
    });
    function settle(finish, outcome) {
      clearTimeout(timer);
      stop();
      finish(outcome);
    }
  });
}

import { storeMessage } from '../../api/messages';
import { queryClient, refreshAll } from '../../api/queryClient';
import { onEvents } from '../../api/socket';

// One action often causes several events. They share a refresh.
const GATHER_MS = 200;
const TOKEN_ENDED = 4401;

const INBOX = /^\/(conversations|notifications)$/;
const CHATS = /^\/(conversations|notifications)/;
const EVERYTHING = /^/;
const CHANGES_NO_DATA = /^(audio|pong|error|typing|call\.)/;

/** Which queries an event puts out of date, as a pattern for their paths. */
function outdatedBy(event, data) {
  if (CHANGES_NO_DATA.test(event) || event === 'message.ack') return null;
  if (event === 'disconnected') return data.code === TOKEN_ENDED ? /^\/me$/ : null;
  // The first message also enables Call, wherever it is shown.
  if (event === 'message.new') return data.position === 1 ? EVERYTHING : INBOX;
  if (event === 'conversation.read' || data?.type === 'message.new') return INBOX;
  return EVERYTHING;
}

/** Keeps open screens up to date with the socket's events. Gives the function that stops it. */
export function refreshLive() {
  const waiting = new Set();
  let timer = null;
  let hasBeenAway = false;

  function refresh() {
    const patterns = [...waiting];
    waiting.clear();
    timer = null;
    if (patterns.includes(EVERYTHING)) refreshAll();
    else
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => patterns.some((path) => path.test(queryKey[0])),
      });
  }

  const stop = onEvents((event, data) => {
    if (event === 'message.new' || event === 'message.ack') storeMessage(data);
    if (event === 'disconnected') hasBeenAway = true;
    // At start-up the other screens have only just been fetched.
    const outdated = event === 'ready' && !hasBeenAway ? CHATS : outdatedBy(event, data);
    if (!outdated) return;
    waiting.add(outdated);
    timer ??= setTimeout(refresh, GATHER_MS);
  });

  return () => {
    stop();
    clearTimeout(timer);
  };
}

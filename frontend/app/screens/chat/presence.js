// Who is typing, and what has been seen.
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useMe } from '../../api';
import { markConversationRead } from '../../api/conversations';
import { onEvents, sendEvent, useConnected } from '../../api/socket';

const TELL_EVERY_MS = 3000;
const SHOW_FOR_MS = 5000;

export function useIsTyping({ id, other }) {
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    let timer;
    const stop = onEvents((event, data) => {
      if (data?.conversationId !== id) return;
      if (event === 'message.new' && data.senderId === other.id) setTyping(false);
      if (event !== 'typing') return;
      setTyping(true);
      clearTimeout(timer);
      timer = setTimeout(() => setTyping(false), SHOW_FOR_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [id, other.id]);

  return typing;
}

/** Gives a function to call on each keystroke. */
export function useTellTyping(conversationId) {
  const toldAt = useRef(0);
  return () => {
    if (Date.now() - toldAt.current < TELL_EVERY_MS) return;
    toldAt.current = Date.now();
    sendEvent('typing', { conversationId });
  };
}

const useAppInFront = () => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Marks the other side's newest message as read while it is really in view. */
export function useReadMark(conversationId, newest) {
  const myId = useMe().id;
  const looking = [useIsFocused(), useAppInFront(), useConnected()].every(Boolean);
  const position = newest && newest.senderId !== myId ? newest.position : null;

  useEffect(() => {
    if (looking && position) markConversationRead(conversationId, position);
  }, [conversationId, looking, position]);
}

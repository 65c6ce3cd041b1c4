import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { getToken, refreshAll, uploadFile } from '../../api';
import { readDraft, saveDraft } from '../../api/conversations';
import { sendMessage } from '../../api/messages';
import { showFailure } from '../../forms/useAction';

// Storing the cache is too heavy for every keystroke.
const SAVE_AFTER_MS = 1000;

/**
 * What is being written in a thread. It is cleared only once the server has stored it. Any change gives it a
 * new client id, so tapping Send again on the same draft can never make a second message.
 */
export function useDraft(conversationId) {
  const [draft, setDraft] = useState(() => readDraft(conversationId) ?? { text: '' });
  const latest = useRef(draft);
  const mediaIds = useRef(new WeakMap());
  const [token] = useState(getToken);

  function save() {
    const { text, clientId, picture } = latest.current;
    // After a sign-out, nothing may be written back.
    if (getToken() === token)
      saveDraft(conversationId, { text, clientId: picture ? randomUUID() : clientId });
  }
  const saveNow = useRef(save);

  useEffect(() => {
    const timer = setTimeout(saveNow.current, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => saveNow.current, []);

  function change(changes) {
    latest.current = { ...latest.current, ...changes, clientId: randomUUID() };
    setDraft(latest.current);
  }

  async function deliver({ text, clientId, picture }) {
    if (picture && !mediaIds.current.has(picture))
      mediaIds.current.set(picture, (await uploadFile('chat', picture)).id);
    await sendMessage({ conversationId, clientId, text, mediaId: picture && mediaIds.current.get(picture) });
  }

  const sending = useMutation({
    mutationFn: deliver,
    onSuccess(_, sent) {
      // Whatever was added while it was on its way stays.
      const { text, picture } = latest.current;
      change({
        text: text.startsWith(sent.text) ? text.slice(sent.text.length).trimStart() : text,
        picture: picture === sent.picture ? null : picture,
      });
      save();
    },
    onError(error, { picture }) {
      if (error.code === 'picture_gone') mediaIds.current.delete(picture);
      if (error.code === 'read_only') refreshAll();
      showFailure(error);
    },
  });

  return { ...draft, change, send: () => sending.mutate(latest.current), isSending: sending.isPending };
}

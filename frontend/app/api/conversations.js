import { api } from './client';
import { queryKey, useApiQuery, usePagedQuery } from './queries';
import { queryClient } from './queryClient';

export const useConversations = () => usePagedQuery('/conversations');

export const useUnreadMessages = () => useConversations().data?.unread ?? 0;

/** A thread from the list of chats as it was last read. That is enough to open it at once, and offline. */
function listed(matches) {
  const [[, list] = []] = queryClient.getQueriesData({ queryKey: queryKey('/conversations') });
  return list?.pages.flatMap((page) => page.items).find(matches);
}

export const useConversation = (id) =>
  useApiQuery(`/conversations/${id}`, undefined, {
    initialData: () => listed((thread) => thread.id === id),
    initialDataUpdatedAt: 0,
  });

/** The thread with a person, which is started if there is none. */
export async function openConversation(userId) {
  const thread = await api.post('/conversations', { userId });
  return queryClient.setQueryData(queryKey(`/conversations/${thread.id}`), thread);
}

export const useConversationWith = (userId) =>
  useApiQuery(
    '/conversations/with',
    { userId },
    {
      queryFn: () => openConversation(userId),
      initialData: () => listed((thread) => thread.other.id === userId),
      staleTime: 'static',
      gcTime: 0,
      meta: { persist: false },
    },
  );

/** If this fails, the thread stays unread until it is next opened. */
export const markConversationRead = (id, position) =>
  api.put(`/conversations/${id}/read`, { position }).catch(() => {});

// Drafts live in the data cache, so they outlast a restart and go at sign-out.
const draftKey = (id) => ['draft', id];
export const readDraft = (id) => queryClient.getQueryData(draftKey(id));

export function saveDraft(id, draft) {
  if (draft.text) queryClient.setQueryData(draftKey(id), draft);
  else queryClient.removeQueries({ queryKey: draftKey(id) });
}

import { useMutation } from '@tanstack/react-query';
import { errorText } from '../api/ApiError';
import { refreshAll } from '../api/queryClient';
import { toast } from '../components/toast';

export const showFailure = (error) => toast(errorText(error), { tone: 'danger' });

/** A write behind a button. It gives TanStack Query's mutation, refreshes the screens and shows any failure. */
export function useAction(send, { onSuccess, onError = showFailure } = {}) {
  return useMutation({
    mutationFn: (input) => send(input),
    onSuccess: async (result, input) => {
      refreshAll();
      await onSuccess?.(result, input);
    },
    onError: (error) => {
      // Both mean that the screen showed something out of date.
      if (error.status === 404 || error.status === 409) refreshAll();
      onError(error);
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { openConversation } from '../../api/conversations';
import { Button } from '../../components';
import { showFailure } from '../../forms/useAction';
import { t } from '../../locales';
import { placeCall } from '../../providers/live/calls';

/** Calls the person with `userId`, or the other side of a `thread`. Other props go to the Button. */
export function CallButton({ userId, thread, canCall = thread?.canCall, ...buttonProps }) {
  const call = useMutation({
    mutationFn: async () => thread ?? openConversation(userId),
    onSuccess: (conversation) => void placeCall(conversation),
    onError: showFailure,
  });
  return (
    <Button
      variant="secondary"
      label={t('chat.call.button')}
      disabled={!canCall}
      busy={call.isPending}
      onPress={call.mutate}
      {...buttonProps}
    />
  );
}

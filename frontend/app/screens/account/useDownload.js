import { istDate } from '@cook/rules';
import { ApiError, authHeaders, mediaUrl, refreshAll, useOnline } from '../../api';
import { toast } from '../../components';
import { saveDownload } from '../../device/download';
import { showFailure, useAction } from '../../forms';
import { t } from '../../locales';

/** "Download my data". The file may hold many photos, so it goes straight to the device's storage. */
export function useDownload() {
  const online = useOnline();
  const action = useAction(
    () =>
      saveDownload(mediaUrl('/me/export'), {
        name: `my-data-${istDate(Date.now())}.json`,
        headers: authHeaders(),
        title: t('account.data.download'),
      }),
    {
      onError() {
        toast(t('account.data.failed'), { tone: 'danger' });
        // If the token has ended, this is what finds out.
        refreshAll();
      },
    },
  );

  function start() {
    if (!online) showFailure(ApiError.offline());
    else if (!action.isPending) action.mutate();
  }

  return { start, busy: action.isPending };
}

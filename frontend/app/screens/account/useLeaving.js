import { endSession, getToken, refreshAll } from '../../api';
import { showFailure, useAction } from '../../forms';

/**
 * A write that ends the session, where `send` gives the receipt to show. If its reply is lost or slow,
 * the next request's 401 brings the same receipt.
 */
export function useLeaving(send) {
  async function leave() {
    const token = getToken();
    const receipt = await send();
    if (getToken() === token) await endSession(receipt);
  }
  function onError(error) {
    // A session that has ended needs no word about this request: the receipt, or Welcome, says it all.
    if (!getToken()) return;
    showFailure(error);
    refreshAll();
  }
  return useAction(leave, { onError });
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { endSession } from '../../api';

/** `{ purgeAt }` or `{ erased }`. It outlives the session that it ends, in memory only. */
export const useReceipt = create(() => ({ receipt: null }));

export const forgetReceipt = () => useReceipt.setState({ receipt: null });

/** Clears the device once the server has ended the account's tokens. */
export async function leaveWithReceipt(receipt) {
  useReceipt.setState({ receipt });
  await endSession();
}

/** For Welcome, where every ended session lands: opens a waiting receipt above it. */
export function useShowReceipt() {
  const navigation = useNavigation();
  const receipt = useReceipt((state) => state.receipt);
  useEffect(() => {
    if (!receipt) return;
    // Welcome keeps its key: a new one would mount it again, and so run this again.
    const [welcome] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [welcome, { name: 'Receipt' }] });
  }, [receipt, navigation]);
}

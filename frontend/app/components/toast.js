import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToast = create(() => ({ shown: null }));

export const hideToast = () => useToast.setState({ shown: null });

/** Shows a short message, from anywhere. The options are `tone` (plain or danger), `icon` and `onPress`. */
export function toast(text, options) {
  useToast.setState({ shown: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}

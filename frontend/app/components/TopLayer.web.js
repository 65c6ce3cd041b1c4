import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useTheme } from '../theme';

// Dialogs are drawn outside the app's root, at level 9999, and a toast has to show above them.
export function TopLayer({ children }) {
  const { variables } = useTheme();
  return createPortal(
    <View className="pointer-events-none fixed inset-x-0 top-0 z-[10000] items-center" style={variables}>
      {children}
    </View>,
    document.body,
  );
}

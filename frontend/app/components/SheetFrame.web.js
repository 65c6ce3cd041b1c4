import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { Overlay } from './Overlay';

export const SheetHost = Fragment;

// In a browser a sheet is a dialog, which holds the keyboard's focus and closes on Escape.
export function SheetFrame({ title, onClose, header, footer, children }) {
  return (
    <Overlay title={title} place="bottom" onClose={onClose}>
      <View className="max-h-[92%] w-full max-w-column overflow-hidden rounded-t-result border-t border-outline bg-card pt-2">
        {header}
        <ScrollView tabIndex={0}>{children}</ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { TextInputKind } from './TextInputKind';

/** Sheets are drawn here, so their content sees the app's providers but not those of its own screen. */
export const SheetHost = BottomSheetModalProvider;

const SHEET_INPUT = { TextInput: BottomSheetTextInput };

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

export function SheetFrame({ onClose, header, footer, children }) {
  const sheet = useRef(null);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    sheet.current.present();
  }, []);

  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // The sheet also reports the end of its closing animation after it has been unmounted.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <TextInputKind value={SHEET_INPUT}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          {header}
          {children}
          {/* The sheet takes its height from what scrolls, so the footer overlaps a gap of its own size. */}
          <View style={{ height: footerHeight }} />
        </BottomSheetScrollView>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          className="bg-card"
          style={{ marginTop: -footerHeight, paddingBottom: insets.bottom }}
        >
          {footer}
        </View>
      </TextInputKind>
    </BottomSheetModal>
  );
}

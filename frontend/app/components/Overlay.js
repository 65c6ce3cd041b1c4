import { Modal, View } from 'react-native';
import { AboveKeyboard } from '../device/keyboard';
import { useTheme } from '../theme';

const PLACES = { center: 'justify-center p-6', bottom: 'justify-end' };

/** Dims the app behind a dialog. On the web it is drawn outside the root, so it sets the colours again. */
export function Overlay({ title, place = 'center', onClose, children }) {
  const { variables } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={variables}>
        <AboveKeyboard>
          <View className={`flex-1 items-center ${PLACES[place]}`}>
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose()}
            />
            {children}
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  );
}

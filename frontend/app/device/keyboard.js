import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const FILL = { flex: 1 };
// Room under the focused field for its error and a pinned button.
const FIELD_CLEARANCE = 112;

export function AboveKeyboard({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function FormScrollView(props) {
  return (
    <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />
  );
}

import { ScrollView } from 'react-native';

// A browser makes room for its keyboard by itself.
export function AboveKeyboard({ children }) {
  return children;
}

export function FormScrollView(props) {
  // Focusable, so that a page of plain text can be scrolled with the keys.
  return <ScrollView tabIndex={0} {...props} />;
}

import { createContext } from 'react';
import { TextInput } from 'react-native';

/** A bottom sheet swaps in its own text input, which lifts the sheet above the keyboard. */
export const TextInputKind = createContext({ TextInput });

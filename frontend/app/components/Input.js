import { textLength } from '@cook/rules';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { FONTS, useTheme } from '../theme';
import { controlBox, Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInputKind } from './TextInputKind';

// Browsers on iPhones zoom in on any field set smaller than 16.
const TEXT = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: 0,
  fontSize: 16,
  fontFamily: FONTS.body,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
const MULTILINE = { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' };
const CENTERED = { textAlign: 'center', fontFamily: FONTS.heavy };

function Counter({ text, limit }) {
  const length = textLength(text);
  return (
    <Text variant="small" tone={length > limit ? 'danger' : 'muted'}>
      {length}/{limit}
    </Text>
  );
}

/**
 * A text field. `name` labels one that shows no `label`. `limit` adds a counter and never cuts what was
 * typed. `prefix` and `suffix` are words inside the outline. Other props go to the TextInput.
 */
export function Input({
  label,
  name,
  hint,
  error,
  value,
  onChange,
  limit,
  icon,
  prefix,
  suffix,
  center,
  grow,
  invalid,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors } = useTheme();
  const { TextInput } = useContext(TextInputKind);
  const [focused, setFocused] = useState(false);
  const text = String(value ?? '');
  const wrong = Boolean(error || invalid);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      grow={grow}
      counter={limit ? <Counter text={text} limit={limit} /> : null}
    >
      <View className={controlBox({ error: wrong, focused, multiline: props.multiline })}>
        {icon ? <Icon name={icon} size={18} /> : null}
        {prefix ? <Text variant="label">{prefix}</Text> : null}
        <TextInput
          aria-label={name ?? label}
          aria-invalid={wrong}
          value={text}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.5}
          {...props}
          style={[TEXT, { color: colors.strong }, props.multiline && MULTILINE, center && CENTERED]}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

export function TextArea(props) {
  return <Input multiline {...props} />;
}

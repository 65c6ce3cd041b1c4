import { Pressable } from 'react-native';
import { t } from '../locales';
import { controlBox, Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** Looks like an input and opens a picker. Its children are drawn under it. */
export function PickerField({
  label,
  name = label,
  hint,
  error,
  grow,
  icon,
  text,
  placeholder = t('common.choose'),
  onPress,
  children,
}) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Pressable
        role="button"
        aria-label={`${name}: ${text || placeholder}`}
        onPress={() => onPress()}
        className={`${controlBox({ error })} active:opacity-70`}
      >
        <Text variant="lead" tone={text ? 'strong' : 'muted'} grow>
          {text || placeholder}
        </Text>
        <Icon name={icon} />
      </Pressable>
      {children}
    </Field>
  );
}

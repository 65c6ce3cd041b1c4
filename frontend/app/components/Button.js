import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { steady } from './steady';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'border-b border-strong bg-fill', tone: 'on-fill' },
  secondary: { box: 'border-2 border-b-[3px] border-fill bg-tint', tone: 'text' },
  danger: { box: 'border-b border-strong bg-danger', tone: 'on-danger' },
  link: { box: '', tone: 'text', plain: true },
  dangerLink: { box: '', tone: 'danger', plain: true },
};

const SIZES = {
  large: { box: 'min-h-12 px-5', text: 'heading' },
  small: { box: 'min-h-11 px-4', text: 'label' },
};

/** `grow` shares a row with its neighbours. `name` is what a screen reader says, if the label is not enough. */
export const Button = steady(function Button({
  label,
  name,
  icon,
  variant = 'primary',
  size = 'large',
  grow,
  busy,
  disabled,
  onPress,
}) {
  const { colors } = useTheme();
  const { box, tone, plain } = VARIANTS[variant];
  const shape = plain ? 'min-h-11 min-w-11 px-1' : SIZES[size].box;

  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-70 ${box} ${shape} ${grow ? 'flex-auto' : ''} ${disabled ? 'opacity-50' : ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : icon ? (
        <Icon name={icon} tone={tone} />
      ) : null}
      <Text variant={plain ? 'body' : SIZES[size].text} tone={tone} underline={plain} center>
        {label}
      </Text>
    </Pressable>
  );
});

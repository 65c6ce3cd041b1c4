import { View } from 'react-native';
import { useErrorAnchor } from './fieldErrors';
import { Text } from './Text';

/** The label above a control, and its error or hint below. Every form control is built on it. */
export function Field({ label, hint, error, counter, grow, children }) {
  const anchor = useErrorAnchor(error);
  return (
    <View ref={anchor} collapsable={false} className={`gap-1 ${grow ? 'flex-1' : ''}`}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <Text variant="small" tone="danger" role="alert">
                {error}
              </Text>
            ) : hint ? (
              <Text variant="small">{hint}</Text>
            ) : null}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** The outline of a typed or picked value. */
export function controlBox({ error, focused, multiline }) {
  const border = error ? 'border-danger' : focused ? 'border-strong' : 'border-outline';
  return `min-h-12 flex-row items-center gap-2 border bg-card ${border} ${multiline ? 'rounded-lg px-3' : 'rounded-full px-4'}`;
}

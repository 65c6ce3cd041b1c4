import { View } from 'react-native';
import { Text } from '../../components';

/** Sentences, one under another, leaving out any that is falsy. Words between two `*` are set in bold. */
export function Lines({ lines }) {
  return (
    <View className="gap-1">
      {lines.filter(Boolean).map((line) => (
        <Text key={line}>
          {line.split('*').map((part, index) =>
            index % 2 ? (
              <Text key={index} variant="label">
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
      ))}
    </View>
  );
}

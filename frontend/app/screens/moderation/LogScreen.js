import { View } from 'react-native';
import { Card, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime, joinFacts } from '../../locales/format';
import { Queue } from './Queue';
import { titleOf } from './wording';

function Entry({ item: { action, user, moderator, reason, createdAt } }) {
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="label">{joinFacts(t(`moderation.actions.${action}`), titleOf(user))}</Text>
        {reason ? <Text>{reason}</Text> : null}
        <Text variant="small">{joinFacts(moderator, formatDateTime(createdAt))}</Text>
      </View>
    </Card>
  );
}

export const LogScreen = () => <Queue name="log" path="/moderation/log" Item={Entry} />;

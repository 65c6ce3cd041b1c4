import { View } from 'react-native';
import { Card, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime, joinFacts } from '../../locales/format';
import { Decision, PrivateFile, Queue } from './parts';

function Submission({ item: { id, pro, idType, last4, fileUrl, fileType, createdAt } }) {
  const decision = { path: `verifications/${id}`, about: pro.name };
  return (
    <Card icon="id-badge" title={pro.name} testID="id-submission">
      <Text>{joinFacts(t(`trust.id.types.${idType}`), `•••• ${last4}`, formatDateTime(createdAt))}</Text>
      <Text variant="small">{t('moderation.check')}</Text>
      <PrivateFile url={fileUrl} type={fileType} label={t('moderation.viewId')} />
      <View className="flex-row gap-2">
        <Decision move="reject" needsReason {...decision} />
        <Decision move="approve" variant="primary" {...decision} />
      </View>
    </Card>
  );
}

// The key stops a recycled row from showing one person's ID under another's name.
export function IdQueueScreen() {
  return (
    <Queue
      name="ids"
      path="/moderation/verifications"
      renderItem={(item) => <Submission key={item.id} item={item} />}
    />
  );
}

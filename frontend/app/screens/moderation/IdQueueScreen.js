import { View } from 'react-native';
import { Card, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime } from '../../locales/format';
import { idText } from '../trust/idText';
import { Decision } from './Decision';
import { PrivateFile } from './PrivateFile';
import { Queue } from './Queue';

function Submission({ item }) {
  const { id, pro, fileUrl, fileType, createdAt } = item;
  const decision = { path: `verifications/${id}`, name: pro.name };
  return (
    <Card icon="id-badge" title={pro.name} testID="id-submission">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{idText(item)}</Text>
        <Text variant="small">{formatDateTime(createdAt)}</Text>
      </View>
      <PrivateFile
        url={fileUrl}
        type={fileType}
        action={t('moderation.viewId')}
        description={t('moderation.idOf', { name: pro.name })}
      />
      <View className="flex-row gap-2">
        <Decision move="reject" {...decision} />
        <Decision move="approve" {...decision} />
      </View>
    </Card>
  );
}

export function IdQueueScreen() {
  const advice = <Text variant="small">{t('moderation.check')}</Text>;
  return <Queue name="ids" path="/moderation/verifications" header={advice} Item={Submission} />;
}

import { REPORT_STATUSES } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, ChipGroup, Tag, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime, joinFacts } from '../../locales/format';
import { Decision, PrivateFile, Queue } from './parts';

function Report({ report: { id, kind, reason, details, status, reporter, target, content, createdAt } }) {
  const decision = { path: `reports/${id}`, about: target.name };
  const live = status !== 'dismissed';
  const stars = content?.stars && t('common.stars', { count: content.stars });
  return (
    <Card
      icon="report"
      title={target.name}
      aside={<Tag tone="plain" label={t(`moderation.kinds.${kind}`)} />}
    >
      <Text variant="label">{joinFacts(t(`trust.report.reasons.${reason}`), details)}</Text>
      <Text>{joinFacts(content?.title, stars, content?.text) || t('moderation.noText')}</Text>
      {content?.pictureUrls.map((url) => (
        <PrivateFile key={url} url={url} label={t('moderation.viewPicture')} />
      ))}
      <Text variant="small">
        {joinFacts(t('moderation.by', { name: reporter.name }), formatDateTime(createdAt))}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {status === 'open' ? <Decision move="dismiss" {...decision} /> : null}
        {live && content ? <Decision move="remove" {...decision} /> : null}
        {target.suspendedAt ? <Decision move="reinstate" {...decision} path={`users/${target.id}`} /> : null}
        {live && target.id && !target.suspendedAt ? (
          <Decision move="suspend" needsReason variant="danger" {...decision} />
        ) : null}
      </View>
    </Card>
  );
}

export function ReportsScreen() {
  const [status, setStatus] = useState('open');
  const options = REPORT_STATUSES.map((value) => ({ value, label: t(`moderation.status.${value}`) }));
  return (
    <Queue
      name="reports"
      path="/moderation/reports"
      params={{ status }}
      filter={<ChipGroup name={t('moderation.show')} options={options} value={status} onChange={setStatus} />}
      renderItem={(report) => <Report key={report.id} report={report} />}
    />
  );
}

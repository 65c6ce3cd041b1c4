import { REPORT_STATUSES } from '@cook/rules';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { mediaUrl } from '../../api';
import { Card, Stars, Tag, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime, joinFacts } from '../../locales/format';
import { nameOf } from '../chat/wording';
import { Decision } from './Decision';
import { PrivateFile } from './PrivateFile';
import { StatusQueue } from './Queue';

const PICTURE = { width: 128, height: 128 };

/** A profile's pictures are public. One from a chat is fetched with the moderator's token. */
function Pictures({ kind, urls }) {
  const description = t('moderation.picture');
  if (kind === 'message')
    return <PrivateFile url={urls[0]} action={t('moderation.viewPicture')} description={description} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url) => (
        <Image
          key={url}
          source={mediaUrl(url)}
          contentFit="contain"
          accessibilityLabel={description}
          style={PICTURE}
        />
      ))}
    </View>
  );
}

/** What was reported, set apart from what the reporter says of it. */
function Content({ kind, content }) {
  return (
    <View className="gap-2 rounded-lg border-l-4 border-outline bg-page p-3">
      {content ? null : <Text tone="muted">{t('moderation.noContent')}</Text>}
      {content?.title ? <Text variant="label">{content.title}</Text> : null}
      {content?.stars ? <Stars value={content.stars} /> : null}
      {content?.text ? <Text selectable>{content.text}</Text> : null}
      {content?.pictureUrls.length ? <Pictures kind={kind} urls={content.pictureUrls} /> : null}
    </View>
  );
}

function Decisions({ report: { id, kind, status, target, content } }) {
  const name = nameOf(target);
  const decision = { path: `reports/${id}`, name };
  const live = status !== 'dismissed';
  return (
    <View className="flex-row flex-wrap gap-2">
      {status === 'open' ? <Decision move="dismiss" {...decision} /> : null}
      {live && content ? (
        <Decision move="remove" effect={t(`moderation.removal.${kind}`, { name })} {...decision} />
      ) : null}
      {target.suspendedAt ? <Decision move="reinstate" path={`users/${target.id}`} name={name} /> : null}
      {live && target.id && !target.suspendedAt ? <Decision move="suspend" {...decision} /> : null}
    </View>
  );
}

function Report({ item }) {
  const { kind, reason, details, reporter, target, content, createdAt } = item;
  return (
    <Card
      icon="report"
      title={nameOf(target)}
      aside={<Tag tone="plain" label={t(`moderation.kinds.${kind}`)} />}
      testID="report"
    >
      <View className="gap-0.5">
        <Text variant="label">{t(`trust.report.reasons.${reason}`)}</Text>
        {details ? <Text>{details}</Text> : null}
        <Text variant="small">
          {joinFacts(t('moderation.by', { name: nameOf(reporter) }), formatDateTime(createdAt))}
        </Text>
      </View>
      <Content kind={kind} content={content} />
      <Decisions report={item} />
    </Card>
  );
}

export function ReportsScreen() {
  return (
    <StatusQueue
      name="reports"
      path="/moderation/reports"
      statuses={REPORT_STATUSES}
      words="moderation.status"
      Item={Report}
    />
  );
}

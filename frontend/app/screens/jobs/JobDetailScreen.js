import { applicationInput, canRenew, LIMITS } from '@cook/rules';
import { Linking, Platform, View } from 'react-native';
import { api } from '../../api';
import { useJob } from '../../api/jobs';
import { Avatar, Button, Card, IconButton, Notice, Screen, Text, TextArea, toast } from '../../components';
import { showFailure, useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { formatRecent, joinFacts } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { AmountField } from './AmountField';
import { outcomeOf, WithdrawButton } from './application';
import { TagRow } from './JobCard';
import { detailsOf, JobDetails, JobFacts } from './JobFacts';
import { LoadedScreen } from './LoadedScreen';
import { misfitText } from './misfitText';
import { Actions, ChatButton, nameOf, ScheduleTag } from './parts';
import { titleOf } from './title';

const OUTCOME_TONES = { applied: 'blue', shortlisted: 'blue', hired: 'green' };

/** Opens the phone's own maps app. */
const showTheWay = ({ lat, lng }) =>
  Linking.openURL(
    Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  ).catch(showFailure);

function Standing({ job }) {
  const { application, misfit, invited, hirer } = job;
  const isOpen = job.status === 'open';
  const mayTry = isOpen && (!application || canRenew(application));
  return (
    <>
      {application ? <Notice tone={OUTCOME_TONES[application.status]} text={outcomeOf(application)} /> : null}
      {!application && !isOpen ? <Notice text={t('errors.job_not_open')} /> : null}
      {mayTry && misfit ? (
        <Notice
          text={misfitText('pro', job, misfit)}
          otherAction={{ label: t('jobs.detail.editProfile'), onPress: () => goTo('ProfileEditor') }}
        />
      ) : null}
      {mayTry && invited && !misfit ? (
        <Notice tone="blue" icon="mail" text={t('jobs.detail.invited', { name: nameOf(hirer) })} />
      ) : null}
    </>
  );
}

function Summary({ job }) {
  const { hirer } = job;
  return (
    <Card variant="result" title={titleOf(job)}>
      <View className="flex-row items-center gap-3">
        <Avatar size="small" name={nameOf(hirer)} url={hirer.avatarUrl} />
        <View className="flex-1">
          <Text variant="label">{nameOf(hirer)}</Text>
          <Text variant="small">
            {joinFacts(
              hirer.businessName && hirer.name,
              t('jobs.detail.posted', { when: formatRecent(job.createdAt) }),
            )}
          </Text>
        </View>
      </View>
      <JobFacts job={job} />
      <TagRow>
        <ScheduleTag reader="pro" share={job.overlapShare} />
      </TagRow>
      {job.application?.status === 'hired' ? (
        <Button
          variant="secondary"
          size="small"
          icon="location"
          label={t('jobs.detail.directions')}
          onPress={() => showTheWay(job)}
        />
      ) : null}
    </Card>
  );
}

function JobDetail({ job }) {
  const { id, application, hirer } = job;
  const mayApply = job.status === 'open' && !job.misfit && (!application || canRenew(application));

  const form = useAppForm({
    schema: applicationInput,
    defaultValues: { note: '', quotedRate: '', quotedUnit: null },
    send: (input) => api.post(`/jobs/${id}/applications`, input),
    onSuccess: () => toast(t('jobs.detail.sent')),
  });
  useLeaveGuard({ ...form, unsaved: mayApply && form.unsaved });

  const mayChat = Boolean(application || job.invited);
  const footer = (mayChat || mayApply) && (
    <Actions>
      {mayChat ? <ChatButton person={hirer} size="large" grow={!mayApply} /> : null}
      {application ? (
        <WithdrawButton application={application} variant="secondary" size="large" grow />
      ) : null}
      {application?.status === 'hired' ? (
        <Button grow label={t('jobs.seeHire')} onPress={() => goTo('Hires')} />
      ) : null}
      {mayApply ? (
        <Button
          grow
          label={t(application ? 'jobs.detail.applyAgain' : 'jobs.detail.apply')}
          busy={form.busy}
          onPress={form.submit}
        />
      ) : null}
    </Actions>
  );

  return (
    <Screen
      title={t('jobs.detail.title')}
      actions={
        <IconButton
          icon="report"
          label={t('jobs.detail.report')}
          onPress={() => goTo('Report', { kind: 'job', id, userId: hirer.id })}
        />
      }
      footer={footer}
    >
      <Standing job={job} />
      <Summary job={job} />
      {job.description || detailsOf(job).length > 0 ? (
        <Card icon="checklist" title={t('jobs.detail.about')}>
          <JobDetails job={job} />
        </Card>
      ) : null}
      {mayApply ? (
        <Card icon="pencil" title={t('jobs.detail.yours')}>
          <AmountField
            label={t('jobs.detail.quote')}
            category={job.category}
            guestCount={job.guestCount}
            place={job}
            amount={form.field('quotedRate')}
            unit={form.field('quotedUnit')}
          />
          <TextArea
            label={t('jobs.detail.note')}
            placeholder={t('jobs.detail.noteExample')}
            limit={LIMITS.note}
            {...form.field('note')}
          />
        </Card>
      ) : null}
    </Screen>
  );
}

export function JobDetailScreen({ route }) {
  return (
    <LoadedScreen title={t('jobs.detail.title')} query={useJob(route.params.id)}>
      {(job) => <JobDetail job={job} />}
    </LoadedScreen>
  );
}

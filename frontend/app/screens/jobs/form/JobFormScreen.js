import { jobInputAt } from '@cook/rules';
import { useState } from 'react';
import { api, useMe } from '../../../api';
import { useJob } from '../../../api/jobs';
import { Button, confirm, Later, needsSwitch, Screen, Text, toast } from '../../../components';
import { showFailure, useAppForm, useLeaveGuard } from '../../../forms';
import { problemText, t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { LoadedScreen } from '../LoadedScreen';
import { draftFrom, jobFrom } from './draft';
import { SECTIONS } from './sections';

const SECTIONS_IN_SIGHT = 2;

/** Shows which open applications the edit would end, and resolves to whether to save it. */
async function confirmEffect(id, job) {
  const { ending } = await api.post(`/jobs/${id}/preview`, job);
  if (ending.length === 0) return true;
  const lines = ending.map(({ name, reason }) => `${name}: ${problemText({ code: reason })}`);
  return confirm({
    title: t('jobs.form.effect.title', { count: ending.length }),
    message: [...lines, t('jobs.form.effect.told')].join('\n\n'),
    confirmLabel: t('jobs.form.effect.confirm'),
    cancelLabel: t('common.discard.stay'),
    danger: true,
  });
}

function JobForm({ title, source, edited, inviteId }) {
  const me = useMe();
  const [start] = useState(() => ({
    schema: jobInputAt(Date.now(), edited?.startDate),
    defaultValues: draftFrom(source, me),
  }));

  const form = useAppForm({
    ...start,
    prepare: jobFrom,
    confirm: edited && ((job) => confirmEffect(edited.id, job)),
    send: (job) => (edited ? api.put(`/jobs/${edited.id}`, job) : api.post('/jobs', job)),
    onSuccess: async ({ id }) => {
      toast(t(edited ? 'common.saved' : 'jobs.form.published'));
      if (inviteId)
        await api
          .post(`/jobs/${id}/invitations`, { proId: inviteId })
          .then(() => toast(t('jobs.form.publishedAndInvited')), showFailure);
      goTo('MyJobs', { status: 'open' });
    },
  });
  useLeaveGuard(form);

  const blocked = needsSwitch(form.values.category, form.values.guestCount);
  const footer = (
    <>
      {blocked ? (
        <Text variant="small" center>
          {t('jobs.form.blocked')}
        </Text>
      ) : null}
      <Button
        label={t(edited ? 'common.save' : 'jobs.form.publish')}
        disabled={blocked}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {SECTIONS.map((Section, index) => (
        <Later key={index} now={index < SECTIONS_IN_SIGHT}>
          <Section form={form} />
        </Later>
      ))}
    </Screen>
  );
}

function FormFromJob({ id, copy }) {
  const title = t(copy ? 'jobs.post' : 'jobs.form.edit');
  return (
    <LoadedScreen fresh title={title} query={useJob(id)}>
      {(job) =>
        copy ? (
          <JobForm title={title} source={{ ...job, startDate: null }} />
        ) : (
          <JobForm title={title} source={job} edited={job} />
        )
      }
    </LoadedScreen>
  );
}

/**
 * Edits the job `id`, posts a copy of the job `copyOf`, or posts a new one that starts from any job
 * fields among the params. `inviteId` is a professional to invite to the new job.
 */
export function JobFormScreen({ route: { params = {} } }) {
  const { id, copyOf, inviteId } = params;
  if (id || copyOf) return <FormFromJob id={id ?? copyOf} copy={!id} />;
  return <JobForm title={t('jobs.post')} source={params} inviteId={inviteId} />;
}

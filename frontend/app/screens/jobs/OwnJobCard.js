import { canMove } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Sheet, Text } from '../../components';
import { t } from '../../locales';
import { summarizeJob } from '../../locales/jobText';
import { goTo } from '../../navigation/goTo';
import { JobDetails, JobFacts } from './JobFacts';
import { MoveButton, question } from './MoveButton';
import { canReopen, Status } from './parts';
import { titleOf } from './title';

/** The job above its applicants, with all that its hirer can do to it. */
export function OwnJobCard({ job }) {
  const [reading, setReading] = useState(false);
  const { id, status } = job;
  const move = (name) => ({
    kind: 'job',
    item: job,
    move: name,
    variant: 'link',
    label: t(`jobs.${name}.action`),
    done: t(`jobs.${name}.done`),
  });
  const editable = canMove('job', 'edit', status, 'hirer');

  return (
    <Card flush>
      <View className="gap-0.5 px-3.5 pt-3">
        <View className="flex-row items-start gap-2">
          <Text variant="label" grow>
            {titleOf(job)}
          </Text>
          <Status status={status} />
        </View>
        <Text variant="small">{summarizeJob(job)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-3 px-2.5">
        <Button variant="link" label={t('jobs.applicants.details')} onPress={() => setReading(true)} />
        {editable ? (
          <Button variant="link" label={t('common.edit')} onPress={() => goTo('JobForm', { id })} />
        ) : null}
        {canReopen(job) ? <MoveButton {...move('reopen')} /> : null}
        {editable || canReopen(job) ? null : (
          <Button
            variant="link"
            label={t('jobs.postAgain')}
            onPress={() => goTo('JobForm', { copyOf: id })}
          />
        )}
        <MoveButton {...move('close')} ask={question('jobs.close')} />
        <MoveButton
          {...move('delete')}
          variant="dangerLink"
          ask={question('jobs.delete', {}, { danger: true })}
          onDone={() => goTo('MyJobs')}
        />
      </View>
      <Sheet open={reading} onClose={() => setReading(false)} title={titleOf(job)}>
        <JobFacts job={job} />
        <JobDetails job={job} />
      </Sheet>
    </Card>
  );
}

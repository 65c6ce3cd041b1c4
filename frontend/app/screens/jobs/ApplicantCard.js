import { canMove } from '@cook/rules';
import { View } from 'react-native';
import { Button, IconButton, Tag, Text } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { ProCard } from '../search/ProCard';
import { TagRow } from './JobCard';
import { MoveButton, question } from './MoveButton';
import { Actions, ChatButton, ScheduleTag, Status } from './parts';
import { useHireApplicant } from './useHireApplicant';

function Decisions({ job, applicant }) {
  const { hire, busy } = useHireApplicant(job);
  const { status, pro } = applicant;
  const { name } = pro;
  const labels = (move) => ({
    label: t(`jobs.applicants.${move}`),
    name: `${t(`jobs.applicants.${move}`)}: ${name}`,
  });
  const application = { kind: 'application', item: applicant };

  return (
    <Actions>
      <MoveButton
        {...application}
        move="decline"
        variant="link"
        ask={question('jobs.decline', { name }, { danger: true })}
        {...labels('decline')}
      />
      <MoveButton {...application} move="shortlist" variant="secondary" grow {...labels('shortlist')} />
      {canMove('application', 'shortlist', status, 'hirer') ? null : <ChatButton person={pro} grow />}
      {canMove('application', 'hire', status, 'hirer') ? (
        <Button size="small" grow busy={busy} onPress={() => hire(applicant)} {...labels('hire')} />
      ) : null}
      {status === 'hired' ? (
        <Button size="small" grow label={t('jobs.seeHire')} onPress={() => goTo('Hires')} />
      ) : null}
    </Actions>
  );
}

/** `tick` holds the props of the compare box, if it has one. */
export function ApplicantCard({ job, applicant, tick }) {
  const { pro, status, endReason, note, quotedRate, quotedUnit } = applicant;
  const isNew = status === 'applied';

  return (
    <ProCard
      pro={pro}
      category={job.category}
      guestCount={job.guestCount}
      quote={quotedRate ? { amount: quotedRate, unit: quotedUnit } : undefined}
      aside={<Status onBand status={status} label={isNew ? t('jobs.applicants.new') : undefined} />}
      onPress={() => goTo('ProDetail', { id: pro.id })}
      {...tick}
    >
      {endReason ? (
        <Text tone="muted">{t(`jobs.applicants.ended.${endReason}`)}</Text>
      ) : (
        <>
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-2">
              <TagRow>
                <ScheduleTag reader="hirer" share={applicant.overlapShare} />
                {quotedRate ? <Tag icon="tag" label={t('jobs.applicants.quoted')} /> : null}
              </TagRow>
              {note ? <Text>{note}</Text> : null}
            </View>
            {isNew ? (
              <IconButton
                variant="tinted"
                icon="comment"
                label={t('jobs.chatWith', { name: pro.name })}
                onPress={() => goTo('Conversation', { userId: pro.id })}
              />
            ) : null}
          </View>
          <Decisions job={job} applicant={applicant} />
        </>
      )}
    </ProCard>
  );
}

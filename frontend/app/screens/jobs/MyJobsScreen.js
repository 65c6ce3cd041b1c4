import { statusesOf } from '@cook/rules';
import { View } from 'react-native';
import { useApiQuery } from '../../api';
import { useMyJobs } from '../../api/jobs';
import { Button, ChipGroup, EmptyState, PagedList, Screen, Tag } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { JobCard, TagRow } from './JobCard';
import { HiresButton } from './parts';

const STATUSES = statusesOf('job');

function OwnJob({ job }) {
  const { id, status, applicantCount, hireCount } = job;
  const waiting = status === 'open' && !applicantCount;
  return (
    <JobCard job={job} onPress={() => goTo('Applicants', { id })}>
      {waiting || applicantCount || hireCount ? (
        <TagRow>
          {applicantCount ? (
            <Tag bold tone="blue" icon="people" label={t('jobs.applicantCount', { count: applicantCount })} />
          ) : null}
          {hireCount ? <Tag bold icon="check" label={t('jobs.mine.hired', { count: hireCount })} /> : null}
          {waiting ? <Tag tone="grey" label={t('jobs.mine.waiting')} /> : null}
        </TagRow>
      ) : null}
    </JobCard>
  );
}

function NoJobs({ status }) {
  const hasPosted = useApiQuery('/jobs/mine').data?.items.length > 0;
  return (
    <EmptyState
      icon="briefcase"
      title={t(`jobs.mine.empty.${status === 'open' && !hasPosted ? 'first' : status}`)}
      message={t(`jobs.mine.emptyHint.${status}`)}
    />
  );
}

export function MyJobsScreen({ route, navigation }) {
  const status = STATUSES.find((known) => known === route.params?.status) ?? 'open';
  const jobs = useMyJobs(status);

  const tabs = (
    <View className="px-4 pb-1">
      <ChipGroup
        name={t('jobs.mine.show')}
        options={STATUSES.map((value) => ({ value, label: t(`jobs.status.${value}`) }))}
        value={status}
        onChange={(next) => navigation.setParams({ status: next })}
      />
    </View>
  );

  return (
    <Screen
      title={t('jobs.mine.title')}
      actions={<HiresButton />}
      header={tabs}
      footer={<Button icon="plus" label={t('jobs.post')} onPress={() => goTo('JobForm')} />}
      scroll={false}
    >
      <PagedList query={jobs} renderItem={(job) => <OwnJob job={job} />} empty={<NoJobs status={status} />} />
    </Screen>
  );
}

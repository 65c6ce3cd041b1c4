import { OPEN_APPLICATION } from '@cook/rules';
import { usePagedQuery } from '../../api';
import { useJob } from '../../api/jobs';
import { EmptyState, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { TickBar, useTicks } from '../search/ticks';
import { ApplicantCard } from './ApplicantCard';
import { LoadedScreen } from './LoadedScreen';
import { OwnJobCard } from './OwnJobCard';
import { SuggestedInvites } from './SuggestedInvites';

function Applicants({ job, query }) {
  const ticks = useTicks({ jobId: job.id });
  const applicants = query.data?.items ?? [];
  const isOpen = job.status === 'open';
  const inTheRunning = applicants.filter(({ status }) => OPEN_APPLICATION.includes(status));
  const comparable = inTheRunning.length > 1 ? inTheRunning : [];
  const tickFor = (applicant) => (comparable.includes(applicant) ? ticks.cardProps(applicant.proId) : null);

  // Only a whole list tells who has not applied.
  const suggestions = isOpen &&
    query.data &&
    !query.hasNextPage && { ListFooterComponent: <SuggestedInvites job={job} applicants={applicants} /> };

  return (
    <Screen
      title={t('jobs.applicants.title')}
      footer={comparable.length > 0 && ticks.ids.length > 0 && <TickBar ticks={ticks} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={<OwnJobCard job={job} />}
        renderItem={(applicant) => (
          <ApplicantCard key={applicant.id} job={job} applicant={applicant} tick={tickFor(applicant)} />
        )}
        empty={
          <EmptyState
            icon="people"
            title={t(isOpen ? 'jobs.applicants.noneYet' : 'jobs.applicants.none')}
            message={isOpen ? t('jobs.applicants.noneYetHint') : undefined}
          />
        }
        {...suggestions}
      />
    </Screen>
  );
}

export function ApplicantsScreen({ route }) {
  const { id } = route.params;
  const applicants = usePagedQuery(`/jobs/${id}/applications`);
  return (
    <LoadedScreen title={t('jobs.applicants.title')} query={useJob(id)}>
      {(job) => <Applicants job={job} query={applicants} />}
    </LoadedScreen>
  );
}

import { useApiQuery } from '../../api';
import { useMyJobs } from '../../api/jobs';
import { Button, EmptyState, Notice, PagedList, Screen, Text } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { changeFilters, jobFromSearch, readFilters, toParams } from '../search/filters';
import { InviteButton } from './InviteButton';
import { JobCard } from './JobCard';
import { LoadedScreen } from './LoadedScreen';
import { whyNotFit } from './misfitText';

function Invite({ pro, jobs, wanted, onDone }) {
  const { id: proId, name, categories } = pro;
  const category = categories.includes(wanted.category) ? wanted.category : categories[0];
  const search = changeFilters(wanted, { category });

  const footer = (
    <>
      <Button
        variant={jobs.data?.items.length ? 'secondary' : 'primary'}
        icon="plus"
        label={t('jobs.invite.postOne')}
        onPress={() => goTo('JobForm', { ...jobFromSearch(search), inviteId: proId })}
      />
      <Button
        variant="secondary"
        icon="paper-airplane"
        label={t('hires.offer.make')}
        onPress={() => goTo('Offer', toParams({ ...search, proId }))}
      />
    </>
  );

  function renderJob(job) {
    const why = whyNotFit(pro, job);
    return (
      <JobCard key={job.id} job={job}>
        {why ? <Notice text={why} /> : <InviteButton job={job} pro={pro} onDone={onDone} />}
      </JobCard>
    );
  }

  return (
    <Screen title={t('jobs.invite.title')} footer={footer} scroll={false}>
      <PagedList
        query={jobs}
        header={jobs.data?.items.length ? <Text>{t('jobs.invite.pick', { name })}</Text> : null}
        renderItem={renderJob}
        empty={
          <EmptyState
            icon="briefcase"
            title={t('jobs.invite.noJobs')}
            message={t('jobs.invite.noJobsHint', { name })}
          />
        }
      />
    </Screen>
  );
}

/** Its params are `proId`, and the filters of the search that found them. */
export function InviteScreen({ route, navigation }) {
  const { proId } = route.params;
  const jobs = useMyJobs();
  return (
    <LoadedScreen title={t('jobs.invite.title')} query={useApiQuery(`/pros/${proId}`)}>
      {(pro) => (
        <Invite
          pro={pro}
          jobs={jobs}
          wanted={readFilters(route.params)}
          onDone={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </LoadedScreen>
  );
}

import { View } from 'react-native';
import { useApiQuery } from '../../../api';
import { useMyJobs } from '../../../api/jobs';
import { Button, Card, EmptyState, JobRow, QueryState } from '../../../components';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { titleOf } from '../../jobs/title';
import { BandLink } from './BandLink';

const JOBS_SHOWN = 3;

function NoOpenJobs() {
  const hasPosted = useApiQuery('/jobs/mine').data?.items.length > 0;
  return <EmptyState compact title={hasPosted ? t('search.home.noOpenJobs') : t('search.home.noJobs')} />;
}

export function OpenJobs() {
  const query = useMyJobs();
  const title = t('search.home.jobs');
  const hasMore = query.data?.items.length > JOBS_SHOWN;

  return (
    <Card
      testID="open-jobs"
      icon="briefcase"
      title={title}
      aside={
        hasMore ? (
          <BandLink title={title} label={t('search.home.seeAll')} onPress={() => goTo('MyJobs')} />
        ) : null
      }
    >
      <QueryState compact query={query} empty={<NoOpenJobs />}>
        {({ items }) => (
          <View className="-mx-3.5 -mb-2 -mt-3">
            {items.slice(0, JOBS_SHOWN).map((job, index) => (
              <JobRow
                title={titleOf(job)}
                key={job.id}
                job={job}
                divider={index > 0}
                onPress={() => goTo('Applicants', { id: job.id })}
              />
            ))}
          </View>
        )}
      </QueryState>
      <Button size="small" icon="plus" label={t('search.home.post')} onPress={() => goTo('JobForm')} />
    </Card>
  );
}

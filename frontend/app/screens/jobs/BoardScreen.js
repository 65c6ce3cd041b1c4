import { useState } from 'react';
import { useApiQuery, useMe, usePagedQuery } from '../../api';
import { useWaitingOffers } from '../../api/jobs';
import { Card, EmptyState, PagedList, Row, Screen, Tag, Text } from '../../components';
import { t, term } from '../../locales';
import { formatDistance, formatPlace, joinFacts, placeName } from '../../locales/format';
import { formatWhen } from '../../locales/jobText';
import { goTo } from '../../navigation/goTo';
import { NotificationBell } from '../notifications/NotificationBell';
import { BoardFilters, WIDEST_KM } from './BoardFilters';
import { JobCard, TagRow } from './JobCard';
import { OffersNotice } from './OffersNotice';
import { nameOf, ScheduleTag, Status } from './parts';
import { titleOf } from './title';

const openJob = ({ id }) => goTo('JobDetail', { id });

function BoardJob({ job }) {
  const { application, menuType, hirer } = job;
  return (
    <JobCard
      job={job}
      where={joinFacts(hirer.businessName, placeName(job.locality))}
      aside={
        <Text variant="small" tone="text">
          {formatDistance(job.distanceKm)}
        </Text>
      }
      onPress={() => openJob(job)}
    >
      {application || menuType || job.overlapShare > 0 ? (
        <TagRow>
          {application ? <Status status={application.status} /> : null}
          {job.overlapShare > 0 ? <ScheduleTag reader="pro" share={job.overlapShare} /> : null}
          {menuType ? <Tag label={term('menu', menuType)} /> : null}
        </TagRow>
      ) : null}
    </JobCard>
  );
}

function Invitations({ jobs }) {
  return (
    <Card flush icon="mail" title={t('jobs.board.invited')}>
      {jobs.map((job, index) => (
        <Row
          key={job.id}
          divider={index > 0}
          title={titleOf(job)}
          subtitle={joinFacts(nameOf(job.hirer), formatWhen(job), formatDistance(job.distanceKm))}
          onPress={() => openJob(job)}
        />
      ))}
    </Card>
  );
}

/** The next thing to try when nothing is found: drop the filters, then look farther. */
function wayOut({ category, date, radiusKm }, ownRadiusKm) {
  if (category || date) return { label: t('jobs.board.clear'), filters: { radiusKm } };
  const wider = [10, 25, WIDEST_KM].find((distance) => distance > (radiusKm ?? ownRadiusKm));
  return wider && { label: t('jobs.board.widen', { distance: wider }), filters: { radiusKm: wider } };
}

export function BoardScreen() {
  const [filters, setFilters] = useState({});
  const { location } = useMe();
  const profile = useApiQuery('/me/profile').data;
  const jobs = usePagedQuery('/jobs/board', filters);
  const invited = useApiQuery('/jobs/invited').data?.items ?? [];
  const offers = useWaitingOffers();
  const way = wayOut(filters, profile?.radiusKm);

  const waiting = (offers.length > 0 || invited.length > 0) && (
    <>
      {offers.length > 0 ? <OffersNotice count={offers.length} /> : null}
      {invited.length > 0 ? <Invitations jobs={invited} /> : null}
    </>
  );

  return (
    <Screen
      title={t('jobs.board.title')}
      subtitle={formatPlace(location)}
      actions={<NotificationBell />}
      header={profile && <BoardFilters profile={profile} filters={filters} onChange={setFilters} />}
      scroll={false}
    >
      <PagedList
        query={jobs}
        header={waiting}
        renderItem={(job) => <BoardJob job={job} />}
        empty={
          <EmptyState
            icon="search"
            title={t('jobs.board.empty')}
            message={t('jobs.board.emptyHint')}
            action={way && { label: way.label, onPress: () => setFilters(way.filters) }}
          />
        }
      />
    </Screen>
  );
}

import { jobWindows, searchWindows } from '@cook/rules';
import { useEffect } from 'react';
import { useApiQuery, useMe, usePagedQuery } from '../../../api';
import { formatWhen } from '../../../locales/jobText';
import { filterText, originOf, readFilters } from '../filters';

const TIME_FILTERS = ['date', 'weekdays', 'from', 'meals'];

/** The applications of the compared professionals, by their ids. They may be on any page of the list. */
function useApplications(jobId, ids) {
  const list = usePagedQuery(`/jobs/${jobId}/applications`, undefined, { enabled: Boolean(jobId) });
  const found = (list.data?.items ?? []).filter(({ proId }) => ids.includes(proId));

  const { fetchNextPage } = list;
  const needsMore =
    found.length < ids.length && list.hasNextPage && list.fetchStatus === 'idle' && !list.error;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, list.data, fetchNextPage]);

  return Object.fromEntries(found.map((application) => [application.proId, application]));
}

function jobNeed(job, applications) {
  const quotes = Object.values(applications)
    .filter(({ quotedRate }) => quotedRate)
    .map(({ proId, quotedRate, quotedUnit }) => [proId, { amount: quotedRate, unit: quotedUnit }]);
  const { category, guestCount } = job;
  return {
    job,
    applications,
    origin: originOf(job),
    category,
    guestCount,
    quotes: Object.fromEntries(quotes),
    windows: jobWindows(job),
    when: formatWhen(job),
  };
}

function searchNeed(filters, preferences) {
  const preferred = readFilters({
    weekdays: preferences?.weekdays,
    from: preferences?.startTime,
    to: preferences?.endTime,
  });
  const times = TIME_FILTERS.some((name) => name in filters) ? filters : preferred;
  const when = TIME_FILTERS.filter((name) => name in times).map((name) => filterText(name, times));
  return {
    category: filters.category,
    guestCount: filters.guestCount,
    filters,
    origin: originOf(filters),
    windows: searchWindows(times),
    when: when.join(', '),
  };
}

/** What the hirer is choosing for: the job in `params`, else the search there, else their preferences. */
export function useNeed(params, ids) {
  const { preferences } = useMe();
  const { jobId } = params;
  const jobQuery = useApiQuery(`/jobs/${jobId}`, undefined, { enabled: Boolean(jobId) });
  const applications = useApplications(jobId, ids);

  if (!jobId) return { need: searchNeed(readFilters(params), preferences) };
  return { jobQuery, need: jobQuery.data && jobNeed(jobQuery.data, applications) };
}

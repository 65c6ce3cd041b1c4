import { useApiQuery, usePagedQuery } from './queries';

/** The hirer's jobs of one status, newest first. */
export const useMyJobs = (status = 'open') => usePagedQuery('/jobs/mine', { status });

export const useJob = (id) => useApiQuery(`/jobs/${id}`);

/** The offers, made or received, that still wait for an answer. */
export const useWaitingOffers = () => useApiQuery('/offers', { status: 'open' }).data?.items ?? [];

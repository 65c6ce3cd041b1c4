import { usePagedQuery } from './queries';

/** The hirer's jobs of one status, newest first. */
export const useMyJobs = (status = 'open') => usePagedQuery('/jobs/mine', { status });

import { useWaitingOffers } from '../../api/jobs';
import { ApplicantsScreen } from './ApplicantsScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { BoardScreen } from './BoardScreen';
import { JobFormScreen } from './form/JobFormScreen';
import { InviteScreen } from './InviteScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { MyJobsScreen } from './MyJobsScreen';

const useOfferCount = () => useWaitingOffers().length;

/** Opening another job stacks a new screen, so that what was typed for one never reaches the next. */
const byId = ({ params }) => params?.id;

export default [
  {
    name: 'MyJobs',
    component: MyJobsScreen,
    path: 'jobs',
    audience: ['hirer'],
    tab: { icon: 'briefcase', label: 'jobs.mine.title', order: 30 },
  },
  { name: 'JobForm', component: JobFormScreen, path: 'post', audience: ['hirer'], getId: byId },
  {
    name: 'Applicants',
    component: ApplicantsScreen,
    path: 'jobs/:id/applicants',
    audience: ['hirer'],
    getId: byId,
  },
  { name: 'Invite', component: InviteScreen, path: 'invite/:proId', audience: ['hirer'] },

  {
    name: 'Board',
    component: BoardScreen,
    path: 'board',
    audience: ['pro'],
    tab: { icon: 'briefcase', label: 'jobs.board.tab', order: 10 },
  },
  {
    name: 'Applications',
    component: ApplicationsScreen,
    path: 'applications',
    audience: ['pro'],
    tab: { icon: 'paper-airplane', label: 'jobs.applications.title', order: 20, useBadge: useOfferCount },
  },
  { name: 'JobDetail', component: JobDetailScreen, path: 'jobs/:id', audience: ['pro'], getId: byId },
];

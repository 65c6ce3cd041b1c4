// What each type of notification says, and the screen that it opens.
import { markNotificationsRead } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';
import { ME_KEY } from '../../api/session';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { nameOf } from '../chat/wording';
import { titleOf } from '../jobs/title';

const screen = (name) => () => [name];
/** The subject may have gone since. `otherwise` is the list that it was on. */
const screenOf = (name, idField, otherwise) => (payload) =>
  payload[idField] ? [name, { id: payload[idField] }] : [otherwise];

const applicants = screenOf('Applicants', 'jobId', 'MyJobs');
const jobDetail = screenOf('JobDetail', 'jobId', 'Board');
const thread = screenOf('Conversation', 'conversationId', 'Chats');
const hires = screen('Hires');
const offers = () => ['Hires', { list: 'offers' }];

export const SUBJECTS = {
  'application.new': { icon: 'person-add', opens: applicants },
  'application.shortlisted': { icon: 'bookmark', opens: screen('Applications') },
  'application.hired': { icon: 'check-circle', opens: hires },
  'application.declined': { icon: 'x-circle', opens: screen('Applications') },
  'application.withdrawn': { icon: 'undo', opens: applicants },
  'invitation.new': { icon: 'mail', opens: jobDetail },
  'job.nearby': { icon: 'location', opens: jobDetail },
  'job.idle': { icon: 'clock', opens: applicants },
  'job.expired': { icon: 'clock', opens: applicants },
  'job.removed': { icon: 'alert', opens: screen('MyJobs') },
  'offer.new': { icon: 'briefcase', opens: hires },
  'offer.accepted': { icon: 'check-circle', opens: hires },
  'offer.declined': { icon: 'x-circle', opens: offers },
  'offer.withdrawn': { icon: 'undo', opens: offers },
  'hire.completed': { icon: 'check-circle', opens: hires },
  'hire.cancelled': { icon: 'x-circle', opens: hires },
  'review.new': { icon: 'star', opens: hires },
  'review.removed': { icon: 'alert', opens: hires },
  'profile.cleared': { icon: 'alert', opens: screen('Support') },
  'message.new': { icon: 'comment', opens: thread },
  'call.missed': { icon: 'device-mobile', opens: thread },
  'verification.verified': { icon: 'verified', opens: screen('IdUpload') },
  'verification.rejected': { icon: 'unverified', opens: screen('IdUpload') },
  'support.reply': { icon: 'question', opens: screenOf('Ticket', 'ticketId', 'Support') },
  'account.suspended': { icon: 'blocked', opens: screen('Support') },
  'account.reinstated': { icon: 'check-circle', opens: screen('Support') },
  'person.left': { icon: 'person', opens: screen('Chats') },
};

const OPEN_WHEN_SUSPENDED = ['Chats', 'Conversation', 'Support', 'Ticket'];

export function describeNotification({ type, actor, job, payload }) {
  // A server that is newer than the app may have more types.
  if (!SUBJECTS[type]) return { icon: 'bell', text: t('notifications.other') };
  // An application that ended with its job was not turned down by anyone.
  const endedWithJob = type === 'application.declined' && payload.reason !== 'by_hirer';
  const wording = endedWithJob ? 'application.ended' : type;
  const text = t(`notifications.says.${wording}`, {
    name: actor ? (actor.businessName ?? nameOf(actor)) : t('common.formerUser'),
    job: job ? `“${titleOf(job)}”` : t('notifications.aJob'),
  });
  return { icon: SUBJECTS[type].icon, text };
}

export function openNotification({ id, type, payload, readAt }) {
  // Offline, it still opens, and stays unread.
  if (!readAt) markNotificationsRead([id]).catch(() => {});
  const [name, params] = SUBJECTS[type]?.opens(payload) ?? ['Notifications'];
  const suspended = queryClient.getQueryData(ME_KEY)?.status === 'suspended';
  if (suspended && !OPEN_WHEN_SUSPENDED.includes(name)) goTo('Suspended');
  else goTo(name, params);
}

import account from './account';
import auth from './auth';
import chat from './chat';
import common from './common';
import hires from './hires';
import jobs from './jobs';
import legal from './legal';
import moderation from './moderation';
import notifications from './notifications';
import place from './place';
import profile from './profile';
import search from './search';
import support from './support';
import terms from './terms';
import trust from './trust';

export default {
  account,
  auth,
  chat,
  common,
  hires,
  jobs,
  legal,
  moderation,
  notifications,
  place,
  profile,
  search,
  support,
  terms,
  trust,
};

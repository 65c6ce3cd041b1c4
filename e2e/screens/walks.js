// The walks that between them pass every screen. `begin` gives the `person` who walks, and what the stops need.
//
// A stop is a screen and a text that `shows` once it has loaded. It is opened by its address, with `params`,
// unless `reach` gets there from the stop before. Each of `taps` is a button that changes what is on show.
import { connect } from '../../backend/resources/socket/test-socket.js';
import { tap, textbox } from '../support/controls.js';
import { newPhone } from '../support/index.js';
import { busyPair, queuedCook } from './people.js';

const stop = (screen, shows, more) => ({ screen, shows, ...more });
const idOf = (thing, name = 'id') => ({ params: (scene) => ({ [name]: scene[thing].id }) });
const given = (params) => ({ params: () => params });
const byTapping = (...names) => ({ reach: (page) => tap(page, ...names) });

const asOneOfPair = (role) => async (make) => {
  const pair = await busyPair(make);
  return { ...pair, person: pair[role] };
};

async function askForCode(page) {
  await textbox(page, 'Mobile number').fill(newPhone());
  await tap(page, 'Send code');
}

export const WALKS = {
  'a visitor': {
    begin: () => ({ person: null }),
    stops: [
      stop('Terms', 'Terms'),
      stop('Privacy', 'Privacy'),
      stop('DeleteByCode', 'What happens'),
      stop('Welcome', 'Send code'),
      stop('Code', '6-digit code', { reach: askForCode }),
    ],
  },

  'someone choosing a role, who leaves': {
    begin: async (make) => ({ person: await make.signIn() }),
    stops: [
      stop('RoleSelect', 'About you'),
      stop('PickPlace', 'Use my location', byTapping(/^Location/)),
      stop('DeleteAccount', 'Right away'),
      stop('Receipt', 'Your account is now hidden', byTapping('Delete my account', 'Yes, delete it')),
    ],
  },

  'a cook with no profile yet': {
    async begin(make) {
      const person = await make.signIn();
      await person.put('/me', { role: 'pro', name: 'Sunita', location: make.at(), acceptedTerms: true });
      return { person };
    },
    stops: [stop('SetUpProfile', 'What work do you do?')],
  },

  'a hirer at home': {
    begin: asOneOfPair('hirer'),
    stops: [
      stop('ProDetail', 'Always on time.', { ...idOf('pro'), taps: ['Photo 1 of 1'] }),
      stop('Home', 'Recently viewed', {
        taps: ['Your preferences', 'Close', 'Not sure which one you need?'],
      }),
      stop('Favourites', '₹7,000 a month'),
      stop('LocationPicker', 'Confirm location'),
      stop('Report', 'Fraud', { params: ({ pro }) => ({ kind: 'user', id: pro.id, userId: pro.id }) }),
    ],
  },

  'a hirer who searches': {
    begin: asOneOfPair('hirer'),
    stops: [
      stop('Search', 'Babu', { taps: [/^Filters/, 'Close', /^Sort/, 'Close', 'Map', 'Babu'] }),
      stop('Search', 'Switch to Party Cook', given({ category: 'catering', guestCount: 20, ask: true })),
      stop('Search', 'Remove Thai', given({ cuisine: 'thai' })),
      stop('Compare', 'Experience', { params: ({ pro, rival }) => ({ ids: `${pro.id},${rival.id}` }) }),
      stop('ProDetail', 'no longer available', idOf('hirer')),
    ],
  },

  'a hirer who hires': {
    begin: asOneOfPair('hirer'),
    stops: [
      stop('MyJobs', 'Puja lunch'),
      stop('JobForm', 'Meals'),
      stop('JobForm', 'Switch to Catering', given({ category: 'party_cook', guestCount: 60 })),
      stop('Applicants', 'Chitra', idOf('job')),
      stop('Invite', 'does not take Chef', idOf('pro', 'proId')),
      stop('Offer', 'Send offer', idOf('pro', 'proId')),
      stop('Review', 'Post review', idOf('done')),
      stop('Hires', 'Write a review', { taps: ['Cancel hire'] }),
    ],
  },

  'a hirer who talks': {
    async begin(make, server) {
      const [person, pro] = [await make.hirer(), await make.pro()];
      const thread = await person.post('/conversations', { userId: pro.id });
      const socket = await connect(server.url, pro.token);
      await socket.say(thread.id, 'Call me');
      return { person, thread, end: () => socket.close() };
    },
    stops: [
      stop('Chats', 'Call me'),
      stop('Conversation', 'Call me', { ...idOf('thread'), taps: ['More', 'Close'] }),
      stop('Call', 'Sunita Devi', byTapping('Call')),
    ],
  },

  'a hirer in their settings': {
    async begin(make) {
      const [person, pro] = [await make.hirer(), await make.pro()];
      await person.post('/blocks', { userId: pro.id });
      return { person };
    },
    stops: [
      stop('Account', 'Delete account'),
      stop('EditAccount', 'Your name'),
      stop('ChangeContact', 'Send code'),
      stop('Blocked', 'Sunita Devi'),
    ],
  },

  'a cook who looks for work': {
    begin: asOneOfPair('pro'),
    stops: [
      stop('Board', 'You are invited', { taps: ['Any date'] }),
      stop('JobDetail', 'Your application', idOf('party')),
      stop('Applications', 'Withdraw'),
      stop('Hires', 'Accept'),
      stop('Notifications', 'Asha Rao'),
    ],
  },

  'a cook in their profile': {
    async begin(make) {
      const person = await make.pro();
      return { person, ticket: await person.post('/support/tickets', { text: 'How do I add a photo?' }) };
    },
    stops: [
      stop('Profile', 'Get more work'),
      stop('ProfileEditor', 'Add food photos', { taps: ['Preview'] }),
      stop('IdUpload', 'Kind of ID'),
      stop('Settings', 'Delete account'),
      stop('Support', 'How do I add a photo?'),
      stop('Ticket', 'Automatic reply', idOf('ticket')),
    ],
  },

  'a moderator': {
    begin: async (make) => ({ ...(await queuedCook(make)), person: await make.moderator() }),
    stops: [
      stop('IdQueue', 'Approve'),
      stop('Reports', 'Dismiss'),
      stop('Tickets', 'Zoya Khan'),
      stop('People', 'People'),
      stop('ModerationLog', /log/i),
    ],
  },

  'a suspended cook': {
    async begin(make) {
      const person = await make.pro({ name: 'Yusuf Ali' });
      await (
        await make.moderator()
      ).post(`/moderation/users/${person.id}/suspend`, { reason: 'Asked for an advance' });
      return { person };
    },
    stops: [stop('Suspended', 'Asked for an advance')],
  },

  'someone whose account is being deleted': {
    async begin(make) {
      const leaver = await make.hirer();
      await leaver.post('/me/deletion');
      return { person: await make.signIn(leaver.contact) };
    },
    stops: [stop('Restore', 'Erase now')],
  },
};

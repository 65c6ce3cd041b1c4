// Sample jobs, applications, offers and hires for screen tests.
import { dateAfter, istDate } from '@cook/rules';
import { HIRER, PLACE, PRO, PROFILE } from './people';

export const NEXT_WEEK = dateAfter(istDate(Date.now()), 7);

const idOf = (number) => `00000000-0000-4000-8000-000000000${number}`;
const asPerson = ({ id, name }) => ({ id, name, businessName: null, avatarUrl: null, former: false });
const createdAt = '2027-01-02T06:00:00.000Z';

export const FORMER = { id: null, name: 'Former user', businessName: null, avatarUrl: null, former: true };

export const JOB = {
  id: idOf(101),
  hirerId: HIRER.id,
  hirer: asPerson(HIRER),
  status: 'open',
  category: 'house_cook',
  title: 'Breakfast and lunch for four',
  description: null,
  lat: PLACE.lat,
  lng: PLACE.lng,
  locality: PLACE.locality,
  startDate: NEXT_WEEK,
  recurring: true,
  weekdays: [1, 2, 3, 4, 5, 6],
  startTime: '07:00',
  endTime: '09:00',
  guestCount: null,
  menuType: 'veg',
  cuisines: ['tamil'],
  budget: 7000,
  budgetUnit: 'month',
  venueType: null,
  level: null,
  workType: 'part_time',
  meals: ['breakfast', 'lunch'],
  householdSize: 4,
  occasion: null,
  serviceStyle: null,
  createdAt,
  applicantCount: 1,
  hireCount: 0,
  distanceKm: 0.6,
  overlapShare: 1,
  misfit: null,
  invited: false,
  application: null,
};

export const PARTY_JOB = {
  ...JOB,
  category: 'party_cook',
  title: 'Birthday dinner',
  recurring: false,
  weekdays: [],
  guestCount: 40,
  budget: 4000,
  budgetUnit: 'day',
  workType: null,
  meals: [],
  householdSize: null,
  occasion: 'birthday',
};

export const APPLICATION = {
  id: idOf(102),
  jobId: JOB.id,
  proId: PRO.id,
  note: 'I cook in the next lane.',
  quotedRate: 7500,
  quotedUnit: 'month',
  status: 'applied',
  endReason: null,
  createdAt,
};

export const APPLICANT = {
  ...APPLICATION,
  overlapShare: 1,
  pro: { ...PROFILE, ...PLACE, id: PRO.id, name: PRO.name, avatarUrl: null, distanceKm: 0.6 },
};

const terms = {
  hirerId: HIRER.id,
  proId: PRO.id,
  hirer: asPerson(HIRER),
  pro: asPerson(PRO),
  category: 'house_cook',
  startDate: NEXT_WEEK,
  weekdays: [],
  startTime: null,
  endTime: null,
  guestCount: null,
  rate: 7500,
  rateUnit: 'month',
  menuType: null,
  note: null,
  location: null,
  createdAt,
};

export const OFFER = { ...terms, id: idOf(103), status: 'open' };

export const HIRE = {
  ...terms,
  id: idOf(104),
  jobId: JOB.id,
  job: JOB,
  status: 'active',
  completedAt: null,
  endedBy: null,
  endReason: null,
  review: null,
  canReview: false,
};

// The kinds of professional in the sample. Each is a function of `dice`, so that no two come out alike.

const MON_TO_SAT = [1, 2, 3, 4, 5, 6];
const ALL_WEEK = [0, ...MON_TO_SAT];
const WEEKEND = [5, 6, 0];

const slots = (weekdays, ...hours) =>
  weekdays.flatMap((weekday) => hours.map(([startTime, endTime]) => ({ weekday, startTime, endTime })));

const MORNING = ['06:00', '10:00'];
const MIDDAY = ['10:00', '14:00'];
const EVENING = ['17:00', '21:00'];
const ALL_DAY = ['07:00', '22:00'];

const daily = (dice) => ({
  categories: ['house_cook'],
  bio: dice.pick([
    'Daily home cooking, light on oil. I leave the kitchen clean.',
    'Breakfast and lunch boxes ready before you leave. Happy to follow your family recipes.',
    'Simple meals for families and elders, with less salt or sugar if you need it.',
  ]),
  rateMonthly: dice.between(3000, 8000, 500),
  workTypes: ['part_time'],
  radiusKm: dice.between(6, 8),
  availability: slots(
    MON_TO_SAT,
    ...dice.pick([[MORNING], [MORNING, EVENING], [MORNING, MIDDAY], [EVENING]]),
  ),
});

const party = (dice) => ({
  categories: ['party_cook'],
  bio: dice.pick([
    'Birthdays, pujas and get-togethers, cooked in your kitchen. I send the shopping list two days before.',
    'Starters, mains and one sweet for house parties. I bring a helper and large vessels.',
  ]),
  rateDaily: dice.between(1500, 8000, 500),
  maxGuests: dice.pick([30, 40, 50]),
  radiusKm: 15,
  availability: [...slots(WEEKEND, ALL_DAY), ...slots([1, 2, 3, 4], EVENING)],
});

const caterer = (dice) => ({
  categories: ['catering'],
  bio: 'Family-run catering for functions and offices, with vessels and serving staff. Tasting on request.',
  ratePerPlate: dice.between(350, 700, 10),
  maxGuests: dice.pick([150, 250, 400]),
  menuTypes: ['veg', 'non_veg', 'jain'],
  serviceStyles: ['buffet', 'boxed'],
  radiusKm: 25,
  availability: slots(ALL_WEEK, ALL_DAY),
});

export const KINDS_OF_COOK = {
  daily,
  party,
  caterer,
  fullTime: (dice) => ({
    ...daily(dice),
    bio: 'Looking for one full-time home. I cook all three meals and manage the groceries.',
    rateMonthly: dice.between(9000, 12_000, 500),
    workTypes: ['part_time', 'full_time'],
    availability: slots(MON_TO_SAT, ALL_DAY),
  }),
  dailyAndParty: (dice) => ({
    ...daily(dice),
    ...party(dice),
    categories: ['house_cook', 'party_cook'],
    bio: 'Home meals on weekday mornings, and small parties at the weekend.',
    rateDaily: dice.between(1500, 3500, 500),
    availability: [...slots([1, 2, 3, 4], MORNING), ...slots(WEEKEND, ALL_DAY)],
  }),
  bigCaterer: (dice) => ({
    ...caterer(dice),
    bio: 'Weddings and receptions, with live counters and a separate vegetarian kitchen.',
    ratePerPlate: dice.between(800, 2500, 50),
    maxGuests: dice.pick([800, 1200, 2000]),
    serviceStyles: ['buffet', 'seated'],
    radiusKm: 50,
  }),
  cafe: (dice) => ({
    categories: ['chef'],
    bio: 'All-day breakfasts, pasta and fresh bakes. Used to running a small kitchen at rush hour.',
    cuisines: ['continental', dice.pick(['italian', 'mexican']), 'bakery'],
    rateMonthly: dice.between(15_000, 32_000, 1000),
    venueTypes: ['cafe', 'restaurant', 'cloud_kitchen'],
    level: dice.pick(['commis', 'chef_de_partie']),
    experienceYears: dice.between(2, 7),
    radiusKm: 15,
    availability: slots(ALL_WEEK.slice(0, 6), ['08:00', '18:00']),
  }),
  hotel: (dice) => ({
    categories: ['chef'],
    bio: 'Hotel-trained. I have led a kitchen of twelve, and do menu planning and food costing.',
    cuisines: ['north_indian', 'tandoor', dice.pick(['chinese', 'continental', 'thai'])],
    rateMonthly: dice.between(38_000, 70_000, 1000),
    venueTypes: ['restaurant', 'hotel', 'resort', 'cafe'],
    level: dice.pick(['sous_chef', 'head_chef', 'executive_chef']),
    experienceYears: dice.between(10, 24),
    radiusKm: 25,
    availability: slots(MON_TO_SAT, ['11:00', '23:00']),
  }),
};

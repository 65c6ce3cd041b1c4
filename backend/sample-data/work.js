// What the sample's hirers ask for in each category, and what is said about it.

const MON_TO_SAT = [1, 2, 3, 4, 5, 6];

export const JOBS = {
  house_cook: {
    title: 'Breakfast and lunch for four',
    description: 'Two adults and two children. Simple vegetarian food, with lunch boxes packed by 8:30.',
    recurring: true,
    weekdays: MON_TO_SAT,
    startTime: '07:00',
    endTime: '09:00',
    menuType: 'veg',
    budget: 7000,
    workType: 'part_time',
    meals: ['breakfast', 'lunch'],
    householdSize: 4,
  },
  party_cook: {
    title: 'Birthday dinner at home',
    description: 'Two starters, three mains and a sweet. We will buy the groceries.',
    startTime: '17:00',
    endTime: '21:00',
    guestCount: 25,
    menuType: 'veg',
    budget: 4000,
    occasion: 'birthday',
  },
  catering: {
    title: 'Engagement lunch for 120',
    description:
      'A buffet in our community hall, with serving staff. About a third of the guests are vegetarian.',
    startTime: '11:00',
    endTime: '15:00',
    guestCount: 120,
    menuType: 'mixed',
    budget: 650,
    occasion: 'wedding',
    serviceStyle: 'buffet',
  },
  chef: {
    title: 'Chef for the day shift',
    description: 'Forty covers and an open kitchen. Staff meals and one day off a week.',
    recurring: true,
    weekdays: MON_TO_SAT,
    startTime: '09:00',
    endTime: '18:00',
    budget: 32_000,
    venueType: 'cafe',
  },
};

/** Left without applicants, so that every sample cook has something to apply to. */
export const FRESH_JOBS = [
  {
    category: 'house_cook',
    title: 'Weekday dinner for a couple',
    description: 'Rotis, one sabzi and dal, ready by eight.',
    recurring: true,
    weekdays: [1, 2, 3, 4, 5],
    startTime: '18:30',
    endTime: '20:00',
    menuType: 'veg',
    budget: 4500,
    workType: 'part_time',
    meals: ['dinner'],
    householdSize: 2,
  },
  {
    category: 'party_cook',
    title: 'Lunch after a housewarming puja',
    startTime: '09:00',
    endTime: '14:00',
    guestCount: 30,
    menuType: 'veg',
    budget: 5000,
    occasion: 'puja',
  },
  {
    category: 'catering',
    title: 'Boxed lunches for an office day out',
    startTime: '11:00',
    endTime: '13:00',
    guestCount: 80,
    menuType: 'veg',
    budget: 400,
    occasion: 'office',
    serviceStyle: 'boxed',
  },
  {
    category: 'chef',
    title: 'Weekend brunch chef',
    recurring: true,
    weekdays: [6, 0],
    startTime: '08:00',
    endTime: '16:00',
    budget: 2000,
    budgetUnit: 'day',
    venueType: 'cafe',
  },
];

export const NOTES = [
  'I work close by and can start this week.',
  'Happy to cook a trial meal first.',
  'सोमवार से काम शुरू हो सकता है।',
  'The timing suits me. I can share references.',
];

/** Pairs of stars and text, by what the hirer needed. */
export const REVIEWS = {
  daily: [
    [5, 'Always on time, and keeps the kitchen clean.'],
    [5, 'The children finish their lunch boxes now.'],
    [5, 'खाना बिलकुल घर जैसा। समय की पूरी पाबंदी।'],
    [4, 'Tasty food. Took a week to get our spice level right.'],
    [4, null],
    [3, 'Good cooking, but often ten minutes late.'],
  ],
  event: [
    [5, 'Guests are still asking who made the food.'],
    [5, 'Everything was hot and on time, and nothing ran short.'],
    [5, null],
    [4, 'Lovely starters. The sweet was a little heavy.'],
    [3, 'Good food, though serving began late.'],
  ],
  business: [
    [5, 'Calm in the rush, and cut our wastage.'],
    [5, 'Rebuilt our menu and trained two juniors.'],
    [4, 'Reliable and tidy. Would hire again.'],
  ],
};

/** Each chat starts with the hirer, and the two take turns. */
export const CHATS = [
  [
    'Hello, I saw your application. Can you make dosa and chapati on the same morning?',
    'Yes, both. I can reach by 6:45.',
    'Could you come for a trial on Saturday?',
    'Saturday is fine. Please send the address.',
  ],
  ['नमस्ते, क्या आप बिना प्याज़-लहसुन का खाना बना सकते हैं?', 'जी हाँ, बिलकुल।'],
];

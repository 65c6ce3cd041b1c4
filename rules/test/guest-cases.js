// What each guest count should come to, written out apart from the rules. The tests of the rules, the API
// and the database constraints all read it. `saved` is undefined where the input is refused.

const COUNTS = [-1, 0, 1, 50, 51, 60, 2000, 2001, 5.5, null];
const ALLOWED = { party_cook: [1, 50], catering: [51, 60, 2000] };
const ALL = ['chef', 'house_cook', 'party_cook', 'catering'];

const savedAs = (event, count) => (event ? ALLOWED[event].find((allowed) => allowed === count) : null);

export const GUEST_CASES = ALL.flatMap((category) =>
  COUNTS.map((guestCount) => {
    const saved = savedAs(category in ALLOWED && category, guestCount);
    const suits = Object.keys(ALLOWED).find((event) => ALLOWED[event].includes(guestCount));
    return { category, guestCount, saved, suggested: saved === undefined ? suits : undefined };
  }),
);

const SETS = Array.from({ length: 15 }, (_, index) => ALL.filter((_, bit) => (index + 1) & (1 << bit)));

export const MAX_GUESTS_CASES = SETS.flatMap((categories) => {
  const event = ['catering', 'party_cook'].find((category) => categories.includes(category));
  return COUNTS.map((maxGuests) => ({ categories, maxGuests, saved: savedAs(event, maxGuests) }));
});

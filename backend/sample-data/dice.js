/** Seeded chance (the Park–Miller generator), so that every demo holds the same people. */
export function createDice(seed) {
  let state = seed;

  function roll() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }

  const between = (min, max, step = 1) => min + step * Math.floor(roll() * ((max - min) / step + 1));

  /** `count` different items, in any order. */
  function some(items, count) {
    const left = [...items];
    return items.slice(0, count).map(() => left.splice(between(0, left.length - 1), 1)[0]);
  }

  return { between, some, pick: (items) => some(items, 1)[0], chance: (share) => roll() < share };
}

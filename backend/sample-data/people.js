import { findLocalities } from '../services/localities/index.js';
import { KINDS_OF_COOK } from './cooks.js';

/** Ends every bio, job description and review, so that none is taken for real. */
export const marked = (text) => [text, '(Sample)'].filter(Boolean).join(' ');

/** Hirers take the first ten numbers of their city's hundred, and professionals the rest. */
export const samplePhone = (cityAt, personAt) => `+919000000${cityAt}${String(personAt).padStart(2, '0')}`;
export const FIRST_COOK_AT = 10;

const MENUS = [['veg'], ['veg', 'non_veg'], ['veg', 'non_veg'], ['veg', 'jain']];

function profileOf(kind, city, dice) {
  const own = KINDS_OF_COOK[kind](dice);
  return {
    cuisines: [...new Set([city.cuisines[0], ...dice.some(city.cuisines, 2)])],
    languages: [city.language, 'hindi', ...(dice.chance(0.4) ? ['english'] : [])],
    menuTypes: dice.pick(MENUS),
    experienceYears: dice.between(2, 20),
    ...own,
    bio: marked(own.bio),
  };
}

/** Signs up a city's hirers, its one business and its professionals. */
export async function signUpCity({ stage, dice }, city, cityAt) {
  const localities = [];
  for (const name of city.localities) localities.push((await findLocalities(`${name}, ${city.name}`))[0]);

  async function signUp(personAt, localityAt, account) {
    const { lat, lng, ...names } = localities[localityAt % localities.length];
    const scatter = () => dice.between(-50, 50) / 10_000;
    const location = { ...names, lat: lat + scatter(), lng: lng + scatter() };
    const person = await stage.newPerson(samplePhone(cityAt, personAt));
    await person.call('PUT /me', { ...account, location, acceptedTerms: true });
    return { ...person, location };
  }

  const households = [];
  for (const [at, name] of city.hirers.entries()) {
    const businessName = at === city.hirers.length - 1 ? city.business : null;
    households.push(await signUp(at, at, { role: 'hirer', name, businessName }));
  }
  const business = households.pop();

  const cooks = [];
  for (const [at, name] of city.cooks.entries()) {
    const cook = await signUp(FIRST_COOK_AT + at, at, { role: 'pro', name });
    const profile = await cook.call('PUT /me/profile', profileOf(city.kinds[at], city, dice));
    cooks.push({ ...cook, profile });
  }
  return { households, business, cooks };
}

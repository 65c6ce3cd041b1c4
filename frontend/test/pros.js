// Sample professionals for screen tests, each as a whole profile.
import { PLACE, PRO, PROFILE } from './people';

const cook = (number, fields) => ({
  ...PROFILE,
  ...PLACE,
  id: `00000000-0000-4000-8000-00000000090${number}`,
  avatarUrl: null,
  favourite: false,
  canCall: false,
  ...fields,
});

export const LAKSHMI = cook(1, { id: PRO.id, name: PRO.name, distanceKm: 0.6, verified: true });
export const RAMESH = cook(2, {
  name: 'Ramesh Yadav',
  distanceKm: 1.1,
  rateMonthly: 6000,
  ratingAvg: 4.6,
  experienceYears: 8,
});
export const FARIDA = cook(3, {
  name: 'Farida Begum',
  distanceKm: 1.8,
  rateMonthly: null,
  ratingAvg: 0,
  ratingCount: 0,
});
export const SUNITA = cook(4, {
  name: 'Sunita Devi',
  distanceKm: 2.4,
  rateMonthly: 9000,
  experienceYears: 15,
});
export const COOKS = [LAKSHMI, RAMESH, FARIDA, SUNITA];

import { rateFor } from './categories.js';

// In the order that they matter to a hirer who is choosing.
const IS_MISSING = {
  photo: (profile) => !profile.avatarUrl,
  rate: (profile) => profile.categories.some((category) => !rateFor(profile, category)),
  schedule: (profile) => profile.availability.length === 0,
  id: (profile) => profile.verification === 'none' || profile.verification === 'rejected',
  cuisines: (profile) => profile.cuisines.length === 0,
  bio: (profile) => !profile.bio,
  languages: (profile) => profile.languages.length === 0,
  gallery: (profile) => profile.gallery.length === 0,
};

export const PROFILE_PARTS = Object.keys(IS_MISSING);

/** The parts that a professional's own profile, with their `avatarUrl`, still lacks. */
export const profileGaps = (profile) => PROFILE_PARTS.filter((part) => IS_MISSING[part](profile));

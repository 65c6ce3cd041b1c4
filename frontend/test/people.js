// Sample accounts for screen tests.

export const NEWCOMER = {
  id: '00000000-0000-4000-8000-000000000001',
  role: null,
  name: null,
  phone: '+919876543210',
  email: null,
  businessName: null,
  avatarUrl: null,
  location: null,
  preferences: null,
  acceptedTerms: false,
  onboarding: 'role',
  status: 'active',
  suspensionReason: null,
  createdAt: '2027-01-01T06:00:00.000Z',
  deletionRequestedAt: null,
};

export const PLACE = { lat: 12.9719, lng: 77.6412, locality: 'Indiranagar', city: 'Bengaluru' };

const member = { ...NEWCOMER, location: PLACE, acceptedTerms: true, onboarding: null };

export const HIRER = {
  ...member,
  id: '00000000-0000-4000-8000-000000000002',
  role: 'hirer',
  name: 'Asha Rao',
};
export const PRO = {
  ...member,
  id: '00000000-0000-4000-8000-000000000003',
  role: 'pro',
  name: 'Lakshmi Iyer',
};
export const MODERATOR = {
  ...member,
  id: '00000000-0000-4000-8000-000000000004',
  role: 'moderator',
  name: 'Moderator',
};

export const PROFILE = {
  userId: PRO.id,
  categories: ['house_cook'],
  cuisines: ['tamil', 'udupi'],
  menuTypes: ['veg'],
  experienceYears: 12,
  rateDaily: null,
  rateMonthly: 7500,
  ratePerPlate: null,
  maxGuests: null,
  ratingAvg: 4.8,
  ratingCount: 32,
  verified: false,
  bio: 'Daily home cooking, light on oil.',
  radiusKm: 5,
  languages: ['tamil', 'hindi'],
  venueTypes: [],
  level: null,
  workTypes: ['part_time'],
  serviceStyles: [],
  fssai: null,
  availability: [{ weekday: 1, startTime: '06:00', endTime: '10:00' }],
  gallery: [],
  verification: 'none',
  visible: true,
};

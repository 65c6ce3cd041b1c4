/** Lengths count what a reader sees as one character. */
export const LIMITS = {
  name: 80,
  locality: 120,
  title: 80,
  description: 1000,
  bio: 800,
  note: 500,
  review: 500,
  reason: 500,
  message: 2000,
  cuisines: 15,
  experienceYears: 60,
  amount: 1_00_00_000,
  slots: 70,
  gallery: 8,
  compare: 3,
  openJobs: 50,
  openApplications: 20,
  openOffers: 20,
  invitationsPerJob: 50,
  page: 20,
  jsonBytes: 65_536,
  imageSide: 1600,
  imageBytes: 512_000,
  imagePixels: 50_000_000,
  idFileBytes: 5_242_880,
};

export const SIGN_IN = { codeMinutes: 10, tries: 5, resendSeconds: 30, codesPerHour: 5 };

/** Raise this when the terms or the privacy notice change. */
export const TERMS_VERSION = '1';

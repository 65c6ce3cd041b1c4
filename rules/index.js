export * from './calendar.js';
export * from './limits.js';
export * from './lists.js';
export * from './messages/index.js';
export * from './typed.js';
export * from './validate.js';
export * as field from './schemas/fields.js';

// Accounts and profiles
export * from './gaps.js';
export * from './schemas/account.js';
export * from './schemas/profile.js';

// Places
export * from './hindi-place-words.js';
export * from './hindi-places.js';
export * from './india.js';
export * from './place.js';
export * from './schemas/geo.js';

// Finding
export * from './categories.js';
export * from './fit.js';
export * from './schedule.js';
export * from './score.js';
export * from './schemas/search.js';

// Hiring
export * from './moves.js';
export * from './schemas/hiring.js';
export * from './schemas/job.js';

// Chat, calls and updates
export * from './chat.js';
export * from './schemas/chat.js';
export * from './schemas/notification.js';

// Deletion
export * from './deletion.js';
export * from './schemas/deletion.js';

// ID checks, moderation and support
export * from './id-numbers.js';
export * from './schemas/trust.js';

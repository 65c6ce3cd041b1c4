import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { asciiDigits } from '../typed.js';
import * as field from './fields.js';

export const FORMER_USER = 'Former user';

const contact = { phone: field.optional(field.phone), email: field.optional(field.email) };

const oneContact = field.across(({ phone, email }) => ({
  [email === undefined ? 'phone' : 'email']: !phone === !email && {
    code: phone ? 'one_contact' : 'required',
  },
}));

const code = z.preprocess(
  (typed) => (typeof typed === 'string' ? asciiDigits(typed).replace(/[\s-]/g, '') : typed),
  z.string().regex(/^\d{6}$/, 'bad_code'),
);

export const codeRequest = z.object(contact).check(oneContact);
export const codeAnswer = z.object({ ...contact, code }).check(oneContact);

export const locationInput = z
  .object({
    ...field.point,
    locality: field.text(LIMITS.locality, { noPhone: true }),
    city: field.optional(field.text(LIMITS.locality, { noPhone: true })),
  })
  .check(field.insideIndia);

/** What a hirer's suggestions follow while they have no open job. */
export const preferencesInput = z.object({
  category: field.optional(field.category),
  weekdays: field.setOf(field.weekday).default([]),
  startTime: field.optional(field.time),
  endTime: field.optional(field.time),
});

const name = field.text(LIMITS.name, { noPhone: true });

/** Fields left out keep their value. */
export const accountInput = z
  .object({
    role: field.oneOf(['hirer', 'pro']),
    name,
    businessName: field.optional(name),
    location: locationInput,
    acceptedTerms: z.literal(true, 'terms_required'),
    preferences: preferencesInput.nullable(),
  })
  .partial();

export const account = z.object({
  id: z.string(),
  role: z.enum(['hirer', 'pro', 'moderator']).nullable(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  businessName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  location: z
    .object({ lat: z.number(), lng: z.number(), locality: z.string(), city: z.string().nullable() })
    .nullable(),
  preferences: z
    .object({
      category: z.string().nullish(),
      weekdays: z.array(z.int()),
      startTime: z.string().nullish(),
      endTime: z.string().nullish(),
    })
    .nullable(),
  acceptedTerms: z.boolean(),
  onboarding: z.enum(['role', 'profile']).nullable().describe('The step to resume, or null when done'),
  status: z.enum(['active', 'suspended', 'deleted']),
  suspensionReason: z.string().nullable(),
  createdAt: field.moment,
  deletionRequestedAt: field.moment.nullable(),
});

export const roleStanding = z.object({ canChange: z.boolean() });

export const session = z.object({ token: z.string(), user: account });

export const codeSent = z.object({ resendSeconds: z.int() });

/** Someone else, as shown beside a job, hire, chat or notification. A former user has no id. */
export const person = z.object({
  id: z.string().nullable(),
  name: z.string(),
  businessName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  former: z.boolean(),
});

export const serverConfig = z.object({
  channels: z.array(z.enum(['phone', 'email'])),
  mapboxToken: z.string().nullable(),
  demo: z
    .object({
      code: z.string(),
      accounts: z.array(z.object({ role: z.string(), name: z.string(), phone: z.string() })),
    })
    .nullable(),
});

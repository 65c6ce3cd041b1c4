// The settings for sending codes. docs/sign-in-codes.md describes each.
import * as z from 'zod';
import { BODY_FORMATS } from './template.js';

function headersIn(json) {
  try {
    return Object.fromEntries(new Headers(JSON.parse(json)));
  } catch {
    return null;
  }
}

export const CODE_SETTINGS = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SMS_URL: z.url({ protocol: /^https?$/, error: "must be the gateway's http or https address" }).optional(),
  SMS_METHOD: z.enum(['GET', 'POST']).optional(),
  SMS_HEADERS: z.string().transform(headersIn).refine(Boolean, 'must be a JSON object of headers').optional(),
  SMS_FORMAT: z.enum(Object.keys(BODY_FORMATS)).default('json'),
  SMS_BODY: z.string().optional(),
  SMS_TEXT: z.string().includes('{{code}}', 'must hold {{code}}').optional(),
  SMS_ENTITY_ID: z.string().optional(),
  SMS_TEMPLATE_ID: z.string().optional(),
  SMS_SUCCESS: z.string().optional(),
  SMS_DAILY_CAP: z.coerce.number('must be a number').int().min(1).default(1000),
  // The app gives up on a request after 15 seconds, and has to hear of the failure first.
  CODE_TIMEOUT_MS: z.coerce.number('must be a number').int().min(100).max(14_000).default(10_000),
};

export const codeConfig = (settings) => ({
  timeoutMs: settings.CODE_TIMEOUT_MS,
  mail: settings.SMTP_URL && { url: settings.SMTP_URL, from: settings.MAIL_FROM },
  sms: settings.SMS_URL && {
    url: settings.SMS_URL,
    method: settings.SMS_METHOD ?? (settings.SMS_BODY ? 'POST' : 'GET'),
    headers: settings.SMS_HEADERS,
    format: settings.SMS_FORMAT,
    body: settings.SMS_BODY,
    text: settings.SMS_TEXT,
    entityId: settings.SMS_ENTITY_ID,
    templateId: settings.SMS_TEMPLATE_ID,
    success: settings.SMS_SUCCESS,
    dailyCap: settings.SMS_DAILY_CAP,
  },
});

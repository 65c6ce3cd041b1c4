import { invalid, Refusal } from '../../refusal.js';
import { mailSender } from './mail.js';
import { smsSender } from './sms.js';

const DAY_SECONDS = 86_400;

const print = (contact, code) => process.stdout.write(`Sign-in code for ${contact}: ${code}\n`);
const sendNothing = () => {};

function sendersFor({ demo, production, codes: { sms, mail, timeoutMs } }) {
  if (demo) return { phone: sendNothing, email: sendNothing };
  if (production && !sms && !mail) {
    throw new Error('In production, codes need an SMS gateway or a mail server: set SMS_URL or SMTP_URL.');
  }
  return {
    ...(!production && { phone: print, email: print }),
    ...(sms && { phone: smsSender(sms, timeoutMs) }),
    ...(mail && { email: mailSender(mail, timeoutMs) }),
  };
}

/** Delivers sign-in codes. `channels` lists the kinds of contact that it can reach. */
export function createCodeSender(config) {
  const senders = sendersFor(config);
  const dailyCap = !config.demo && config.codes.sms?.dailyCap;

  async function send({ phone, email }, code, { limits, log }) {
    const channel = phone ? 'phone' : 'email';
    if (!senders[channel]) throw invalid({ [channel]: { code: `${channel}_not_offered` } });
    // Each SMS costs money, and anyone can ask for one.
    if (phone && dailyCap && (await limits.take('sms', 'all', { max: dailyCap, seconds: DAY_SECONDS }))) {
      log.warn('SMS_DAILY_CAP has been reached');
      throw new Refusal(429, 'sms_used_up');
    }
    try {
      await senders[channel](phone ?? email, code);
    } catch (error) {
      // The error's own words may quote the contact or the code.
      const cause = error.cause?.code ?? (typeof error.code === 'string' ? error.code : error.name);
      log.error({ channel, cause, status: error.responseCode }, 'A code could not be sent');
      if (error.command === 'RCPT TO' && error.responseCode >= 550)
        throw invalid({ email: { code: 'email_not_sent' } });
      throw new Refusal(503, `${channel}_not_sent`);
    }
  }

  return { channels: Object.keys(senders), send };
}

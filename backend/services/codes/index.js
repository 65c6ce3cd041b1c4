import { invalid, Refusal } from '../../refusal.js';
import { reserveSms } from './daily-cap.js';
import { mailSender } from './mail.js';
import { smsSender } from './sms.js';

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

  async function send({ phone, email }, code, ctx) {
    const channel = phone ? 'phone' : 'email';
    if (!senders[channel]) throw invalid({ [channel]: { code: `${channel}_not_offered` } });
    const uncount = phone && dailyCap && (await reserveSms(ctx, dailyCap));
    try {
      await senders[channel](phone ?? email, code);
    } catch (error) {
      // An outage must not use up the day. After a timeout, though, the SMS may have gone.
      if (uncount && error.name !== 'TimeoutError') await uncount();
      // The error's own words may quote the contact or the code.
      const cause = error.cause?.code ?? (typeof error.code === 'string' ? error.code : error.name);
      ctx.log.error({ channel, cause, status: error.responseCode }, 'A code could not be sent');
      if (error.command === 'RCPT TO' && error.responseCode >= 550)
        throw invalid({ email: { code: 'email_not_sent' } });
      throw new Refusal(503, `${channel}_not_sent`);
    }
  }

  return { channels: Object.keys(senders), send };
}

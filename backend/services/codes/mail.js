import { SIGN_IN } from '@cook/rules';
import { createTransport } from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

// Nobody's language is known before they sign in. The Hindi is machine-translated.
const letter = (code) => ({
  subject: 'Your sign-in code',
  text: [
    `Your sign-in code is ${code}. It lasts ${SIGN_IN.codeMinutes} minutes. Do not share it.`,
    'If you did not ask for it, you can ignore this e-mail.',
    '',
    `आपका साइन-इन कोड ${code} है। यह ${SIGN_IN.codeMinutes} मिनट चलेगा। इसे किसी को न बताएँ।`,
  ].join('\n'),
});

/** Gives `send(email, code)` for the operator's SMTP server. */
export function mailSender({ url, from }, timeoutMs) {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return (email, code) => transport.sendMail({ from, to: { name: '', address: email }, ...letter(code) });
}

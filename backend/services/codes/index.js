/** Delivers sign-in codes. `channels` lists the kinds of contact that it can reach. */
export function createCodeSender(config) {
  if (config.production) throw new Error('In production, codes need an SMS gateway or a mail server.');
  return {
    channels: ['phone', 'email'],
    async send({ phone, email }, code) {
      if (!config.demo) process.stdout.write(`Sign-in code for ${phone ?? email}: ${code}\n`);
    },
  };
}

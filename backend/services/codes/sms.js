import { SIGN_IN } from '@cook/rules';
import { BODY_FORMATS, fill, placeholdersIn } from './template.js';

const USUAL_TEXT = '{{code}} is your sign-in code. It lasts {{minutes}} minutes. Do not share it.';

function valuesFor({ text = USUAL_TEXT, entityId, templateId }, phone, code) {
  const minutes = String(SIGN_IN.codeMinutes);
  return {
    phone,
    phone91: phone.slice(1),
    phone10: phone.slice(3),
    code,
    minutes,
    text: fill(text, { code, minutes }),
    entityId,
    templateId,
  };
}

function requestFor(gateway, values) {
  const { type, escape } = BODY_FORMATS[gateway.format];
  const body = gateway.body && fill(gateway.body, values, escape);
  return {
    url: fill(gateway.url, values, encodeURIComponent),
    method: gateway.method,
    headers: { ...(body && { 'content-type': type }), ...gateway.headers },
    body,
  };
}

/** Finds at start-up the mistakes that would otherwise show only when somebody tries to sign in. */
function checkTemplates(gateway) {
  const refuse = (problem) => {
    throw new Error(`Bad setting ${problem}`);
  };
  const stray = placeholdersIn(gateway.text ?? '').find((name) => !['code', 'minutes'].includes(name));
  if (stray) refuse(`SMS_TEXT: {{${stray}}} has no value`);

  const values = valuesFor(gateway, '+919000000000', '000000');
  const used = placeholdersIn(`${gateway.url} ${gateway.body}`);
  const unknown = used.find((name) => !Object.hasOwn(values, name) || !values[name]);
  if (unknown) refuse(`SMS_URL or SMS_BODY: {{${unknown}}} has no value`);
  if (!used.some((name) => name.startsWith('phone'))) refuse('SMS_URL or SMS_BODY: one must hold {{phone}}');
  if (!used.includes('code') && !used.includes('text'))
    refuse('SMS_URL or SMS_BODY: one must hold {{text}} or {{code}}');
  if (gateway.body && gateway.method === 'GET') refuse('SMS_METHOD: a GET cannot carry SMS_BODY');
  if (/^https?:\/\/[^/]*@/.test(gateway.url)) refuse('SMS_URL: put the password in SMS_HEADERS');
  if (!gateway.body || gateway.format !== 'json') return;
  try {
    JSON.parse(requestFor(gateway, values).body);
  } catch {
    refuse('SMS_BODY: is not valid JSON. Put placeholders inside quotes, or set SMS_FORMAT');
  }
}

/** Gives `send(phone, code)` for the operator's HTTP gateway. */
export function smsSender(gateway, timeoutMs) {
  checkTemplates(gateway);
  return async (phone, code) => {
    const { url, ...request } = requestFor(gateway, valuesFor(gateway, phone, code));
    // Following a redirect would hand the gateway's key to another host.
    const response = await fetch(url, {
      ...request,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const reply = await response.text();
    // Many gateways answer 200 to everything, and put the outcome in the text.
    if (!response.ok || !reply.includes(gateway.success ?? '')) {
      throw Object.assign(new Error('The gateway refused'), { responseCode: response.status });
    }
  };
}

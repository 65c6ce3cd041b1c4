// What each error code says. The server sends the English; the app looks the code up in the user's language.
// The Hindi is machine-translated.
import * as account from './account.js';
import * as chat from './chat.js';
import * as deletion from './deletion.js';
import * as hiring from './hiring.js';
import * as input from './input.js';
import * as trust from './trust.js';

const inLanguage = (language) =>
  Object.assign({}, ...[account, chat, deletion, hiring, input, trust].map((area) => area[language]));

export const messages = { en: inLanguage('en'), hi: inLanguage('hi') };

export const englishMessage = ({ code, params }) =>
  (messages.en[code] ?? messages.en.invalid_value).replace(/%\{(\w+)\}/g, (_, name) => params[name]);

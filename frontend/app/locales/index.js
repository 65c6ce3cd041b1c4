import { messages } from '@cook/rules';
import { I18n } from 'i18n-js';
import { usePreferences } from '../device/preferences';
import en from './en';
import hi from './hi';

/** The app's languages, each under the name its own readers know. */
export const APP_LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export const translations = { en: { ...en, errors: messages.en }, hi: { ...hi, errors: messages.hi } };

const i18n = new I18n(translations);

let borrowedLanguage = null;

export const currentLanguage = () => borrowedLanguage ?? usePreferences.getState().language;
export const useLanguage = () => usePreferences((preferences) => preferences.language);
export const setLanguage = (language) => usePreferences.setState({ language });

/** What `say` would give to a reader of `language`. */
export function inLanguage(language, say) {
  borrowedLanguage = language;
  try {
    return say();
  } finally {
    borrowedLanguage = null;
  }
}

/** Call it while rendering: every screen renders again when the language changes. */
export const t = (key, values) => i18n.t(key, { ...values, locale: currentLanguage() });

/** The name of an entry in one of the rules' lists, such as `term('cuisine', 'goan')`. */
export const term = (list, id) => t(`terms.${list}.${id}`);

/** Entries of such a list as options for a ChipGroup or a Select. */
export const termOptions = (list, ids) => ids.map((value) => ({ value, label: term(list, value) }));

/** The text of a problem from the rules or the server, which both name it by code. */
export function problemText({ code, params, message }) {
  return t(`errors.${code}`, { ...params, defaultValue: message ?? t('common.failed') });
}

import { t } from '../../locales';

export const nameOf = (person) => (person.former ? t('common.formerUser') : person.name);

/** A message in one line of words. */
export function summaryOf(message) {
  if (message.removed) return t('chat.removed');
  return message.text ?? t('chat.photo');
}

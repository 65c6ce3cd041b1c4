import { misfit } from '@cook/rules';
import { t, term } from '../../locales';
import { formatGuests } from '../../locales/format';

/** Why the professional cannot take the work, worded for the `hirer` or the `pro`. Null when they fit. */
export function misfitText(reader, work, reason, name) {
  if (!reason) return null;
  return t(`jobs.misfit.${reader}.${reason}`, {
    name,
    category: term('category', work.category),
    guests: work.guestCount && formatGuests(work.guestCount),
    menu: work.menuType && term('menu', work.menuType),
  });
}

export const whyNotFit = (pro, work) => misfitText('hirer', work, misfit(pro, work), pro.name);

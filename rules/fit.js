import { isEvent } from './categories.js';

/** The menus a professional must cook to serve `menuType`. */
export const menusNeeded = (menuType) =>
  menuType === 'mixed' ? ['veg', 'non_veg'] : menuType ? [menuType] : [];

/** What a job, offer or search demands of a professional. Guests and menu bind only for events. */
export function demandsOf({ category, guestCount, menuType }) {
  return isEvent(category)
    ? { category, guests: guestCount ?? 0, menus: menusNeeded(menuType) }
    : { category, guests: 0, menus: [] };
}

export const MISFITS = ['unfit_category', 'unfit_guests', 'unfit_menu'];

/** Why the professional cannot take the job (one of MISFITS), or null when they fit. */
export function misfit(pro, job) {
  const { category, guests, menus } = demandsOf(job);
  if (!pro.categories.includes(category)) return 'unfit_category';
  if (guests > (pro.maxGuests ?? 0)) return 'unfit_guests';
  if (!menus.every((menu) => pro.menuTypes.includes(menu))) return 'unfit_menu';
  return null;
}

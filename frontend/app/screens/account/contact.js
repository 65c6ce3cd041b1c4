import { formatPhone } from '../../locales/format';

export const CHANNEL_ICONS = { phone: 'device-mobile', email: 'mail' };

/** The number, or else the e-mail, as it is shown. */
export const contactOf = ({ phone, email }) => (phone ? formatPhone(phone) : email);

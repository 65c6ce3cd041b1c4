import { t, term } from '../../locales';
import { joinFacts, placeName } from '../../locales/format';
import { nameOf } from '../chat/wording';

/** Someone can write to Support before they have given a name. */
export const titleOf = (user) => nameOf(user) || t('moderation.unnamed');

/** "Professional · Indiranagar · Suspended". */
export const standingOf = ({ role, businessName, locality, suspendedAt }) =>
  joinFacts(
    role && term('role', role),
    businessName,
    placeName(locality),
    suspendedAt && t('moderation.suspended'),
  );

import { t } from '../../locales';
import { joinFacts } from '../../locales/format';

/** "PAN · •••• 7085". */
export const idText = ({ idType, last4 }) => joinFacts(t(`trust.id.types.${idType}`), `•••• ${last4}`);

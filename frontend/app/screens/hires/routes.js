import { HiresScreen } from './HiresScreen';
import { OfferScreen } from './OfferScreen';
import { ReviewScreen } from './ReviewScreen';

export default [
  { name: 'Hires', component: HiresScreen, path: 'hires', audience: ['hirer', 'pro'] },
  { name: 'Offer', component: OfferScreen, path: 'offer/:proId', audience: ['hirer'] },
  { name: 'Review', component: ReviewScreen, path: 'hires/:id/review', audience: ['hirer'] },
];

import { BlockedScreen } from './BlockedScreen';
import { IdUploadScreen } from './IdUploadScreen';
import { ReportScreen } from './ReportScreen';

export default [
  { name: 'IdUpload', component: IdUploadScreen, path: 'id-check', audience: ['pro'] },
  { name: 'Report', component: ReportScreen, path: 'report/:kind/:id', audience: ['hirer', 'pro'] },
  { name: 'Blocked', component: BlockedScreen, path: 'blocked', audience: ['hirer', 'pro'] },
];

export { showFailure, useAction } from './useAction';
export { useAppForm } from './useAppForm';
export { useLeaveGuard } from './useLeaveGuard';

export { ApiError, errorText } from './ApiError';
export { api, authHeaders, mediaUrl } from './client';
export { signOut, updateMe, useConfigQuery, useMe, useMeQuery } from './me';
export { queryKey, useApiQuery, usePagedQuery, usePagesAhead } from './queries';
export { queryClient, refreshAll } from './queryClient';
export { endSession, forgetReceipt, getToken, startSession, useReceipt, useToken } from './session';
export { uploadFile } from './uploads';
export { useOnline } from './useOnline';

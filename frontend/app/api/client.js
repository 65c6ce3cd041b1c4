import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { randomUUID } from 'expo-crypto';
import { SERVER_URL } from '../device/serverUrl';
import { ApiError } from './ApiError';
import { queryClient } from './queryClient';
import { endSession, getToken, ME_KEY } from './session';

/** The one way to the server. Calls resolve to the reply's body, and reject with an ApiError. */
export const api = create({ baseURL: SERVER_URL, timeout: 15_000, paramsSerializer: { indexes: null } });

export const mediaUrl = (path) => (path?.startsWith('/') ? `${SERVER_URL}${path}` : path);
export const authHeaders = () => (getToken() ? { Authorization: `Bearer ${getToken()}` } : {});

// The last POST whose outcome is unknown. Sending it again reuses its key, so it takes effect once.
let unanswered = null;

function idempotencyKey({ url, data }) {
  const request = JSON.stringify([getToken(), url, data]);
  if (unanswered?.request !== request) unanswered = { request, key: randomUUID() };
  return unanswered.key;
}

function noteAnswer({ config, status }) {
  if (status < 500 && config.headers['Idempotency-Key'] === unanswered?.key) unanswered = null;
}

api.interceptors.request.use((config) => {
  if (config.method !== 'get' && !onlineManager.isOnline()) throw ApiError.offline();
  config.headers.set(authHeaders());
  if (config.method === 'post' && !(config.data instanceof FormData)) {
    // With no body, Android would label the request as a form, which the server does not take.
    config.data ??= {};
    config.headers.set('Idempotency-Key', idempotencyKey(config));
  }
  return config;
});

api.interceptors.response.use(
  (response) => {
    noteAnswer(response);
    return response.data;
  },
  (error) => {
    if (!error.isAxiosError) throw error;
    const { response, config } = error;
    if (!response?.status) throw ApiError.offline();
    noteAnswer(response);

    const sentCurrentToken = getToken() && config.headers.Authorization === authHeaders().Authorization;
    if (response.status === 401 && sentCurrentToken) endSession(response.data?.error?.params?.receipt);
    // The account may have been suspended since it was last read.
    if (response.status === 403 && config.url !== '/me') queryClient.invalidateQueries({ queryKey: ME_KEY });
    throw new ApiError(response.status, response.data?.error ?? {});
  },
);

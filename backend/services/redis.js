import { Redis } from 'ioredis';
import { unavailable } from './unavailable.js';

/** A connection that fails its commands quickly while Redis is away, and comes back by itself. */
export function connectRedis(url) {
  const redis = new Redis(url, {
    commandTimeout: 2000,
    maxRetriesPerRequest: 1,
    retryStrategy: () => 250,
  });
  // Each failed command reports the outage to its own caller.
  redis.on('error', () => {});
  return redis;
}

export const redisFailed = (error) => Promise.reject(unavailable('Redis', error));

import { createHmac } from 'node:crypto';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { connectRedis, redisFailed } from './redis.js';

/** Counts how often something is done. Keys are contacts and addresses, so only a keyed hash is kept. */
export function createLimits({ redisUrl, redisPrefix, secret }) {
  const redis = redisUrl ? connectRedis(redisUrl) : null;
  const limiters = new Map();

  function limiterFor(name, { max, seconds }) {
    const keyPrefix = `${redisPrefix}limit:${name}:${max}:${seconds}`;
    if (!limiters.has(keyPrefix)) {
      const Limiter = redis ? RateLimiterRedis : RateLimiterMemory;
      limiters.set(keyPrefix, new Limiter({ storeClient: redis, keyPrefix, points: max, duration: seconds }));
    }
    return limiters.get(keyPrefix);
  }

  return {
    /** Counts one use. Returns 0 if it is allowed, or else the seconds to wait. */
    async take(name, key, limit) {
      const hash = createHmac('sha256', secret).update(String(key)).digest('base64url');
      try {
        await limiterFor(name, limit).consume(hash);
        return 0;
      } catch (refusal) {
        if (refusal instanceof Error) return redisFailed(refusal);
        return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      }
    },
    close: () => redis?.disconnect(),
  };
}

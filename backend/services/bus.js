import { connectRedis, redisFailed } from './redis.js';

function localTransport(deliver) {
  return {
    publish: async (channel, message) => deliver(channel, message),
    listen: async () => {},
    forget() {},
    close() {},
  };
}

function redisTransport({ redisUrl, redisPrefix }, deliver) {
  const publisher = connectRedis(redisUrl);
  const subscriber = connectRedis(redisUrl);
  const listen = (channel) => subscriber.subscribe(redisPrefix + channel);
  subscriber.on('messageBuffer', (channel, message) => {
    deliver(channel.toString().slice(redisPrefix.length), message);
  });
  return {
    publish: (channel, message) => publisher.publish(redisPrefix + channel, message).catch(redisFailed),
    listen: (channel) => listen(channel).catch(redisFailed),
    // If this fails, the channel's messages still arrive and find no handler.
    forget: (channel) => subscriber.unsubscribe(redisPrefix + channel).catch(() => {}),
    close() {
      publisher.disconnect();
      subscriber.disconnect();
    },
  };
}

/** Carries messages (Buffers) to the subscribers of a channel, on this server and on every other. */
export function createBus(config) {
  const handlers = new Map();
  const deliver = (channel, message) => {
    for (const handler of [...(handlers.get(channel) ?? [])]) handler(message);
  };
  const transport = config.redisUrl ? redisTransport(config, deliver) : localTransport(deliver);

  async function subscribe(channel, handler) {
    const subscription = (message) => handler(message);
    if (!handlers.has(channel)) handlers.set(channel, new Set());
    const listening = handlers.get(channel).add(subscription);

    function unsubscribe() {
      if (!listening.delete(subscription) || listening.size > 0) return;
      handlers.delete(channel);
      transport.forget(channel);
    }

    try {
      await transport.listen(channel);
    } catch (error) {
      unsubscribe();
      throw error;
    }
    return unsubscribe;
  }

  return { publish: transport.publish, subscribe, close: transport.close };
}

/** Work that carries on after a reply has gone. Failures are logged, and a clean stop waits for it. */
export function createBackground(log) {
  const running = new Set();
  return {
    run(work) {
      const task = Promise.resolve()
        .then(work)
        .catch((err) => log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(task));
      running.add(task);
      return task;
    },
    async settled() {
      while (running.size) await Promise.all(running);
    },
  };
}

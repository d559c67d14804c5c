/** This file runs in the child process that processes.js starts. These are the functions that the parent may call. */

const callable = {
  async start(moduleUrl, options) {
    const { start } = await import(moduleUrl);
    const entries = Object.entries(Object.assign(callable, await start(options)));
    const isFunction = ([, value]) => typeof value === 'function';
    return {
      fields: Object.fromEntries(entries.filter((entry) => !isFunction(entry))),
      functions: entries.filter(isFunction).map(([name]) => name),
    };
  },

  /** The CPU time of all threads, in user and kernel mode. */
  cpuMicros() {
    const { user, system } = process.cpuUsage();
    return user + system;
  },

  /** Bytes, after a full collection. */
  memory() {
    globalThis.gc();
    const { rss, heapUsed, external } = process.memoryUsage();
    return { resident: rss, live: heapUsed + external, peak: process.resourceUsage().maxRSS * 1024 };
  },
};

process.on('disconnect', () => process.exit());
process.on('message', async ({ id, name, values }) => {
  try {
    process.send({ id, result: await callable[name](...values) });
  } catch (error) {
    process.send({ id, error });
  }
});

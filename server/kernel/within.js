/** Settles as `work` does, or fails with `message` after `ms`. The work itself carries on. */
export const within = (ms, message, work) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(message)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

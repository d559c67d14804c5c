import { phone } from '../phone.js';

/** While the simulated phone is locked, this page's timers wait and its monotonic clock runs slow, as Android's do. */

const AWAKE_SHARE = 0.25;
const system = Object.fromEntries(
  ['setTimeout', 'setInterval', 'clearTimeout'].map((name) => [name, window[name].bind(window)]),
);
const systemNow = performance.now.bind(performance);

/** For the stand-ins of what the system keeps running. */
export const setSystemInterval = system.setInterval;

const overdue = new Map();
let lockedAt = null;
let sleptMs = 0;

const pausable =
  (setTimer) =>
  (action, ms, ...values) => {
    const run = () => action(...values);
    const id = setTimer(() => (lockedAt === null ? run() : overdue.set(id, run)), ms);
    return id;
  };

function clear(id) {
  overdue.delete(id);
  system.clearTimeout(id);
}

const sleptSinceLocking = () => (lockedAt === null ? 0 : (systemNow() - lockedAt) * (1 - AWAKE_SHARE));

Object.assign(window, {
  setTimeout: pausable(system.setTimeout),
  setInterval: pausable(system.setInterval),
  clearTimeout: clear,
  clearInterval: clear,
});
performance.now = () => systemNow() - sleptMs - sleptSinceLocking();

phone.watch(
  (state) => state.locked,
  (isLocked) => {
    sleptMs += sleptSinceLocking();
    lockedAt = isLocked ? systemNow() : null;
    for (const [id, run] of overdue) {
      overdue.delete(id);
      run();
    }
  },
);

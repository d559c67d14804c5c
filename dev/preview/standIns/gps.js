import { middleOf } from '../../simulators/geometry.js';
import { phone } from '../phone.js';
import { setSystemInterval } from './sleep.js';

const REPORT_MS = 10_000;
const LATE_MS = 20_000;
const FIXES = { good: { accuracy: 8 }, weak: { accuracy: 3000 }, mocked: { accuracy: 1, mocked: true } };

async function middleOfArea(areaId) {
  if (!phone.get().areaMiddles[areaId]) {
    const { polygon } = await (await fetch(`/areas/${areaId}`)).json();
    phone.set({ areaMiddles: { ...phone.get().areaMiddles, [areaId]: middleOf(polygon) } });
  }
  return phone.get().areaMiddles[areaId];
}

function findObstacle({ gpsEnabled, permissions }) {
  if (!gpsEnabled) return 'gps_off';
  return ['granted', 'approximate'].includes(permissions.location) ? null : 'permission';
}

/** A change to any of these is reported at once, so that nobody has to wait ten seconds for it. */
const circumstancesOf = (state) =>
  JSON.stringify([findObstacle(state), state.position, state.fix, state.captain?.areaId, state.onScreen]);

let sharing = null;

async function report() {
  const state = phone.get();
  if (!state.onScreen && state.platform === 'ios') return;

  const obstacle = findObstacle(state);
  const position = obstacle ? null : (state.position ?? (await middleOfArea(state.captain?.areaId).catch(() => null)));
  const code = obstacle ?? 'unavailable';
  if (position)
    sharing?.onPosition({ ...position, ...FIXES[state.fix], takenAt: state.locked && Date.now() - LATE_MS });
  else sharing?.onError?.(Object.assign(new Error(`No position: ${code}`), { code }));
}

/** A lone jump is not believed and a lone weak fix is no cause for alarm, so a change is confirmed by a second fix. */
const reportTwice = () => report().then(report);

function endSharing() {
  clearInterval(sharing?.timer);
  sharing?.stopWatching();
  sharing = null;
  phone.set({ sharingLocation: false });
}

export const gps = {
  isEnabled: async () => phone.get().gpsEnabled,
  enable: async () => phone.set({ gpsEnabled: true }),
  // A page that has been closed is never run again.
  onInterrupted() {},

  async start({ onPosition, onError }) {
    endSharing();
    const timer = setSystemInterval(report, REPORT_MS);
    sharing = { onPosition, onError, timer, stopWatching: phone.watch(circumstancesOf, reportTwice) };
    phone.set({ sharingLocation: true });
    await report();
  },

  stop: async () => endSharing(),
};

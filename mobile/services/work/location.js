import { isVague } from '@sekka/core/rules/places/positions.js';
import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { createAlarm } from '../../utils/retry.js';
import { startStopwatch } from '../../utils/stopwatch.js';

/** A fix this recent is still where the captain is, so a socket that has just opened is told it. Older ones are lost. */
const FRESH_MS = 10 * SECOND;
/** Dispatch passes over a captain whose position is older than this. */
const STALE_MS = MINUTE;

/** About a metre, which is finer than the GPS and shortens every frame. */
const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Shares the position, and keeps the screen awake, exactly while the captain is online, on a break or on a delivery. */
export function createLocation({ adapters, availability, clock, i18n, lifecycle, realtime }) {
  const { appState, gps, keepAwake, permissions } = adapters;
  const store = createStore(() => ({
    /** The latest usable `{ lat, lng }`, and null while it is not shared. */
    position: null,
    /** When that fix was taken, by the server's clock. */
    fixedAt: null,
    /** 'gps_off', 'permission', 'unavailable', 'mocked', 'approximate', 'weak' or null. */
    problem: null,
  }));
  const staleness = createAlarm();
  let sharing = null;

  function update(run, changes, fix) {
    if (run !== sharing) return;
    const { failure, isMocked, isRough, vagueInARow, isStale } = Object.assign(run, changes);
    const isWeak = vagueInARow > 1 || isStale;
    const problem = failure || (isMocked && 'mocked') || (isRough && 'approximate') || (isWeak && 'weak') || null;
    store.setState({ ...fix, problem });
  }

  // iOS gives no fixes off screen, which says nothing about the signal.
  const awaitFix = (run) => staleness.set(STALE_MS, () => update(run, { isStale: appState.isActive() }));

  /** The system stamps a fix by the phone's clock or by the satellites', and the phone's clock may be hours out. */
  const ageOf = (takenAt) =>
    takenAt ? Math.min(...[Date.now(), clock.now()].map((now) => Math.abs(now - takenAt))) : 0;

  /** What is zero or false is left out, since a day has 3,600 of these frames. */
  function send({ position, accuracy, mocked, ageMs, sinceHeard }) {
    const extras = { accuracy: accuracy > 0 && Math.ceil(accuracy), mocked, ageMs: Math.floor(ageMs + sinceHeard()) };
    realtime.send('location', { ...position, ...Object.fromEntries(Object.entries(extras).filter(([, is]) => is)) });
  }

  /** A fix with no `takenAt` is current. */
  function onPosition(run, { lat, lng, accuracy, mocked, takenAt }) {
    if (run !== sharing) return;
    const position = { lat: rounded(lat), lng: rounded(lng) };
    const latest = { position, accuracy, mocked, ageMs: ageOf(takenAt), sinceHeard: startStopwatch() };
    const heard = { latest, failure: null, isMocked: mocked };
    send(latest);
    if (isVague({ lat, lng, accuracy })) {
      update(run, { ...heard, vagueInARow: run.vagueInARow + 1 });
    } else {
      const fix = { position, fixedAt: Math.round(clock.now() - latest.ageMs) };
      update(run, { ...heard, vagueInARow: 0, isStale: false }, fix);
      awaitFix(run);
    }
    lifecycle.wake();
  }

  const onError = (run, { code }) =>
    update(run, { latest: null, failure: ['gps_off', 'permission'].includes(code) ? code : 'unavailable' });

  async function checkPrecision(run) {
    update(run, { isRough: (await permissions.status('location').catch(ignore)) === 'approximate' });
  }

  /** This also runs after each return to the app, because Android may have recreated its window. */
  function attend(run) {
    keepAwake.on();
    awaitFix(run);
    checkPrecision(run);
  }

  async function startSharing() {
    const run = { vagueInARow: 0, ...sharing };
    sharing = run;
    attend(run);
    try {
      await gps.start({
        onPosition: (fix) => onPosition(run, fix),
        onError: (error) => onError(run, error),
        notice: { title: i18n.t('home:sharingNotice.title'), body: i18n.t('home:sharingNotice.body') },
      });
    } catch (error) {
      onError(run, error);
    }
  }

  function stopSharing() {
    sharing = null;
    staleness.clear();
    store.setState(store.getInitialState());
    keepAwake.off();
    gps.stop();
  }

  function recheck() {
    if (sharing && store.getState().problem) startSharing();
    else if (sharing) attend(sharing);
  }

  availability.store.subscribe((state) => {
    const isWorking = state.availability !== 'offline';
    if (isWorking && !sharing) startSharing();
    if (!isWorking && sharing) stopSharing();
  });
  realtime.store.subscribe(({ connected }) => {
    if (connected && sharing?.latest?.sinceHeard() < FRESH_MS) send(sharing.latest);
  });
  lifecycle.onResume(recheck);

  return {
    store,
    /** Call this when the captain may have put a problem right, so that they need not wait for the next fix. */
    recheck,
  };
}

import { SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';

/** A fix this recent is still where the captain is, so a socket that has just opened is told it. Older ones are lost. */
const FRESH_MS = 10 * SECOND;

/** About a metre, which is finer than the GPS and shortens every frame. */
const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Shares the position, and keeps the screen awake, exactly while the captain is online, on a break or on a delivery. */
export function createLocation({ adapters, availability, i18n, lifecycle, realtime }) {
  const { gps, keepAwake, permissions } = adapters;
  const store = createStore(() => ({
    /** `{ lat, lng }`, and null while it is not shared. */
    position: null,
    /** 'gps_off', 'permission', 'approximate', 'unavailable' or null. */
    problem: null,
  }));
  let sharing = null;

  function onPosition(run, { lat, lng }) {
    if (run !== sharing) return;
    const position = { lat: rounded(lat), lng: rounded(lng) };
    run.fixedAt = performance.now();
    realtime.send('location', position);
    store.setState({ position, problem: run.isRough ? 'approximate' : null });
    lifecycle.wake();
  }

  function onError(run, { code }) {
    if (run === sharing) store.setState({ problem: ['gps_off', 'permission'].includes(code) ? code : 'unavailable' });
  }

  async function checkPrecision() {
    const run = sharing;
    if (!run) return;
    run.isRough = (await permissions.status('location').catch(ignore)) === 'approximate';
    const isUnhindered = [null, 'approximate'].includes(store.getState().problem);
    if (run === sharing && isUnhindered) store.setState({ problem: run.isRough ? 'approximate' : null });
  }

  async function startSharing() {
    const run = { fixedAt: -Infinity, isRough: false };
    sharing = run;
    keepAwake.on();
    checkPrecision();
    try {
      await gps.start({
        onPosition: (position) => onPosition(run, position),
        onError: (error) => onError(run, error),
        notice: { title: i18n.t('home:sharingNotice.title'), body: i18n.t('home:sharingNotice.body') },
      });
    } catch (error) {
      onError(run, error);
    }
  }

  function stopSharing() {
    sharing = null;
    store.setState(store.getInitialState());
    keepAwake.off();
    gps.stop();
  }

  function recheck() {
    if (sharing && store.getState().problem) startSharing();
    else checkPrecision();
  }

  availability.store.subscribe((state) => {
    const isWorking = state.availability !== 'offline';
    if (isWorking && !sharing) startSharing();
    if (!isWorking && sharing) stopSharing();
  });
  realtime.onCatchUp(() => {
    if (sharing && performance.now() - sharing.fixedAt < FRESH_MS) realtime.send('location', store.getState().position);
  });
  lifecycle.onResume(recheck);

  return {
    store,
    /** For after the captain may have mended a problem, so that they need not wait for the next fix. */
    recheck,
  };
}

import assert from 'node:assert/strict';
import { packSession, SESSION_KEY } from '@sekka/mobile/services/account/savedSession.js';
import { createServices } from '@sekka/mobile/services/createServices.js';
import { LIVE_BOOKINGS } from '@sekka/mobile/services/work/shiftReminders.js';
import { QueryObserver } from '@tanstack/query-core';
import axios from 'axios';
import { WebSocket } from 'ws';
import { createFakePhone } from '../../doubles/fakePhone.js';
import { eventually } from '../eventually.js';
import { signIn } from './members.js';

/** What Home reads, and would read again if the app told it to. */
const HOME = { getWallet: {}, getEarnings: {}, getTermsVersion: {}, listBookings: LIVE_BOOKINGS };

/**
 * The app's real services for each member of a fleet, connected and showing Home. `calls` gains `{ url, sentAt, ms }`
 * for each request that any of them makes.
 */
export async function startCrowd(url, members) {
  const sendOverHttp = axios.getAdapter('http');
  const calls = [];
  let underWay = 0;

  async function http(request) {
    const sentAt = performance.now();
    underWay += 1;
    try {
      return await sendOverHttp(request);
    } finally {
      calls.push({ url: request.url, sentAt, ms: performance.now() - sentAt });
      underWay -= 1;
    }
  }

  async function startApp({ id, token, lat, lng }) {
    const phone = Object.assign(createFakePhone({ apiUrl: url }), { position: { lat, lng } });
    phone.secrets.set(SESSION_KEY, packSession({ captainId: id, accessToken: token }));
    const app = {};
    const openSocket = (address) =>
      (app.socket = new WebSocket(address, { headers: { authorization: `Bearer ${token}` } }));
    const services = createServices({ ...phone.adapters, http, openSocket });
    const { api, queries } = services;

    const nextCatchUp = () =>
      new Promise((resolve) => {
        const stop = api.onReply(({ name }) => name === 'catchUp' && resolve(stop()));
      });
    await Promise.all([nextCatchUp(), services.start()]);
    for (const [name, request] of Object.entries(HOME)) {
      const screen = new QueryObserver(queries.client, {
        queryKey: [name, request],
        queryFn: () => api[name](request),
      });
      await new Promise((resolve) => screen.subscribe(({ isFetching }) => isFetching || resolve()));
    }
    return Object.assign(app, { services, nextCatchUp });
  }

  const apps = [];
  const waiting = await signIn(members);
  while (waiting.length) apps.push(...(await Promise.all(waiting.splice(0, 10).map(startApp))));
  return {
    apps,
    calls,
    stop: () => Promise.all(apps.map(({ services }) => services.stop())),

    /** Gives the calls that follow from `event()`, once every phone has caught up. */
    async catchUpAfter(event) {
      calls.length = 0;
      await Promise.all([...apps.map((app) => app.nextCatchUp()), event()]);
      await new Promise(setImmediate);
      await eventually(() => assert.equal(underWay, 0));
      return [...calls];
    },
  };
}

/** Ends the connections on which the servers of this database hear each other. */
export const dropListeners = (db) =>
  db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and application_name = 'sekka-listener'`);

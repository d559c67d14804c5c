import express from 'express';
import { apiClient } from '../../test/support/apiClient.js';
import { PLATFORM_KEY, STAFF_LOGIN } from '../backend/logins.js';
import { startDevServer } from '../backend/startDevServer.js';
import * as simulators from './registry.js';

/** The dev server with the world around it simulated. GET and PATCH /dev/simulators hold a switch for each simulator. */
export async function startSimulatedServer({ switches: saved, onSwitched, ...options }) {
  const switches = Object.fromEntries(Object.keys(simulators).map((name) => [name, saved?.[name] ?? true]));
  const middleware = express.Router();
  middleware
    .route('/dev/simulators')
    .get((_request, response) => response.json(switches))
    .patch(express.json(), ({ body }, response) => {
      for (const name of Object.keys(switches)) switches[name] = Boolean(body?.[name] ?? switches[name]);
      onSwitched?.(switches);
      response.json(switches);
    });

  const server = await startDevServer({ ...options, middleware });
  const { staff } = server.services;
  const token = async () => staff.tokenFor(await staff.findByEmail(STAFF_LOGIN.email));
  const ops = Object.assign(apiClient(server.url, { token }), { token });
  const platform = apiClient(server.url, { token: () => PLATFORM_KEY });

  const start = ([name, simulator]) => simulator({ server, ops, platform, isOn: () => switches[name] });
  const stops = await Promise.all(Object.entries(simulators).map(start));
  return { ...server, stop: () => Promise.all(stops.map((stop) => stop())).then(server.stop) };
}

import express from 'express';
import { startDevServer } from '../backend/startDevServer.js';
import { clientsOf } from './clients.js';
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
  const start = ([name, simulator]) => simulator({ server, ...clientsOf(server), isOn: () => switches[name] });
  const stops = await Promise.all(Object.entries(simulators).map(start));
  return { ...server, stop: () => Promise.all(stops.map((stop) => stop())).then(server.stop) };
}

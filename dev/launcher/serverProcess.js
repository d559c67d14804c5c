import { stopOnSignal } from '@sekka/server/kernel/stopOnSignal.js';
import { seedHistory } from '../history/seedHistory.js';
import { startSimulatedServer } from '../simulators/startSimulatedServer.js';

// The launcher starts this again after each edit, and keeps the simulators' switches for it in between.
const options = JSON.parse(process.argv[2]);
await seedHistory();
const server = await startSimulatedServer({ ...options, onSwitched: (switches) => process.send(switches) });
stopOnSignal(server.stop);

import { createLedger } from './ledger.js';

export const wallet = (services) => ({ service: createLedger(services) });

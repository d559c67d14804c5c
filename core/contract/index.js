import * as appFeatures from './appFeatures.js';
import { assemble } from './assemble.js';
import * as opsFeatures from './opsFeatures.js';

/** The whole contract. */
export const { routes, errors, errorMessage, framesToServer, framesToApp } = assemble([
  ...Object.values(appFeatures),
  ...Object.values(opsFeatures),
]);

import * as features from './appFeatures.js';
import { assemble } from './assemble.js';

/** The phone's part of the contract. */
export const { routes, errors, errorMessage, framesToServer, framesToApp } = assemble(Object.values(features));

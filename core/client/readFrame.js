import { tolerant } from './tolerant.js';

/** A frame from the server, checked by the contract's `framesToApp`, or null if it is of a type that is not there. */
export function readFrame(framesToApp, text) {
  try {
    const { type, data } = JSON.parse(text);
    return type in framesToApp ? { type, data: tolerant(framesToApp[type]).parse(data) } : null;
  } catch {
    // A known frame that cannot be read becomes a `resync`, so that the client reads the same news over REST.
    return { type: 'resync', data: {} };
  }
}

import { SECOND } from './time.js';

/** A writer says so this often, and the other side shows it for a little longer, so no "stopped" frame can be lost. */
export const TYPING = { everyMs: 3 * SECOND, lastsMs: 5 * SECOND };

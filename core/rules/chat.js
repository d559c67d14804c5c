import { SECOND } from './time.js';

/** "Typing" is sent again and again and shown for a little longer each time, so no "stopped" frame is needed. */
export const TYPING = { everyMs: 3 * SECOND, lastsMs: 5 * SECOND };

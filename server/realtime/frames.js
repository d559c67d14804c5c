import { framesToServer } from '@sekka/core/contract/index.js';
import { RATE } from '@sekka/core/rules/limits.js';
import { createTurns } from '@sekka/core/runtime/turns.js';
import { Refusal, refusalFor } from '../kernel/refusal.js';
import { validate } from '../kernel/validate.js';
import { encodeFrame, sendText } from './hub.js';

const POLICY_VIOLATION = 1008;

function readFrame(text) {
  try {
    const frame = JSON.parse(text);
    if (typeof frame.type === 'string' && frame.type in framesToServer) return frame;
  } catch {
    // Refused below, like a frame of an unknown type.
  }
  throw new Refusal('invalid_frame');
}

/** Counts a socket's frames for the rate limit. The limiter library would cost more than handling a position does. */
function countFrame(socket) {
  // The time is read only as a count begins and once it has reached the limit.
  const mayRestart =
    socket.frameCount >= RATE.frames && performance.now() - socket.countedSince >= RATE.windowSeconds * 1000;
  if (!socket.frameCount || mayRestart)
    Object.assign(socket, { frameCount: 0, countedSince: Math.floor(performance.now()) });
  socket.frameCount += 1;
  return socket.frameCount;
}

/**
 * Gives the function that handles a frame from any socket. A feature's `frames` are `{ [type]: { [caller kind]: handler } }`.
 * A socket's frames are handled one after another, but for those marked `immediate`, whose handlers do not wait.
 */
export function createFrameListener({ handlers: featureHandlers, clock, logger }) {
  const pong = ({ socket }) => sendText(socket, encodeFrame('pong', { serverTime: clock.now() }));
  const handlers = { ...featureHandlers, ping: { immediate: true, captain: pong, staff: pong } };
  const inTurn = createTurns();

  function refuse(socket, frame, error) {
    const ref = [frame?.data?.clientId, frame?.data?.offerId].find((value) => typeof value === 'string');
    const { code, message } = refusalFor(error, logger).describe(socket.language);
    sendText(socket, encodeFrame('error', { code, message, frame: frame?.type, ref }));
  }

  return function onFrame(socket, text) {
    const count = countFrame(socket);
    if (count > 2 * RATE.frames) return socket.close(POLICY_VIOLATION, 'rate_limited');
    let frame;
    try {
      frame = readFrame(text);
      if (count > RATE.frames) throw new Refusal('rate_limited');
      const handler = handlers[frame.type];
      const handle = handler?.[socket.caller.kind];
      if (!handle || socket.signedOut) throw new Refusal('forbidden');
      const data = validate(framesToServer[frame.type], frame.data, socket.language);
      const call = { caller: socket.caller, data, socket: socket };
      if (handler.immediate) return handle(call);
      inTurn(socket, () => handle(call)).catch((error) => refuse(socket, frame, error));
    } catch (error) {
      refuse(socket, frame, error);
    }
  };
}

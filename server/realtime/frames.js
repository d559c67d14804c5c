import { framesToServer } from '@sekka/core/contract/index.js';
import { RATE } from '@sekka/core/rules/limits.js';
import { createTurns } from '@sekka/core/runtime/turns.js';
import { Refusal, refusalFor } from '../kernel/refusal.js';
import { validate } from '../kernel/validate.js';
import { encodeFrame, sendText } from './hub.js';

const POLICY_VIOLATION = 1008;

function readFrame(bytes) {
  try {
    const frame = JSON.parse(bytes.toString());
    if (typeof frame.type === 'string' && frame.type in framesToServer) return frame;
  } catch {
    // Refused below, like a frame of an unknown type.
  }
  throw new Refusal('invalid_frame');
}

/** Two numbers on the socket: a limiter's promise and timer for each frame would cost more than a position does. */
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
 * The `message` listener that all sockets share. A feature's `frames` are `{ [type]: { [caller kind]: handler } }`.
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

  return function onMessage(bytes) {
    const count = countFrame(this);
    if (count > 2 * RATE.frames) return this.close(POLICY_VIOLATION, 'rate_limited');
    let frame;
    try {
      frame = readFrame(bytes);
      if (count > RATE.frames) throw new Refusal('rate_limited');
      const handler = handlers[frame.type];
      const handle = handler?.[this.caller.kind];
      if (!handle || this.signedOut) throw new Refusal('forbidden');
      const data = validate(framesToServer[frame.type], frame.data, this.language);
      const call = { caller: this.caller, data, socket: this };
      if (handler.immediate) return handle(call);
      inTurn(this, () => handle(call)).catch((error) => refuse(this, frame, error));
    } catch (error) {
      refuse(this, frame, error);
    }
  };
}

import { SECOND } from '@sekka/core/rules/time.js';
import { coalesce } from '@sekka/server/kernel/coalesce.js';
import { isSimulated } from './riders.js';
import { sampleOrder } from './sampleOrder.js';

const FIRST_ORDER_MS = 3 * SECOND;
// Long enough to look at the wallet before the next offer covers it.
const PAUSE_MS = 45 * SECOND;

/** Plays the delivery platform: posts an order near each captain who is waiting for one. */
export function orderFeed({ server: { services }, platform, isOn }) {
  const { areas, captains, dispatch, logger, presence } = services;
  let waits = new Map();

  /** An order that nobody took would come back later and, in the end, alert operations. */
  async function withdrawIfUntaken(id) {
    const { status } = await platform.platformGetOrder({ params: { id } });
    if (status === 'offered') await platform.platformCancelOrder({ params: { id }, body: {} });
  }

  async function serve({ captainId, lat, lng }, wait) {
    const [captain, offer] = await Promise.all([captains.get(captainId), dispatch.pendingFor(captainId)]);
    if (offer || captain.availability !== 'online') wait.until = Date.now() + PAUSE_MS;
    if (isSimulated(captain) || lat === null || Date.now() < wait.until) return;

    wait.until = Date.now() + PAUSE_MS;
    if (wait.orderId) await withdrawIfUntaken(wait.orderId);
    const payment = wait.orderId && Math.random() < 0.25 ? 'prepaid' : 'cash';
    const body = sampleOrder({ area: await areas.getWithShape(captain.areaId), position: { lat, lng }, payment });
    wait.orderId = (await platform.platformCreateOrder({ body })).id;
  }

  const serveEveryone = coalesce(async () => {
    const positions = isOn() ? await presence.positions.view() : [];
    const waitOf = (captainId) => waits.get(captainId) ?? { until: Date.now() + FIRST_ORDER_MS };
    waits = new Map(positions.map(({ captainId }) => [captainId, waitOf(captainId)]));
    for (const position of positions) await serve(position, waits.get(position.captainId));
  });

  let round;
  const timer = setInterval(() => {
    round = serveEveryone().catch((err) => logger.warn({ err }, 'a sample order failed'));
  }, SECOND);
  return async () => {
    clearInterval(timer);
    await round;
  };
}

import { Refusal } from '../../kernel/refusal.js';

export function health({ db, bus }) {
  async function checkReady() {
    if (!bus.isListening()) throw new Refusal('unavailable');
    await db.raw('select 1').catch((cause) => {
      throw new Refusal('unavailable', {}, { cause });
    });
  }

  return { routes: { getHealth: () => ({ ok: true }), getReadiness: checkReady } };
}

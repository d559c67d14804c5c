import { randomUUID } from 'node:crypto';

export const IBAN = 'EG380019000500000000263180002';
export const MOBILE_WALLET = { kind: 'mobile_wallet', handle: '01012345678' };

export const deposit = (server, { id }, amountEgp) =>
  server.ops.opsRecordDeposit({ params: { id }, body: { amountEgp, receipt: randomUUID() } });

export const correct = (server, { id }, amountEgp, fields) =>
  server.ops.opsPostCorrection({ params: { id }, body: { type: 'earning', amountEgp, note: 'Extra 4 km', ...fields } });

export const tip = (server, { id }, amountEgp) => server.platform.platformTip({ params: { id }, body: { amountEgp } });

export const sendPayIn = async (captain, amountEgp) =>
  captain.api.sendPayIn({ body: { amountEgp, photoKey: await captain.uploadPhoto() } });

/** A new captain with this balance and, unless `method` is null, a payout method. */
export async function captainWith(server, balanceEgp, { method = MOBILE_WALLET, ...fields } = {}) {
  const captain = await server.newCaptain(fields);
  if (method) await captain.api.setPayoutMethod({ body: method });
  const amountPiastres = Math.round(balanceEgp * 100);
  await server.services.wallet.post([
    { captainId: captain.id, type: 'cash_adjust', amountPiastres, sourceKey: randomUUID() },
  ]);
  return captain;
}

/** Every item of a list route. */
export async function allOf(list, query = {}) {
  const { items, nextCursor } = await list({ query: { limit: 100, ...query } });
  return nextCursor ? [...items, ...(await allOf(list, { ...query, cursor: nextCursor }))] : items;
}

export const balanceOf = async (captain) => (await captain.api.getWallet()).balanceEgp;

export const recordResult = (server, { id }, body) => server.ops.opsRecordTransferResult({ params: { id }, body });

export async function erase(server, captain) {
  await captain.api.requestDeletion();
  await server.ops.opsEraseCaptain({ params: captain });
}

import { isDeepStrictEqual } from 'node:util';
import { methodChanged } from './messages.js';
import { presentMethod } from './present.js';
import { methodQueries } from './queries.js';

export function createPayoutMethods({ db, captains, notifications, wallet }) {
  const methods = methodQueries(db);
  return {
    /** A subquery of `captainId` and `account`: where each captain is paid now, and was paid before. */
    accounts: methods.accounts,

    async get(captainId) {
      const method = await methods.find(captainId);
      return method ? presentMethod(method) : null;
    },

    set: (captainId, { kind, handle, iban, bankName }) =>
      captains.withAccount(captainId, async () => {
        const method = { captainId, kind, account: handle ?? iban, bankName: bankName || null };
        if (!isDeepStrictEqual(method, await methods.find(captainId))) {
          await methods.save(method);
          const link = { to: 'payout_method' };
          await notifications.send({ captainId, kind: 'wallet', text: methodChanged(method), link });
          wallet.announce([method]);
        }
        return presentMethod(method);
      }),
  };
}

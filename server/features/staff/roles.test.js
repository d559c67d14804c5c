import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const STAFF_ROUTES = Object.keys(routes).filter(
  (name) => routes[name].path.startsWith('/ops/') && name !== 'opsSignIn',
);

/** Stated apart from the contract, so that a slip in a route's `roles` fails here. */
// prettier-ignore
const ONLY = {
  admin: ['opsListStaff', 'opsCreateStaff', 'opsUpdateStaff', 'opsResetPassword', 'opsListAudit', 'opsUpdateSettings',
    'opsListPlatformKeys', 'opsCreatePlatformKey', 'opsRevokePlatformKey', 'opsCreateArea', 'opsUpdateArea', 'opsPublishTerms'],
  support: ['opsGetBoard', 'opsCreateOrder', 'opsCancelOrder', 'opsGetApplication', 'opsGetPhoto',
    'opsApproveCaptain', 'opsSuspendCaptain', 'opsEraseCaptain', 'opsMoveCaptain', 'opsRecordIdentity', 'opsListLapsed',
    'opsListChatMessages', 'opsResolveTicket'],
  finance: ['opsRecordDeposit', 'opsCreatePayoutBatch', 'opsGetPayoutFile', 'opsImportPayoutResults', 'opsRecordTransferResult'],
};

/** The routes that turn this client away with `status`. No request names a real record, so none changes anything. */
async function refusedWith(status, client) {
  const refused = [];
  for (const name of STAFF_ROUTES.filter((each) => status === 401 || each !== 'opsSignOut')) {
    await client[name]({ params: {} }).catch((error) => error.status === status && refused.push(name));
  }
  return refused;
}

test('no staff route takes a missing token, a captain or the platform', async () => {
  for (const client of [server.api, server.platform, (await server.newCaptain()).api]) {
    assert.deepEqual(await refusedWith(401, client), STAFF_ROUTES);
  }
});

test('an admin is refused nothing', async () => assert.deepEqual(await refusedWith(403, server.ops), []));

for (const role of ['support', 'finance']) {
  test(`${role} is refused what is not its own`, async () => {
    const refused = await refusedWith(403, await server.newStaff(role));
    assert.deepEqual(
      refused,
      STAFF_ROUTES.filter((name) => !routes[name].roles.includes(role)),
    );
    assert.deepEqual(
      Object.values(ONLY)
        .flat()
        .filter((name) => !refused.includes(name)),
      ONLY[role],
    );
  });
}

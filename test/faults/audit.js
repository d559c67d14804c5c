import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { OPENING_PIASTRES } from './world.js';

// Each order earns 40, less 4 of commission and the 50 of cash that the captain keeps.
const ORDER_PIASTRES = 4000 - 400 - 5000;

const lines = (steps) => steps.map(({ id, status, captainId }) => `${id} ${status} ${captainId}`).sort();

/** Holds the database to what the platform and the phones were told. */
export async function audit(t, { db, files, members }, record) {
  await t.test(
    'the steps stored are exactly those acknowledged, so none is lost and no order was held twice',
    async () => {
      const stored = db('orderEvents').where({ kind: 'status', actor: 'captain' });
      assert.deepEqual(lines(await stored.select('orderId as id', 'status', 'captainId')), lines(record.steps));
      assert.equal(record.steps.length, 5 * record.posts.length);
      assert.deepEqual(
        record.refusals.filter((code) => code !== 'offer_expired'),
        [],
      );
    },
  );

  await t.test('every order is delivered with both its photos, and nobody is left holding one', async () => {
    const orders = await db('orders').select('status', 'pickupPhotoKey', 'dropPhotoKey');
    assert.deepEqual(
      orders.map(({ status }) => status),
      Array(record.posts.length).fill('delivered'),
    );
    for (const key of orders.flatMap((order) => [order.pickupPhotoKey, order.dropPhotoKey])) {
      assert.ok((await buffer(await files.store.read(key))).length);
    }
    assert.deepEqual(await db('captains').where({ availability: 'on_delivery' }), []);
    assert.deepEqual(await db('offers').where({ response: 'pending' }), []);
  });

  await t.test('every ledger adds up', async () => {
    for (const { id: captainId } of members) {
      const total = async (table, column) => (await db(table).where({ captainId }).sum(column).first()).sum ?? 0;
      const delivered = record.steps.filter((step) => step.captainId === captainId && step.status === 'delivered');
      const expected =
        OPENING_PIASTRES + delivered.length * ORDER_PIASTRES - (await total('transfers', 'amountPiastres'));
      assert.equal(await total('walletTransactions', 'amountPiastres'), expected);
      assert.equal(await total('wallets', 'balancePiastres'), expected);
    }
  });
}

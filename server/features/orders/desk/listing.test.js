import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { allPages } from '@sekka/core/client/allPages.js';
import { acceptedOrder, cancelOrder, postOrder, stepTo, workingCaptain } from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';
import * as migration from '../../../db/migrations/101_order_lists.js';

const server = await startTestServer();
after(server.stop);

const idsOf = (orders) => orders.map(({ id }) => id);
const listedBy = (route) => async (query, orders) =>
  assert.deepEqual(idsOf(await allPages(route, query)), idsOf(orders), JSON.stringify(query));
const staffSee = listedBy(server.ops.opsListOrders);
const platformSees = listedBy(server.platform.platformListOrders);

test('orders are listed by Cairo date, outcome, flag, area and number', async () => {
  await server.setClock('2027-03-01T21:55:00Z');
  const captain = await workingCaptain(server);
  const delivered = await acceptedOrder(server, captain);
  const lost = await postOrder(server);
  await server.setClock('2027-03-01T22:00:01Z');
  await stepTo(captain, delivered, 'delivered', { cashEgp: 240, note: 'مفيش فكة' });
  const cancelled = await cancelOrder(server, await postOrder(server));
  await server.advance(20 * 60);

  await staffSee({ from: '2027-03-01', to: '2027-03-01' }, [lost, delivered]);
  await staffSee({ from: '2027-03-02' }, [cancelled]);
  await staffSee({ from: '2027-03-02', dated: 'closed' }, [lost, cancelled, delivered]);
  for (const [outcome, order] of Object.entries({ lost, cancelled, delivered })) await staffSee({ outcome }, [order]);
  await staffSee({ status: 'cancelled' }, [cancelled, lost]);
  for (const flag of ['cash_difference', 'any']) await staffSee({ flag }, [delivered]);
  await staffSee({ flag: 'late_step' }, []);
  await staffSee({ areaId: captain.area.id, q: 'كشري', to: '2027-03-01' }, [delivered]);

  await platformSees({ externalId: lost.externalId }, [lost]);
  await platformSees({ externalId: lost.externalId.slice(0, -1) }, []);
  await platformSees({ status: 'cancelled', to: '2027-03-01' }, [lost]);
  await platformSees({ from: lost.createdAt, to: cancelled.createdAt }, [cancelled, lost]);
  await assert.rejects(server.platform.platformListOrders({ query: { from: '1/3/2027' } }), { status: 400 });
});

test('a search reads a name with or without its article, in Persian letters or with ligatures', async () => {
  const plain = await postOrder(server, { storeName: 'فول الشرقاوي', customerName: 'Mona Elsayed' });
  const pasted = await postOrder(server, { storeName: 'کبدة شرقاوی - السـ\ufefcم' });
  for (const q of ['شرقاوي', 'الشرقاوى', 'شرقاوی']) await staffSee({ q }, [pasted, plain]);
  for (const q of ['كبده', 'السلام', 'س\ufefcم']) await staffSee({ q }, [pasted]);
  await staffSee({ q: 'sayed mona' }, [plain]);
  await staffSee({ q: '!?' }, []);
});

test('the upgrade respells words that were indexed with Persian letters or ligatures', async () => {
  const order = await postOrder(server);
  const { seq } = await server.services.orders.get(order.id);
  await server.db.transaction(async () => {
    await migration.down(server.db);
    await server.db.raw('update order_search set words = beginnings_of(?) where seq = ?', [
      ['مکاوی', 'ح\ufefcوه'],
      seq,
    ]);
    await migration.up(server.db);
  });
  await staffSee({ q: 'مكاوي حلاوة' }, [order]);
});

test('a search with very many matches stops early, and its cursor leads to the rest', async () => {
  const area = await server.newArea();
  const copied = `request_hash, area_id, store_name, store_lat, store_lng, drop_lat, drop_lng, drop_address, distance_km,
    weight_kg, items, earning_piastres, commission_pct, cash_to_store_piastres, cash_to_collect_piastres, status,
    status_at, created_at, closed_at`;
  async function postMany(count, fields) {
    const { id, storeName } = await cancelOrder(server, await postOrder(server, fields));
    await server.db.raw(
      `with copies as (
         insert into orders (external_id, ${copied})
         select store_name || n, ${copied} from orders, generate_series(1, ${count}) n where id = ? order by n returning seq
       ) insert into order_search select seq, ?::tsvector from copies`,
      [id, storeName],
    );
  }
  const oldest = await postOrder(server, { at: area.centre, storeName: 'zalabia' });
  await postMany(1000, { at: area.centre, storeName: 'bakery' });
  await postMany(10_000, { storeName: 'zalabia' });

  const numbersOf = ({ items }) => items.map(({ externalId }) => externalId);
  const search = (query) => server.ops.opsListOrders({ query: { q: 'zalabia', limit: 2, ...query } });
  const first = await search();
  assert.deepEqual(numbersOf(first), ['zalabia10000', 'zalabia9999']);
  assert.deepEqual(numbersOf(await search({ cursor: first.nextCursor })), ['zalabia9998', 'zalabia9997']);
  assert.deepEqual((await search({ areaId: area.id })).items, []);
  await staffSee({ q: 'zalabia', areaId: area.id }, [oldest]);
  await assert.rejects(search({ cursor: btoa('["x"]') }), { code: 'invalid_cursor' });
});

export function demandQueries(db) {
  const between = ([from, to]) => db('hourlyOrders').where('cairoDate', '>=', from).where('cairoDate', '<', to);
  return {
    /** Adds the orders created up to `until` that were not counted before. */
    count: (ordersView, until) =>
      db.transaction(async () => {
        const { upToSeq } = await db('countedOrders').forUpdate().first();
        const { max } = await ordersView()
          .where('seq', '>', upToSeq)
          .where('createdAt', '<=', until)
          .max('seq')
          .first();
        if (!max) return;
        await db('countedOrders').update({ upToSeq: max });
        await db.raw(
          `insert into hourly_orders as counted
           select area_id, wall::date, extract(hour from wall), count(*)
           from ? fresh, timezone('Africa/Cairo', created_at) wall group by 1, 2, 3
           on conflict (area_id, cairo_date, hour) do update set orders = counted.orders + excluded.orders`,
          [ordersView().whereBetween('seq', [upToSeq + 1, max])],
        );
      }),

    byArea: (dates) =>
      between(dates).groupBy('areaId').select('areaId').sum({ orders: 'orders' }).min({ firstDate: 'cairoDate' }),
    ofArea: (areaId, dates) => between(dates).where({ areaId }).orderBy('cairoDate'),
  };
}

export function gridQueries({ db, presence }) {
  const inArea = (table, areaId) => (areaId ? table.where({ areaId }) : table);

  /** A column's sum for each weekday and hour, from the date `from` up to `until`, which is `{ date, hour }`. */
  const sums = (table, column, { areaId, from, until }) =>
    inArea(table, areaId)
      .whereBetween('cairoDate', [from, until.date])
      .whereRaw('(cairo_date, hour) < (?, ?)', [until.date, until.hour])
      .select(db.raw('extract(dow from cairo_date)::int as weekday'), 'hour')
      .sum({ sum: column })
      .groupByRaw('1, 2');

  return {
    firstOrderDate: async (areaId) => (await inArea(db('hourlyOrders'), areaId).min('cairoDate').first()).min,
    orders: (range) => sums(db('hourlyOrders'), 'orders', range),
    onlineSeconds: (range) => sums(presence.onlineTime.byHour(), 'seconds', range),
  };
}

export const shortageQueries = ({ db, captains, orders, presence }) => ({
  /** The areas that have orders waiting: how many, roughly where, and how many captains are free for them. */
  waiting: (times) =>
    db.rows(
      `select waiting.*, (
         select count(*) from :positions place join :captains captain on captain.id = captain_id
         where place.area_id = waiting.area_id and availability = 'online'
           and lat is not null and not mocked and seen_at > :seenSince
       ) as free_captains
       from (
         select area_id, count(*) as waiting_orders,
           round(cast(avg(store_lat) as numeric), 2) as lat, round(cast(avg(store_lng) as numeric), 2) as lng
         from :searching searching where ready_at is null or ready_at <= :readyBy group by area_id
       ) waiting
       order by waiting_orders desc`,
      { ...times, positions: presence.positions.view(), captains: captains.view(), searching: orders.searchingView() },
    ),
});

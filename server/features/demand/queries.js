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
    deleteBefore: (date) => db('hourlyOrders').where('cairoDate', '<', date).delete(),

    byArea: (dates) =>
      between(dates).groupBy('areaId').select('areaId').sum({ orders: 'orders' }).min({ firstDate: 'cairoDate' }),
    ofArea: (areaId, dates) => between(dates).where({ areaId }).orderBy('cairoDate'),
  };
}

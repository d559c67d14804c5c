/** A span is a stretch of time that a captain spent in one area without going offline. */
export const spanQueries = (db) => ({
  open: (captainId, areaId, startedAt) => db('onlineSpans').insert({ captainId, areaId, startedAt }),
  close: (captainId, at) =>
    db('onlineSpans')
      .where({ captainId, endedAt: null })
      .update({ endedAt: db.raw('greatest(started_at, counted_until, ?)', [at]) }),

  sums: {
    byDay: () => db.view('onlineDays', ['cairoDate', 'areaId', 'seconds']),
    byHour: () => db.view('onlineHours', ['cairoDate', 'hour', 'areaId', 'seconds']),
    byCaptain: () => db.view('captainOnlineDays', ['cairoDate', 'areaId', 'captainId', 'seconds']),
  },

  /** Adds what has not been counted of some spans, up to `until`, to the sums. Gives how many spans that was. */
  async addToSums(areas, until, limit) {
    const addTo = (table, key) =>
      `insert into ${table} as counted (${key}, seconds) select ${key}, sum(seconds) from hours group by ${key}
       on conflict (${key}) do update set seconds = counted.seconds + excluded.seconds`;
    const [{ count }] = await db.rows(
      `with due as (
         select id, captain_id, area_id, coalesce(counted_until, started_at) as since, coalesce(ended_at, :until) as until
         from online_spans
         where (ended_at is null or counted_until is distinct from ended_at)
           and (ended_at is not null or coalesce(counted_until, started_at) < :until)
         limit :limit for no key update skip locked
       ), marked as (
         update online_spans set counted_until = due.until from due where online_spans.id = due.id
       ), hours as (
         select captain_id, area_id, cast(wall as date) as cairo_date, extract(hour from wall) as hour,
           round(extract(epoch from least(until, hour_start + interval '1 hour')))
             - round(extract(epoch from greatest(since, hour_start))) as seconds
         from due, generate_series(date_trunc('hour', since, 'UTC'), until, interval '1 hour') hour_start,
           timezone('Africa/Cairo', hour_start) wall
         where hour_start < until and exists (select from :areas area where area.id = area_id)
       ), by_hour as (${addTo('online_hours', 'area_id, cairo_date, hour')}
       ), by_day as (${addTo('online_days', 'area_id, cairo_date')}
       ), by_captain as (${addTo('captain_online_days', 'captain_id, area_id, cairo_date')})
       select count(*) from due`,
      { areas, until, limit },
    );
    return count;
  },

  async onlineMs(windows) {
    const rows = await db.rows(
      `select (
         select coalesce(sum(extract(epoch from least(ended_at, w.until) - greatest(started_at, w.since))), 0) * 1000
         from online_spans
         where captain_id = w.id and coalesce(ended_at, 'infinity') > w.since and started_at < w.until
           and w.since < w.until
       ) as ms
       from unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) with ordinality w (id, since, until, place)
       order by place`,
      ['captainId', 'from', 'to'].map((field) => windows.map((window) => window[field])),
    );
    return rows.map(({ ms }) => ms);
  },
});

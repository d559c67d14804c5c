export const up = (knex) =>
  knex.raw(`
    -- The { id, start, end } of the captain's latest check-ins, so that accepting an order needs no query for its shift.
    alter table captains add checked_in_to jsonb not null default '[]';
    update captains set checked_in_to = running.bookings
    from (
      select captain_id, jsonb_agg(jsonb_build_object('id', id, 'start', starts_at, 'end', ends_at)) as bookings
      from shift_bookings where live and status = 'checked_in' group by captain_id
    ) running
    where id = running.captain_id;
  `);

export const down = (knex) => knex.raw('alter table captains drop checked_in_to');

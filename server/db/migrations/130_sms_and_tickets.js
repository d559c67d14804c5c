export const up = (knex) =>
  knex.raw(`
    create table sms_days (
      cairo_date date primary key,
      sent integer not null check (sent >= 0)
    );

    -- The contract lists the kinds of alert.
    alter table alerts drop constraint if exists alerts_kind_check, add position_at timestamptz;

    alter table tickets
      add booking_id uuid,
      add position_at timestamptz,
      -- The alert that an emergency or an accident raised, or rang again.
      add alert_key text;
    update tickets set alert_key = (
      select key from alerts
      where alerts.captain_id = tickets.captain_id and alerts.kind = tickets.category
        and (key = 'ticket:' || tickets.id or alerts.created_at <= tickets.created_at)
      order by seq desc limit 1
    ) where category in ('emergency', 'accident');
  `);

export const down = (knex) =>
  knex.raw(`
    drop table sms_days;
    alter table alerts drop position_at;
    alter table tickets drop booking_id, drop position_at, drop alert_key;
  `);

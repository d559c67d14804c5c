export const up = (knex) =>
  knex.raw(`
    alter table shifts add max_passed_offers smallint check (max_passed_offers >= 0);

    alter table shift_bookings
      -- Why a checked-in captain's time is not counting now, since when, and how much did not count before that.
      add absence text check (absence in ('offline', 'mocked', 'outside')),
      add absence_changed_at timestamptz,
      add absent_ms integer not null default 0 check (absent_ms >= 0),
      -- When the area closed under a running shift. The rest of it counts as attended.
      add cut_short_at timestamptz,
      add passed_offers integer not null default 0,
      add guarantee_loss text;

    update shift_bookings booking
    set absent_ms = extract(epoch from booking.ends_at - booking.starts_at) * 10 * (100 - attendance_pct),
      guarantee_loss = case when attendance_pct < min_attendance_pct then 'low_attendance' end
    from shifts where shifts.id = shift_id and status = 'completed';

    -- A running shift keeps the attendance that it has so far.
    update shift_bookings booking
    set absence = case when availability = 'offline' then 'offline' end,
      absence_changed_at = least(ends_at, greatest(starts_at, checked_in_at, availability_since))
    from captains where captains.id = captain_id and booking.status = 'checked_in';

    update shift_bookings booking
    set absent_ms = 1000 * extract(epoch from absence_changed_at - starts_at - (
      select coalesce(sum(greatest(
        interval '0', least(ended_at, absence_changed_at) - greatest(started_at, starts_at, checked_in_at)
      )), interval '0')
      from online_spans span where span.captain_id = booking.captain_id and coalesce(ended_at, 'infinity') > starts_at
    ))
    where status = 'checked_in';
  `);

export const down = (knex) =>
  knex.raw(`
    alter table shift_bookings drop absence, drop absence_changed_at, drop absent_ms, drop cut_short_at,
      drop passed_offers, drop guarantee_loss;
    alter table shifts drop max_passed_offers;
  `);

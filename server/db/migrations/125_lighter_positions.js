// PostgreSQL reads the old row for these keys on every update, though a position never changes either of them.
export const up = (knex) =>
  knex.raw('alter table positions drop constraint positions_captain_id_fkey, drop constraint positions_area_id_fkey');

export const down = (knex) =>
  knex.raw(
    'alter table positions add foreign key (captain_id) references captains, add foreign key (area_id) references areas',
  );

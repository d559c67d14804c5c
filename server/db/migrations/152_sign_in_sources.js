export const up = (knex) =>
  knex.raw(`
    alter table staff_sign_in_tries
      -- Where the guesses came from: a hash of a network address, or of a browser that has signed in before.
      add source text not null default '',
      drop constraint staff_sign_in_tries_pkey,
      add primary key (source, email);
  `);

export const down = (knex) =>
  knex.raw('truncate staff_sign_in_tries; alter table staff_sign_in_tries drop source, add primary key (email)');

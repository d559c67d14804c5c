export const up = (knex) =>
  knex.raw(`
    -- A captain's word, with a photo of the receipt, that they have paid cash in.
    create table pay_ins (
      id uuid primary key,
      seq bigint generated always as identity unique,
      captain_id uuid not null references captains,
      amount_piastres bigint not null check (amount_piastres > 0),
      photo_key text not null,
      status text not null default 'waiting' check (status in ('waiting', 'confirmed', 'rejected')),
      -- Why finance turned it down.
      reason text,
      created_at timestamptz not null,
      decided_at timestamptz check ((decided_at is null) = (status = 'waiting'))
    );
    create index on pay_ins (captain_id, seq);
    create index on pay_ins (status, seq);

    -- Stopped by us before it reached the bank, so its failure says nothing about the account.
    alter table transfers add called_off boolean not null default false;
  `);

export const down = (knex) => knex.raw('drop table pay_ins; alter table transfers drop called_off');

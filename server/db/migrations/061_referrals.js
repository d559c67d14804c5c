export const up = (knex) =>
  knex.raw(`
    create table referrals (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      inviter_id uuid not null references captains,
      invitee_type text not null check (invitee_type in ('captain', 'partner')),
      invitee_id uuid unique references captains check (invitee_id <> inviter_id),
      invitee_phone text,
      -- A keyed hash, which outlives an erased phone so that the same number never earns a second reward.
      phone_hash text not null,
      reward_piastres bigint not null check (reward_piastres >= 0),
      status text not null default 'pending' check (status in ('pending', 'rewarded')),
      created_at timestamptz not null,
      unique (invitee_type, phone_hash),
      unique (invitee_type, invitee_phone)
    );
    create index on referrals (inviter_id, seq);
  `);

export const down = (knex) => knex.raw('drop table referrals');

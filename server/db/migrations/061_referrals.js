const totalling = (change, rows, sign) => `
  create trigger total_${change}_${rows} after ${change} on referrals referencing ${rows} table as changed
    for each statement execute function add_to_referral_totals('${sign}');`;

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

    -- Kept by the database, so that reading them does not slow down for someone who invites thousands.
    create table referral_totals (
      inviter_id uuid primary key references captains,
      captains_count integer not null,
      partners_count integer not null,
      earned_piastres bigint not null
    );

    create function add_to_referral_totals() returns trigger language plpgsql as $$
    declare
      sign integer := tg_argv[0];
    begin
      insert into referral_totals as total
      select inviter_id,
        sign * count(*) filter (where invitee_type = 'captain'),
        sign * count(*) filter (where invitee_type = 'partner'),
        sign * coalesce(sum(reward_piastres) filter (where status = 'rewarded'), 0)
      from changed group by inviter_id order by inviter_id
      on conflict (inviter_id) do update set
        captains_count = total.captains_count + excluded.captains_count,
        partners_count = total.partners_count + excluded.partners_count,
        earned_piastres = total.earned_piastres + excluded.earned_piastres;
      return null;
    end $$;
    ${totalling('insert', 'new', 1)}
    ${totalling('update', 'new', 1)}
    ${totalling('update', 'old', -1)}
    ${totalling('delete', 'old', -1)}
  `);

export const down = (knex) => knex.raw('drop table referral_totals, referrals; drop function add_to_referral_totals');

export const up = (knex) =>
  knex.raw(`
    create table tickets (
      id uuid primary key default gen_random_uuid(),
      number bigint generated always as identity (start with 1001),
      captain_id uuid not null references captains,
      category text not null,
      -- 0 comes first in the queue.
      urgency smallint not null,
      note text not null default '',
      preview text not null default '',
      order_id uuid references orders,
      transaction_id uuid,
      photo_key text,
      about jsonb not null,
      position jsonb,
      -- Set where one cause must open no second ticket.
      source_key text unique,
      ticket_status text not null default 'open' check (ticket_status in ('open', 'resolved')),
      waiting_since timestamptz,
      occurred_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index on tickets (urgency, waiting_since, number) where waiting_since is not null;
    create index on tickets (updated_at, number);
    create index on tickets (updated_at, number) where ticket_status = 'open';
    create index on tickets (captain_id, updated_at, number);

    create table chat_messages (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      captain_id uuid not null references captains,
      ticket_id uuid not null references tickets on delete cascade,
      client_id text,
      sender text not null check (sender in ('captain', 'agent')),
      agent_name text,
      kind text not null check (kind in ('text', 'opened', 'resolved')),
      body text not null,
      read boolean not null,
      created_at timestamptz not null,
      unique (captain_id, client_id)
    );
    create index on chat_messages (captain_id, seq);
    create index on chat_messages (captain_id) where not read;
    create index on chat_messages (ticket_id);
  `);

export const down = (knex) => knex.raw('drop table chat_messages, tickets');

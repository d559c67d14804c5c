export const up = (knex) =>
  knex.raw(`
    -- The vehicle that support has entered for a working captain, until its licence is accepted.
    alter table captains add pending_vehicle_type text check (pending_vehicle_type in ('motorbike', 'car'));

    alter table documents
      drop constraint documents_captain_id_kind_key,
      -- A licence counts only for the vehicle that it was photographed for.
      add vehicle_type text,
      add plate text,
      add expires_on date,
      -- The Cairo date on which the captain was last told of that expiry.
      add reminded_on date,
      -- The accepted photo that a retake replaces. It is kept until the retake is accepted.
      add earlier_file_key text,
      -- Why the photo before this one was rejected.
      add earlier_reject_reason text;
    update documents set vehicle_type = captains.vehicle_type
    from captains where captains.id = captain_id and kind = 'vehicle_licence';
    create unique index one_document_of_a_kind on documents (captain_id, kind, coalesce(vehicle_type, ''));
    create index on documents (plate) where plate is not null;
    create index on documents (expires_on) where expires_on is not null;
    create index on documents (uploaded_at) where status = 'uploaded';

    -- The hash is keyed by the server's secret, so a dump cannot be searched for a number.
    create table national_ids (
      captain_id uuid primary key references captains,
      number_hash text not null
    );
    create index on national_ids (number_hash);

    -- Every account that a captain has named for their pay, so that changing it does not hide a match.
    create table payout_accounts (
      captain_id uuid not null references captains,
      account text not null,
      primary key (captain_id, account)
    );
    insert into payout_accounts
    select captain_id, account from payout_methods union select captain_id, account from transfers where account is not null;
    create index on payout_accounts (account);
  `);

export const down = (knex) =>
  knex.raw(`
    drop index documents_uploaded_at_idx;
    drop table national_ids, payout_accounts;
    delete from documents using captains
    where captains.id = captain_id and documents.vehicle_type <> captains.vehicle_type;
    alter table documents
      drop vehicle_type, drop plate, drop expires_on, drop reminded_on, drop earlier_file_key, drop earlier_reject_reason,
      add unique (captain_id, kind);
    alter table captains drop pending_vehicle_type;
  `);

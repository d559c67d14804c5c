import { randomUUID } from 'node:crypto';
import { square } from '../server.js';

// An area is about 8 km across.
const HALF_SIDE = 0.04;

export function pointIn({ centre }) {
  const near = (degrees) => degrees + (Math.random() * 2 - 1) * HALF_SIDE;
  return { lat: near(centre.lat), lng: near(centre.lng) };
}

async function createArea({ areas }, index) {
  const centre = { lat: 23 + (index % 40) * 0.1, lng: 29 + Math.floor(index / 40) * 0.1 };
  const names = { nameAr: `حي ${index + 1}`, nameEn: `District ${index + 1}` };
  const { id } = await areas.create({ governorateId: 26, ...names, open: true, polygon: square(centre, HALF_SIDE) });
  return { id, centre };
}

/**
 * Fills a test server's database, once, with open areas and with captains who are signed in and online, spread evenly
 * over them. Gives the `areas` as `{ id, centre }` and the `members` as `{ id, session, areaId, lat, lng }`.
 */
export async function seedFleet({ db, now, services }, counts) {
  const areas = await Promise.all(Array.from({ length: counts.areas }, (_, index) => createArea(services, index)));
  const members = Array.from({ length: counts.captains }, (_, index) => {
    const area = areas[index % areas.length];
    return { id: randomUUID(), session: randomUUID(), areaId: area.id, ...pointIn(area) };
  });

  await db.raw(
    `with member as (
       select *, row_number() over () as n, cast(:now as timestamptz) as now
       from jsonb_to_recordset(:members) as member (id uuid, session uuid, "areaId" uuid)
     ), captain as (
       insert into captains (id, phone, name, vehicle_type, governorate_id, area_id, status, training_passed,
         terms_version, invite_code, availability, availability_since, submitted_at, created_at)
       select id, '+2012' || lpad(n::text, 8, '0'), 'أحمد سمير', 'motorbike', 26, "areaId", 'approved', true,
         1, 'F' || n, 'online', now, now, now
       from member
     ), signed_in as (
       insert into sessions (id, captain_id, created_at) select session, id, now from member
     ), online as (
       insert into online_spans (captain_id, area_id, started_at) select id, "areaId", now from member
     )
     insert into positions (captain_id, area_id, seen_at) select id, "areaId", now from member`,
    { members: JSON.stringify(members), now: now() },
  );
  await db.raw('analyze captains, sessions, online_spans, positions');
  return { areas, members };
}

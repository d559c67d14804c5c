import { PLATFORM_KEY, STAFF_LOGIN, TEST_CAPTAINS } from '../logins.js';
import { makeCaptain } from '../makeCaptain.js';
import { SEED_AREAS } from './areas.js';

/** Areas, the commission and the test logins, once for each database. */
export async function seedBasics(services) {
  const { areas, platformKeys, settings, staff } = services;
  if (await staff.findByEmail(STAFF_LOGIN.email)) return;

  await staff.create({ ...STAFF_LOGIN, name: 'منى عادل', role: 'admin' });
  await platformKeys.create('Dev platform', PLATFORM_KEY);
  await settings.update({ commissionPct: 10, waitPayEgpPerMinute: 0.5 });
  const created = [];
  for (const area of SEED_AREAS) created.push(await areas.create(area));
  for (const { label: _label, ...captain } of TEST_CAPTAINS) {
    await makeCaptain(services, { ...captain, areaId: created[0].id });
  }
}

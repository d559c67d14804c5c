import { randomInt } from 'node:crypto';

async function unusedPhone(captains) {
  const phone = `+2015${String(randomInt(10 ** 8)).padStart(8, '0')}`;
  return (await captains.findByPhone(phone)) ? unusedPhone(captains) : phone;
}

/** An approved, trained, offline captain with an empty wallet, unless `fields` say otherwise. */
export async function makeCaptain({ clock, areas, captains, terms }, fields) {
  return captains.create({
    phone: await unusedPhone(captains),
    name: 'أحمد سمير',
    vehicleType: 'motorbike',
    governorateId: (await areas.get(fields.areaId)).governorateId,
    status: 'approved',
    trainingPassed: true,
    termsVersion: await terms.currentVersion(),
    submittedAt: clock.now(),
    ...fields,
  });
}

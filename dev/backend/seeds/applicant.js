import { makeApplicant } from '../makeApplicant.js';

const APPLICANT = { phone: '+201000000009', name: 'مصطفى إبراهيم' };

export async function seedApplicant(services) {
  if (await services.captains.findByPhone(APPLICANT.phone)) return;
  const { items } = await services.areas.list({ limit: 1 });
  await makeApplicant(services, { ...APPLICANT, areaId: items[0].id });
}

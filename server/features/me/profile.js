import { isApplying } from '@sekka/core/rules/accounts/documents.js';
import { inPiastres } from '@sekka/core/rules/money.js';
import { Refusal } from '../../kernel/refusal.js';

export function createProfile({ events, areas, captains }) {
  /** Listeners of `captain.area_changing` may refuse the move. */
  async function placeIn(captain, areaId, governorateId) {
    const area = await areas.get(areaId);
    if (governorateId && governorateId !== area.governorateId) throw new Refusal('area_not_in_governorate');
    if (area.id !== captain.areaId) {
      if (!area.open) throw new Refusal('area_closed');
      if (captain.availability === 'on_delivery') throw new Refusal('on_delivery');
      await events.emit('captain.area_changing', { captain, areaId: area.id });
    }
    return { areaId: area.id, governorateId: area.governorateId };
  }

  return {
    update: (captainId, changes) =>
      captains.withAccount(captainId, async (captain) => {
        const { name, vehicleType, areaId } = { ...captain, ...changes };
        if (vehicleType !== captain.vehicleType) {
          if (!isApplying(captain)) throw new Refusal('vehicle_locked');
          await events.emit('applicant.chose_vehicle', { captain, vehicleType });
        }
        if (name !== captain.name) {
          if (!isApplying(captain)) throw new Refusal('name_locked');
          await events.emit('applicant.renamed', { captain });
        }
        const place = areaId && (await placeIn(captain, areaId, changes.governorateId));
        return captains.update(captainId, { ...inPiastres(changes), ...place });
      }),
  };
}

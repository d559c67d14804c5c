import { Refusal } from '../../kernel/refusal.js';

const refuseNumber = (code) => new Refusal(code, {}, { fields: ['phone'] });

/** What support may change about an account. `note` adds the old values to the audit log. */
export function createCorrections({ db, events, captains, documents }, deletion) {
  async function freeNumber(owner, replacesSignUp) {
    if (owner.status !== 'pending_docs' || owner.submittedAt) throw refuseNumber('number_taken');
    if (!replacesSignUp) throw refuseNumber('number_has_sign_up');
    await deletion.erase(owner, 'account_moved');
  }

  return {
    correct: (captainId, { name, vehicleType }, note) =>
      captains.withAccount(captainId, async (before) => {
        const was = { name: before.name, vehicleType: before.pendingVehicleType ?? before.vehicleType };
        note({ was });
        const captain = name ? await captains.update(captainId, { name }) : before;
        if (!vehicleType || vehicleType === was.vehicleType) return captain;
        if (captain.availability === 'on_delivery') throw new Refusal('captain_on_delivery');
        return documents.retakes.changeVehicle(captain, vehicleType);
      }),

    move: (captainId, { phone, replacesSignUp }, note) =>
      db.transaction(async () => {
        // A sign-in locks its number before its captain, so this does too. One that is under way on the old number
        // then either finishes first and is ended here, or finds the number free.
        await captains.lockPhone((await captains.get(captainId)).phone ?? phone);
        const owner = await captains.lockPhone(phone);
        if (owner?.id === captainId) throw refuseNumber('same_number');
        if (owner) await captains.withLock(owner.id, (locked) => freeNumber(locked, replacesSignUp));

        return captains.withAccount(captainId, async ({ phone: from }) => {
          const captain = await captains.update(captainId, { phone });
          await events.emit('captain.phone_changed', { captain, from });
          note({ oldNumber: from, newNumber: phone });
          return captain;
        });
      }),
  };
}

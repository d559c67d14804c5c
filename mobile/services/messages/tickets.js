import { URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { createStore } from 'zustand/vanilla';

/** Reports and emergencies. Each has a lane of its own in the outbox, so it waits behind no step and no photo. */
export function createTickets({ adapters, api, clock, location, outbox, storage }) {
  /** When the server last confirmed an emergency. */
  const store = createStore(() => ({ emergencySentAt: null }));
  let saved = null;

  /** `meta.ticket` is what the chat shows of it until the server has it. */
  function entryFor(route, ticket, fields) {
    const id = adapters.newId();
    const { position, fixedAt } = location.store.getState();
    const isPlaced = position && URGENT_CATEGORIES.includes(ticket.category);
    const body = {
      ...fields,
      clientId: id,
      occurredAt: new Date(clock.now()).toISOString(),
      ...(isPlaced && { position, positionAt: new Date(fixedAt).toISOString() }),
    };
    return { id, lane: `ticket:${id}`, route, request: { body }, meta: { ticket } };
  }

  function noteEmergency({ createdAt }) {
    store.setState({ emergencySentAt: createdAt });
    saved?.write(createdAt);
  }

  outbox.onConfirmed(({ entry, reply }) => entry.route === 'raiseEmergency' && noteEmergency(reply ?? entry));

  return {
    store,

    /** Resolves once it is saved on the phone. */
    report: (report, { about, photoUri }) =>
      outbox.add({
        ...entryFor('createReport', { category: report.category, note: report.note, about }, report),
        photo: photoUri && { uri: photoUri, field: 'photoKey' },
      }),

    /** A phone too full to save it still sends it. It rejects only if neither could be done. */
    raiseEmergency(orderId) {
      const entry = entryFor('raiseEmergency', { category: 'emergency', note: '', about: {} }, { orderId });
      const sendUnsaved = () => api.raiseEmergency({ ...entry.request, idempotencyKey: entry.id }).then(noteEmergency);
      return outbox.add(entry).catch(sendUnsaved);
    },

    async open(captainId) {
      saved = storage.cache(`emergency:${captainId}`, 1);
      store.setState({ emergencySentAt: await saved.read() });
    },

    close() {
      saved = null;
    },
  };
}

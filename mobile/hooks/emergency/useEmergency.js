import { MINUTE } from '@sekka/core/rules/time.js';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useServerTime } from '../useCountdown.js';

/** After this, an old alert must not pass for one about what is happening now. */
const SENT_SHOWS_MS = 15 * MINUTE;

/** `entry` is an alert that the server does not have yet, and `sentAt` the time of one that it lately confirmed. */
export function useEmergency() {
  const { outbox, tickets } = useServices();
  const entry = useStore(outbox.store, ({ entries }) => entries.find(({ route }) => route === 'raiseEmergency'));
  const { emergencySentAt } = useStore(tickets.store);
  const isRecent = useServerTime((now) => now - Date.parse(emergencySentAt) < SENT_SHOWS_MS);
  return { entry, sentAt: isRecent ? emergencySentAt : null };
}

import { MINUTE } from '@sekka/core/rules/time.js';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useServerTime } from '../useCountdown.js';

/** An alert shows as sent for only this long, so that it is not mistaken for one about a new emergency. */
const SENT_SHOWS_MS = 15 * MINUTE;

/** `entry` is an alert that the server does not have yet, and `sentAt` the time of one that it lately confirmed. */
export function useEmergency() {
  const { outbox, tickets } = useServices();
  const entry = useStore(outbox.store, ({ entries }) => entries.find(({ route }) => route === 'raiseEmergency'));
  const { emergencySentAt } = useStore(tickets.store);
  const isRecent = useServerTime((now) => now - Date.parse(emergencySentAt) < SENT_SHOWS_MS);
  return { entry, sentAt: isRecent ? emergencySentAt : null };
}

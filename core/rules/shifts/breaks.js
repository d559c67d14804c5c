import { MINUTE } from '../time.js';

export const BREAK_OPTIONS = [15, 30, 45, 60];

/** A running break counts in full; an ended one by the time used, rounded up to a minute. */
export const minutesCharged = ({ startedAt, endedAt, plannedMin }) =>
  endedAt ? Math.min(plannedMin, Math.ceil((new Date(endedAt) - new Date(startedAt)) / MINUTE)) : plannedMin;

export const breakMinutesLeft = ({ breakAllowanceMin, breakUsedTodayMin }) =>
  Math.max(0, breakAllowanceMin - breakUsedTodayMin);

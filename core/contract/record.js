import * as z from 'zod';

export const RECORD_DAYS = 30;

/** How a captain has worked over the last `RECORD_DAYS` Cairo dates. A share is null while there is nothing to count. */
export const CaptainRecord = z.object({
  /** Orders delivered or returned. */
  trips: z.int(),
  /** Of the offers that were accepted, declined, left unanswered or handed back without cause. */
  acceptedPct: z.int().nullable(),
  /** Of the deliveries: handed over by the promised time, or within the usual ride from the pickup. */
  onTimePct: z.int().nullable(),
  onlineHours: z.number(),
  noShows: z.int(),
  flagged: z.int(),
});

export const routes = {
  getRecord: {
    method: 'get',
    path: '/me/record',
    auth: 'captain',
    summary: "The captain's own figures for the last 30 days, as staff see them",
    response: CaptainRecord,
  },
};

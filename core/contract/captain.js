import * as z from 'zod';
import { AVAILABILITIES, CAPTAIN_STATUSES, LANGUAGES, THEMES, VEHICLE_TYPES } from './enums.js';
import { egp, id, instant } from './fields.js';

export const Captain = z.object({
  id,
  phone: z.string(),
  name: z.string().nullable(),
  vehicleType: z.enum(VEHICLE_TYPES).nullable(),
  /** A vehicle that support has entered. It replaces `vehicleType` once its licence is accepted. */
  pendingVehicleType: z.enum(VEHICLE_TYPES).nullable().default(null),
  governorateId: z.int().nullable(),
  areaId: id.nullable(),
  status: z.enum(CAPTAIN_STATUSES),
  /** Why the captain was rejected or suspended. */
  statusReason: z.string().nullable(),
  trainingPassed: z.boolean(),
  inviteCode: z.string(),
  invitedBy: id.nullable(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  breakAllowanceMin: z.int(),
  breakUsedTodayMin: z.int(),
  availability: z.enum(AVAILABILITIES),
  offlineAfterOrder: z.boolean(),
  /** The most that the captain will pay a store from their own pocket. Null sets no limit. */
  maxFrontEgp: egp.nullable(),
  termsVersion: z.int().nullable(),
  deletionRequestedAt: instant.nullable(),
  createdAt: instant,
});

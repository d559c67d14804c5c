import * as z from 'zod';
import { STAFF_ROLES } from '../enums.js';
import { byId, id, instant, pageOf, pageQuery } from '../fields.js';

/** Each kind of alert, most urgent first, with the role that handles it. */
export const ALERT_ROLES = {
  emergency: 'support',
  accident: 'support',
  files_failing: 'admin',
  sms_failing: 'admin',
  webhooks_failing: 'admin',
  jobs_failing: 'admin',
  mail_failing: 'admin',
  two_captains: 'support',
  order_silent: 'support',
  order_unassigned: 'support',
  order_late: 'support',
  store_not_ready: 'support',
  order_not_returned: 'support',
  wait_unconfirmed: 'support',
  sms_budget_spent: 'admin',
  sms_budget_low: 'admin',
  payout_failed: 'finance',
  deletion_request: 'support',
};

/** The kinds in which someone may be hurt. */
export const EMERGENCY_KINDS = ['emergency', 'accident'];

export const Alert = z.object({
  id,
  kind: z.enum(Object.keys(ALERT_ROLES)),
  captainId: id.nullable(),
  orderId: id.nullable(),
  areaId: id.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** When the captain was at that position, which may be long before the alert. */
  positionAt: instant.nullable(),
  /** When it was raised, or last raised again. */
  createdAt: instant,
  resolvedAt: instant.nullable(),
});

const AlertWithCaptain = Alert.extend({ captainName: z.string().nullable(), captainPhone: z.string().nullable() });

export const routes = {
  opsListAlerts: {
    method: 'get',
    path: '/ops/alerts',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: "The open alerts of the caller's role, most urgent first",
    query: pageQuery,
    response: pageOf(AlertWithCaptain),
  },
  opsGetAlert: {
    method: 'get',
    path: '/ops/alerts/:id',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: 'One alert, open or handled',
    params: byId,
    response: AlertWithCaptain,
  },
  opsResolveAlert: {
    method: 'post',
    path: '/ops/alerts/:id/resolve',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: 'Mark an alert as handled',
    params: byId,
    response: Alert,
  },
};

export const framesToApp = { alert: Alert };

import * as z from 'zod';
import { BREAK_OPTIONS } from '../rules/shifts/breaks.js';
import { id, instant } from './fields.js';

export const Break = z.object({
  id,
  captainId: id,
  startedAt: instant,
  plannedMin: z.int(),
  endsAt: instant,
  endedAt: instant.nullable(),
});

export const routes = {
  startBreak: {
    method: 'post',
    path: '/breaks',
    auth: 'captain',
    summary: "Start a break from today's allowance",
    status: 201,
    body: z.object({ minutes: z.literal(BREAK_OPTIONS) }),
    response: Break,
  },
  endBreak: {
    method: 'post',
    path: '/breaks/end',
    auth: 'captain',
    summary: 'End the break and get its unused minutes back',
    response: Break,
  },
};

export const errors = {
  break_needs_online: {
    status: 409,
    en: 'You can start a break only while online, with no order.',
    ar: 'تقدر تاخد استراحة وانت أونلاين ومعاكش طلب.',
  },
  break_too_long: {
    status: 409,
    en: 'That is longer than your allowance. Minutes left today: {{minutesLeft}}.',
    ar: 'المدة دي أكتر من رصيدك. الدقايق الباقية النهارده: {{minutesLeft}}.',
  },
  not_on_break: { status: 409, en: 'You are not on a break.', ar: 'انت مش في استراحة.' },
};

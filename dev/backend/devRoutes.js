import { SignedIn } from '@sekka/core/contract/auth.js';
import { Captain } from '@sekka/core/contract/captain.js';
import { id, instant, instantInput, mobile } from '@sekka/core/contract/fields.js';
import { found } from '@sekka/server/kernel/refusal.js';
import * as z from 'zod';
import { PLATFORM_KEY, STAFF_LOGIN, TEST_CAPTAINS, VETERAN } from './logins.js';
import { makeApplicant } from './makeApplicant.js';
import { makeCaptain } from './makeCaptain.js';
import { createMoveClock } from './moveClock.js';

const route = (method, path, shapes) => ({
  method,
  path,
  auth: 'open',
  unlimited: true,
  response: z.looseObject({}),
  ...shapes,
});

const CHOSEN_FIELDS = {
  name: true,
  vehicleType: true,
  status: true,
  trainingPassed: true,
  language: true,
  theme: true,
};

const ClockMove = z.object({ keepPositions: z.boolean().optional(), nonStop: z.boolean().optional() });

export const devRoutes = {
  devLogins: route('get', '/dev/logins'),
  devSms: route('get', '/dev/sms'),
  devMail: route('get', '/dev/mail'),
  devMakeCaptain: route('post', '/dev/captains', {
    body: Captain.pick(CHOSEN_FIELDS).partial().extend({ areaId: id }),
    response: SignedIn,
  }),
  devSignIn: route('post', '/dev/sign-in', {
    body: z.object({ phone: mobile, language: Captain.shape.language.default('ar') }),
    response: SignedIn,
  }),
  devMoveClock: route('post', '/dev/clock', {
    ownIdempotency: true,
    body: z.union([
      ClockMove.extend({ now: instantInput }),
      ClockMove.extend({ advanceSeconds: z.number().min(0).max(1e9) }),
    ]),
    response: z.object({ now: instant }),
  }),
};

const needs = [
  'db',
  'clock',
  'events',
  'sms',
  'mail',
  'accounts',
  'areas',
  'auth',
  'captains',
  'documents',
  'idempotency',
  'media',
  'presence',
  'sharedClock',
  'terms',
  'wallet',
];

export const devFeature = (runDueWork) => ({ needs, create: (services) => createDevFeature(services, runDueWork) });

function createDevFeature(services, runDueWork) {
  const { events, sms, mail, auth, captains } = services;

  // A real account gets its language from the phone that registers it. A test login gets it at its first sign-in.
  const unusedLogins = new Set([VETERAN, ...TEST_CAPTAINS].map(({ phone }) => phone));
  events.on('captain.signed_in', async ({ captain, language }) => {
    if (unusedLogins.delete(captain.phone)) await captains.update(captain.id, { language });
  });

  function sentSms() {
    const messages = sms.sent.map((sent) => ({ ...sent, code: /\d{6}/.exec(sent.text)?.[0] }));
    return { messages, items: messages.filter(({ code }) => code) };
  }

  return {
    routes: {
      async devLogins() {
        const veterans = (await captains.findByPhone(VETERAN.phone)) ? [VETERAN] : [];
        return { platformKey: PLATFORM_KEY, staff: STAFF_LOGIN, captains: [...veterans, ...TEST_CAPTAINS] };
      },
      devSms: sentSms,
      devMail: () => ({ items: mail.sent }),
      devMakeCaptain: async ({ body }) =>
        auth.signIn(await (body.status === 'under_review' ? makeApplicant : makeCaptain)(services, body)),
      devSignIn: async ({ body }) => auth.signIn(found(await captains.findByPhone(body.phone)), body.language),
      devMoveClock: createMoveClock(services, runDueWork),
    },
  };
}

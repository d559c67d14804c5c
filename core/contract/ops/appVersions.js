import * as z from 'zod';

export const APP_VERSION_DAYS = 7;

export const routes = {
  opsListAppVersions: {
    method: 'get',
    path: '/ops/app-versions',
    auth: 'staff',
    roles: [],
    summary: `How many captains ran each version of the app in the last ${APP_VERSION_DAYS} days, newest version first`,
    /** The version is null for an app that does not say it, as 1.0.0 did not. */
    response: z.object({ versions: z.array(z.object({ version: z.string().nullable(), captains: z.int() })) }),
  },
};

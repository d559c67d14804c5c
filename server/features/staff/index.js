import { createStaffService } from './service.js';

export function staff(services) {
  const service = createStaffService(services);
  return {
    service,
    authenticate: { staff: service.authenticate },
    routes: { opsSignIn: ({ body }) => service.signIn(body) },
    due: [{ name: 'forget-staff-tries', cron: '15 * * * *', run: service.forgetOldTries }],
  };
}

import { createStaffService } from './service.js';

export const needs = ['db', 'clock', 'events', 'hub', 'secrets'];
export const emits = ['staff.signed_in'];

export function create(services) {
  const service = createStaffService(services);
  return {
    service,
    authenticate: { staff: service.authenticate },
    routes: {
      opsSignIn: ({ body, address }) => service.signIn(body, address),
      opsSignOut: ({ caller }) => service.signOut(caller.id),
      opsGetMe: ({ caller }) => service.get(caller.id),
      opsChangePassword: ({ caller, body }) => service.changePassword(caller.id, body),
      opsListStaff: ({ query }) => service.list(query),
      opsCreateStaff: ({ body }) => service.add(body),
      async opsUpdateStaff({ params, body, note }) {
        const { name, role } = await service.get(params.id);
        note({ was: { name, role } });
        return service.update(params.id, body);
      },
      opsResetPassword: ({ params, body }) => service.setPassword(params.id, body.password),
    },
    due: [
      { name: 'forget-staff-tries', run: service.forgetOldTries },
      { name: 'close-expired-staff-sockets', everySeconds: 30, run: service.closeExpiredSockets },
    ],
  };
}

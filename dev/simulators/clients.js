import { apiClient } from '../../test/support/apiClient.js';
import { PLATFORM_KEY, STAFF_LOGIN } from '../backend/logins.js';

/** A dev server's API as its admin and as the delivery platform call it. */
export function clientsOf({ url, services: { staff } }) {
  const token = async () => staff.tokenFor(await staff.findByEmail(STAFF_LOGIN.email));
  return {
    ops: Object.assign(apiClient(url, { token }), { token }),
    platform: apiClient(url, { token: () => PLATFORM_KEY }),
  };
}

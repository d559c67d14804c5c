import { routes } from '@sekka/core/contract/index.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { createContext, useContext } from 'react';

export const StaffContext = createContext(null);

/** Who is signed in, and `can(routeName)`: whether the server would let them call it. */
export function useStaff() {
  const staff = useContext(StaffContext);
  return { ...staff, can: (routeName) => hasRole(staff, routes[routeName].roles) };
}

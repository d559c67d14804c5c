/** An admin may do whatever any role may. */
export const hasRole = (staff, roles) => staff.role === 'admin' || roles.includes(staff.role);

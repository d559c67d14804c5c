import * as icons from 'react-icons/io5';

/**
 * One line a page. `name` is its path and its locale namespace, whose `title` the navigation shows. It is offered to
 * the roles that may call the route it `needs`. Its module exports `Page`. `waiting` is a list whose length shows beside
 * the title: `[route, query, frames that change it]`.
 */
// prettier-ignore
export const registry = [
  { name: 'shifts', group: 'fleet', rank: 3, icon: icons.IoCalendarOutline, needs: 'opsListShifts', load: () => import('./shifts/ShiftsPage.jsx') },
  { name: 'board', group: 'live', rank: 1, icon: icons.IoPulse, needs: 'opsGetBoard', load: () => import('./board/BoardPage.jsx') },
  { name: 'alerts', group: 'live', rank: 2, icon: icons.IoWarningOutline, needs: 'opsListAlerts', waiting: ['opsListAlerts', {}, ['alert']], load: () => import('./alerts/AlertsPage.jsx') },
  { name: 'orders', group: 'live', rank: 4, icon: icons.IoCubeOutline, needs: 'opsListOrders', load: () => import('./orders/OrdersPage.jsx') },
  { name: 'cash', group: 'money', rank: 2, icon: icons.IoCashOutline, needs: 'opsListCashDifferences', waiting: ['opsListCashDifferences', { status: 'open' }, ['ticket']], load: () => import('./cash/CashPage.jsx') },
  { name: 'staff', group: 'admin', rank: 3, icon: icons.IoShieldCheckmarkOutline, needs: 'opsListStaff', load: () => import('./staff/StaffPage.jsx') },
];

import * as icons from 'react-icons/io5';

/**
 * One line a page. `name` is its path and its locale namespace, whose `title` the navigation shows. It is offered to
 * the roles that may call the route it `needs`. Its module exports `Page`. `waiting` is a list whose length shows beside
 * the title: `[route, query, frames that change it]`. `alsoWaiting` is a second one, counted with it.
 */
// prettier-ignore
export const registry = [
  { name: 'payouts', group: 'money', rank: 1, icon: icons.IoCardOutline, needs: 'opsGetPayouts', load: () => import('./payouts/PayoutsPage.jsx') },
  { name: 'shifts', group: 'fleet', rank: 3, icon: icons.IoCalendarOutline, needs: 'opsListShifts', load: () => import('./shifts/ShiftsPage.jsx') },
  { name: 'board', group: 'live', rank: 1, icon: icons.IoPulse, needs: 'opsGetBoard', load: () => import('./board/BoardPage.jsx') },
  { name: 'alerts', group: 'live', rank: 2, icon: icons.IoWarningOutline, needs: 'opsListAlerts', waiting: ['opsListAlerts', {}, ['alert']], load: () => import('./alerts/AlertsPage.jsx') },
  { name: 'support', group: 'live', rank: 3, icon: icons.IoChatbubblesOutline, needs: 'opsListTickets', waiting: ['opsListTickets', { status: 'waiting' }, ['ticket']], load: () => import('./support/SupportPage.jsx') },
  { name: 'promotions', group: 'content', rank: 1, icon: icons.IoPricetagsOutline, needs: 'opsListPromotions', load: () => import('./promotions/PromotionsPage.jsx') },
  { name: 'orders', group: 'live', rank: 4, icon: icons.IoCubeOutline, needs: 'opsListOrders', load: () => import('./orders/OrdersPage.jsx') },
  { name: 'cash', group: 'money', rank: 2, icon: icons.IoCashOutline, needs: 'opsListCashDifferences', waiting: ['opsListCashDifferences', { status: 'open' }, ['ticket']], load: () => import('./cash/CashPage.jsx') },
  { name: 'receipts', group: 'money', rank: 3, icon: icons.IoReceiptOutline, needs: 'opsListPayIns', waiting: ['opsListPayIns', {}, ['pay_in']], load: () => import('./money/ReceiptsPage.jsx') },
  { name: 'reports', group: 'money', rank: 4, icon: icons.IoStatsChartOutline, needs: 'opsGetReport', load: () => import('./reports/ReportsPage.jsx') },
  { name: 'applications', group: 'fleet', rank: 1, icon: icons.IoIdCardOutline, needs: 'opsListApplications', waiting: ['opsListApplications', {}, ['application']], alsoWaiting: ['opsListRetakes', {}, ['application']], load: () => import('./applications/ApplicationsPage.jsx') },
  { name: 'captains', group: 'fleet', rank: 2, icon: icons.IoPeopleOutline, needs: 'opsListCaptains', load: () => import('./captains/CaptainsPage.jsx') },
  { name: 'areas', group: 'fleet', rank: 4, icon: icons.IoMapOutline, needs: 'opsCreateArea', load: () => import('./areas/AreasPage.jsx') },
  { name: 'settings', group: 'admin', rank: 1, icon: icons.IoOptionsOutline, needs: 'opsUpdateSettings', load: () => import('./settings/SettingsPage.jsx') },
  { name: 'keys', group: 'admin', rank: 2, icon: icons.IoKeyOutline, needs: 'opsListPlatformKeys', load: () => import('./keys/KeysPage.jsx') },
  { name: 'audit', group: 'admin', rank: 4, icon: icons.IoReaderOutline, needs: 'opsListAudit', load: () => import('./audit/AuditPage.jsx') },
  { name: 'system', group: 'admin', rank: 5, icon: icons.IoServerOutline, needs: 'opsGetSystem', waiting: ['opsListFailedWebhooks', {}, []], load: () => import('./system/SystemPage.jsx') },
  { name: 'staff', group: 'admin', rank: 3, icon: icons.IoShieldCheckmarkOutline, needs: 'opsListStaff', load: () => import('./staff/StaffPage.jsx') },
  { name: 'training', group: 'content', rank: 2, icon: icons.IoSchoolOutline, needs: 'opsGetTraining', load: () => import('./training/TrainingPage.jsx') },
  { name: 'terms', group: 'content', rank: 3, icon: icons.IoDocumentTextOutline, needs: 'opsListTerms', load: () => import('./terms/TermsPage.jsx') },
];

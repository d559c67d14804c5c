export const DEV_SECRET = 'a secret for development, known to everyone';

export const PLATFORM_KEY = 'sekka_dev_platform_key';

export const STAFF_LOGIN = { email: 'admin@sekka.test', password: 'sekka-dev-admin' };

/** Each gets its code by the SMS stand-in, like any other number. */
export const TEST_CAPTAINS = [
  { label: 'Ready to work', phone: '+201000000001', name: 'محمود عبد الله' },
  { label: 'Ready to work, on a bicycle', phone: '+201000000002', name: 'Youssef Adel', vehicleType: 'bicycle' },
  { label: 'Approved, not yet trained', phone: '+201000000003', name: 'كريم حسن', trainingPassed: false },
];

/** `npm run dev` gives this one a history. The dev server alone does not have it. */
export const VETERAN = { label: 'A veteran, with four weeks of work', phone: '+201000000004', name: 'حسام فتحي' };

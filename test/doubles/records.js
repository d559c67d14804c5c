import { randomUUID } from 'node:crypto';

/** Records that fit the contract. Each takes the fields that a test cares about. */

export const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

const CAPTAIN_ID = '0b0e7c1e-5a52-4c0b-9d55-6f1d2a7c9a01';
const AREA_ID = '7d3f1b9a-2c64-4e1f-8a70-3b5c9e2d4f02';

export const anArea = (fields) => ({
  id: AREA_ID,
  governorateId: 1,
  nameAr: 'المعادي',
  nameEn: 'Maadi',
  open: true,
  ...fields,
});

export const aCaptain = (fields) => ({
  id: CAPTAIN_ID,
  phone: '+201012345678',
  name: 'Karim Adel',
  vehicleType: 'motorbike',
  pendingVehicleType: null,
  governorateId: 1,
  areaId: AREA_ID,
  status: 'approved',
  statusReason: null,
  trainingPassed: true,
  inviteCode: 'KRM4827',
  invitedBy: null,
  language: 'en',
  theme: 'system',
  breakAllowanceMin: 60,
  breakUsedTodayMin: 0,
  availability: 'offline',
  offlineAfterOrder: false,
  maxFrontEgp: null,
  termsVersion: 1,
  deletionRequestedAt: null,
  createdAt: '2026-12-01T09:00:00.000Z',
  ...fields,
});

export const anOrder = (fields) => ({
  id: randomUUID(),
  externalId: 'A-1042',
  storeName: 'Koshary El Nasr',
  storeAddress: '12 Road 9, Maadi',
  storePhone: '+20223580000',
  storeLat: 29.9602,
  storeLng: 31.2569,
  dropLat: 29.9711,
  dropLng: 31.2765,
  dropAddress: '4 Road 233, Degla',
  dropNote: null,
  customerPhone: '+201112223334',
  distanceKm: 2.6,
  earningEgp: 40,
  commissionPct: 10,
  commissionEgp: 4,
  netEarningEgp: 36,
  cashToStoreEgp: 200,
  cashToCollectEgp: 250,
  cashConfirmedEgp: null,
  items: [{ name: 'Large koshary', qty: 2 }],
  weightKg: 1.5,
  status: 'accepted',
  captainId: CAPTAIN_ID,
  shiftBookingId: null,
  pickupPhotoKey: null,
  dropPhotoKey: null,
  returnPhotoKey: null,
  waitStartedAt: null,
  callsCount: 0,
  cancelledAt: null,
  cancelReason: null,
  createdAt: inSeconds(-60),
  acceptedAt: inSeconds(-30),
  closedAt: null,
  ...fields,
});

export function anOffer({ order: orderFields, ...fields } = {}) {
  const order = anOrder({ status: 'offered', captainId: null, customerPhone: null, acceptedAt: null, ...orderFields });
  return {
    id: randomUUID(),
    orderId: order.id,
    captainId: CAPTAIN_ID,
    sentAt: inSeconds(0),
    expiresAt: inSeconds(30),
    response: 'pending',
    order,
    ...fields,
  };
}

export const aBreak = ({ plannedMin = 15, ...fields } = {}) => ({
  id: randomUUID(),
  captainId: CAPTAIN_ID,
  startedAt: inSeconds(0),
  plannedMin,
  endsAt: inSeconds(plannedMin * 60),
  endedAt: null,
  ...fields,
});

export const aConfig = (fields) => ({
  minVersion: '1.0.0',
  latestVersion: '1.0.0',
  maintenance: false,
  maintenanceUntil: null,
  androidStoreUrl: null,
  iosStoreUrl: null,
  payInInstapay: null,
  payInWallet: null,
  payInOffice: null,
  nextDayFeeEgp: 5,
  commissionPct: 10,
  cashLimitEgp: 2000,
  captainRewardEgp: 100,
  partnerRewardEgp: 250,
  storeCancelPayPct: 50,
  offerSeconds: 30,
  bicycleKmh: 12,
  motorbikeKmh: 20,
  carKmh: 18,
  bicycleReachKm: 5,
  motorReachKm: 15,
  shiftMinFrontEgp: 500,
  waitPayEgpPerMinute: 0.5,
  storeWaitFreeMinutes: 10,
  storeWaitPaidMinutes: 30,
  longWaitMinutes: 15,
  shiftReminderMinutes: 30,
  waitMinutes: 10,
  minCalls: 2,
  cairoOffsets: [{ from: '2000-01-01T00:00:00.000Z', offsetMinutes: 120 }],
  ...fields,
});

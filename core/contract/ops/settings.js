import * as z from 'zod';
import { parseInstapay } from '../../rules/wallet/payoutAccounts.js';
import { parseMobile, tidy } from '../../rules/typing.js';
import { STAFF_ROLES } from '../enums.js';
import { egpInput, instantText, text } from '../fields.js';

const version = z
  .string()
  .overwrite(tidy)
  .regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, 'invalid_version');
const address = z
  .url({ protocol: /^https?$/ })
  .max(500)
  .nullable();
const account = (parse, errorCode) =>
  text(200)
    .overwrite((typed) => parse(typed) ?? typed)
    .refine(parse, errorCode)
    .nullable();
// Every member of staff can read the settings, so a secret token, which starts with "sk.", is refused.
const mapboxToken = z
  .string()
  .regex(/^pk\.[\w.-]{1,500}$/, 'invalid_mapbox_token')
  .nullable();
const isTilesUrl = (url) =>
  /^https?:\/\/[A-Za-z\d.-]+(:\d+)?\/([^\s{}]|\{([zxyr]|-y)\})*$/.test(url) &&
  [/\{z\}/, /\{x\}/, /\{-?y\}/].every((part) => part.test(url)) &&
  URL.canParse(url);
const tilesUrl = z.string().max(500).refine(isTilesUrl, 'invalid_tiles_url').nullable();
const count = (min, max) => z.int().min(min).max(max);
const percent = z.number().min(0).max(100).multipleOf(0.01);
const speed = z.number().min(1).max(120);
const measure = z.number().positive().max(1000);

/** Each setting's schema and default. */
const SETTINGS = {
  minVersion: [version, '1.0.0'],
  latestVersion: [version, '1.0.0'],
  androidStoreUrl: [address, null],
  iosStoreUrl: [address, null],
  privacyEmail: [z.email().max(200).nullable(), null],
  maintenance: [z.boolean(), false],
  maintenanceUntil: [instantText.nullable(), null],

  commissionPct: [percent, 0],
  nextDayFeeEgp: [egpInput, 5],
  cashLimitEgp: [egpInput, 2000],
  storeCancelPayPct: [percent, 50],
  captainRewardEgp: [egpInput, 100],
  partnerRewardEgp: [egpInput, 250],
  weeklyPayoutHour: [count(0, 23), 6],
  largeCorrectionEgp: [egpInput, 500],
  payInInstapay: [account(parseInstapay, 'invalid_instapay'), null],
  payInWallet: [account(parseMobile, 'invalid_phone'), null],
  payInOffice: [text(300).nullable(), null],

  offerSeconds: [count(5, 300), 30],
  positionMaxAgeSeconds: [count(15, 600), 60],
  areaMarginMeters: [count(0, 5000), 500],
  bicycleMaxKg: [measure, 8],
  bicycleMaxKm: [measure, 5],
  motorbikeMaxKg: [measure, 20],
  carMaxKg: [measure, 100],
  bicycleKmh: [speed, 12],
  motorbikeKmh: [speed, 20],
  carKmh: [speed, 18],
  bicycleReachKm: [measure, 5],
  motorReachKm: [measure, 15],
  shiftMinFrontEgp: [egpInput, 500],
  kmPerMinuteWaited: [z.number().min(0).max(10), 0.1],
  reofferMinutes: [count(0, 60), 2],
  searchAlertMinutes: [count(1, 240), 5],
  searchCancelMinutes: [count(1, 1440), 20],
  missedOffersLimit: [count(1, 100), 3],
  idleMinutes: [count(1, 1440), 10],

  waitPayEgpPerMinute: [egpInput.max(100), 0],
  storeWaitFreeMinutes: [count(0, 120), 10],
  storeWaitPaidMinutes: [count(0, 240), 30],
  longWaitMinutes: [count(1, 120), 15],

  waitMinutes: [count(1, 60), 10],
  minCalls: [count(0, 10), 2],
  silentAlertMinutes: [count(1, 240), 10],
  lateAfterMinutes: [count(5, 240), 15],
  returnAlertMinutes: [count(1, 240), 30],
  farArrivalMeters: [count(50, 10000), 500],

  breakAllowanceMin: [count(0, 480), 60],
  shiftReminderMinutes: [count(5, 720), 30],
  ordersPerCaptainHour: [z.number().min(0.5).max(20), 2],

  codeMinutes: [count(1, 30), 5],
  codesPerHour: [count(1, 100), 5],
  codesPerDay: [count(1, 200), 10],
  codesPerAddressHour: [count(10, 100000), 1000],
  smsPerDay: [count(1, 10_000_000), 10_000],
  accessTokenMinutes: [count(1, 1440), 15],
  refreshTokenDays: [count(1, 365), 60],
  trailDays: [count(1, 365), 30],
  photoDays: [count(1, 3650), 90],
  // Answers that are remembered for an Idempotency-Key hold a customer's details for 7 days.
  customerDays: [count(7, 3650), 90],
  notificationDays: [count(1, 3650), 180],

  mapboxToken: [mapboxToken, null],
  mapTilesUrl: [tilesUrl, null],
  mapTilesCredit: [text(200).nullable(), null],

  alertEmails: [z.array(z.email()).max(20), []],
};

const column = (index) => Object.fromEntries(Object.entries(SETTINGS).map(([name, pair]) => [name, pair[index]]));

export const Settings = z.object(column(0));
export const DEFAULT_SETTINGS = column(1);

export const routes = {
  opsGetSettings: {
    method: 'get',
    path: '/ops/config',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: 'All settings',
    response: Settings,
  },
  opsUpdateSettings: {
    method: 'patch',
    path: '/ops/config',
    auth: 'staff',
    roles: [],
    summary: 'Change any settings',
    body: Settings.partial().strict(),
    response: Settings,
  },
};

export const errors = {
  invalid_mapbox_token: {
    status: 400,
    en: 'Use a public Mapbox token, which starts with "pk."',
    ar: 'استخدم توكن Mapbox العام، اللي بيبدأ بـ pk.',
  },
  invalid_tiles_url: {
    status: 400,
    en: 'Write an address on one host, with z, x and y each in curly brackets where the numbers of a tile go.',
    ar: 'اكتب لينك على سيرفر واحد، وفيه z و x و y كل واحد بين قوسين معقوفين مكان أرقام الخريطة.',
  },
  invalid_version: { status: 400, en: 'Write a version as 1.4.0.', ar: 'اكتب رقم الإصدار بالشكل ده: 1.4.0.' },
};

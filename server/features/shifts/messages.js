import { toEgp } from '@sekka/core/rules/money.js';
import { checkInOpensAt } from '@sekka/core/rules/shifts/shifts.js';
import { formats } from '../../kernel/formats.js';

const { ar, en } = formats;

export const reminder = (shift) => ({
  ar: {
    title: `شيفتك بيبدأ ${ar.time(shift.start)}`,
    body: `سجّل حضورك من ${ar.time(checkInOpensAt(shift))} وانت أونلاين وجوّه المنطقة.`,
  },
  en: {
    title: `Your shift starts at ${en.time(shift.start)}`,
    body: `Check in from ${en.time(checkInOpensAt(shift))}, online and inside the area.`,
  },
});

export const calledOff = (shift) => ({
  ar: { title: 'شيفتك اتلغى', body: `حجز ${ar.dateTime(shift.start)} اتلغى.` },
  en: { title: 'Your shift was cancelled', body: `Your booking for ${en.dateTime(shift.start)} no longer stands.` },
});

export const carriedOn = (shift) => ({
  ar: { title: 'سجّلنا حضورك في الشيفت الجاي', body: `كمّل شغلك عادي لحد ${ar.time(shift.end)}.` },
  en: { title: 'You are checked in to your next shift', body: `Just carry on until ${en.time(shift.end)}.` },
});

export const areaClosed = ({ nameAr, nameEn }) => ({
  ar: { title: `منطقة ${nameAr} اتقفلت`, body: 'شيفتاتها اتلغت ومش هتتحسب عليك. اختار منطقة تانية عشان تكمّل شغل.' },
  en: {
    title: `${nameEn} has closed`,
    body: 'Its shifts are called off and do not count against you. Choose another area to keep working.',
  },
});

const LOSSES = {
  low_attendance: { ar: 'حضورك أقل من المطلوب للحد الأدنى.', en: 'Your attendance was too low for the guarantee.' },
  passed_offers: {
    ar: 'فوّت طلبات أكتر من المسموح للحد الأدنى.',
    en: 'You passed more offers than the guarantee allows.',
  },
  no_trip_low_attendance: {
    ar: 'مفيش حد أدنى: معملتش ولا مشوار وحضرت أقل من ربع الشيفت.',
    en: 'There is no guarantee: you made no trip and attended under a quarter of the shift.',
  },
  no_trip_passed_offers: {
    ar: 'مفيش حد أدنى: معملتش ولا مشوار وفوّت 3 طلبات أو أكتر.',
    en: 'There is no guarantee: you made no trip and passed three offers or more.',
  },
};

const missed = {
  ar: { title: 'الشيفت فاتك', body: 'مسجّلتش حضورك، فمفيش حد أدنى ولا بونص عليه.' },
  en: { title: 'You missed your shift', body: 'You did not check in, so it pays no guarantee or bonus.' },
};

export function settled({ status, shift, guaranteeLoss, earnedPiastres, topUpPiastres, bonusPiastres }) {
  if (status === 'no_show') return missed;
  const egp = toEgp(topUpPiastres + bonusPiastres);
  const loss = earnedPiastres < shift.guaranteedMinPiastres ? LOSSES[guaranteeLoss] : null;
  const body = (...sentences) => sentences.filter(Boolean).join(' ');
  return {
    ar: {
      title: 'الشيفت خلص',
      body: body(egp && `ضفنا ${ar.money(egp)} لمحفظتك.`, loss?.ar, 'شوف الحساب.'),
    },
    en: {
      title: 'Shift complete',
      body: body(egp && `${en.money(egp)} was added to your wallet.`, loss?.en, 'See the statement.'),
    },
  };
}

import { toEgp } from '@sekka/core/rules/money.js';
import { checkInOpensAt, meetsAttendance } from '@sekka/core/rules/shifts.js';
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

const missed = {
  ar: { title: 'الشيفت فاتك', body: 'مسجّلتش حضورك، فمفيش حد أدنى ولا بونص عليه.' },
  en: { title: 'You missed your shift', body: 'You did not check in, so it pays no guarantee or bonus.' },
};

export function settled({ status, shift, attendancePct, topUpPiastres, bonusPiastres }) {
  if (status === 'no_show') return missed;
  const egp = toEgp(topUpPiastres + bonusPiastres);
  const short = !meetsAttendance(shift, attendancePct);
  const body = (...sentences) => sentences.filter(Boolean).join(' ');
  return {
    ar: {
      title: 'الشيفت خلص',
      body: body(egp && `ضفنا ${ar.money(egp)} لمحفظتك.`, short && 'حضورك أقل من المطلوب للحد الأدنى.', 'شوف الحساب.'),
    },
    en: {
      title: 'Shift complete',
      body: body(
        egp && `${en.money(egp)} was added to your wallet.`,
        short && 'Your attendance was too low for the guarantee.',
        'See the statement.',
      ),
    },
  };
}

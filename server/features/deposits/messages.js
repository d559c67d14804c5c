import { toEgp } from '@sekka/core/rules/money.js';
import { formats } from '../../kernel/formats.js';

const ar = (piastres) => formats.ar.money(toEgp(Math.abs(piastres)));
const en = (piastres) => formats.en.money(toEgp(Math.abs(piastres)));

function balanceInWords(balance) {
  if (balance === 0) return { ar: 'كده مفيش عليك حاجة.', en: 'You owe nothing now.' };
  if (balance < 0) return { ar: `عليك دلوقتي ${ar(balance)}`, en: `You now owe ${en(balance)}.` };
  return { ar: `رصيدك دلوقتي ${ar(balance)}`, en: `Your balance is now ${en(balance)}.` };
}

export function depositRecorded({ amountPiastres }, balance) {
  const body = balanceInWords(balance);
  return {
    ar: { title: `استلمنا منك ${ar(amountPiastres)}`, body: body.ar },
    en: { title: `We received your ${en(amountPiastres)}`, body: body.en },
  };
}

export function depositReversed({ amountPiastres, note }, balance) {
  const body = (language) => [note, balanceInWords(balance)[language]].filter(Boolean).join('\n');
  return {
    ar: { title: `لغينا توريد ${ar(amountPiastres)} اتسجّل بالغلط`, body: body('ar') },
    en: { title: `We undid a deposit of ${en(amountPiastres)} that was recorded by mistake`, body: body('en') },
  };
}

export const payInRejected = ({ amountPiastres }, reason) => ({
  ar: { title: `معرفناش نأكّد إيصال الـ ${ar(amountPiastres)}`, body: reason },
  en: { title: `We could not confirm your receipt for ${en(amountPiastres)}`, body: reason },
});

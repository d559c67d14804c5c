import { toEgp } from '@sekka/core/rules/money.js';
import { formats } from '../../kernel/formats.js';

const { ar, en } = formats;

export function tipped({ amountPiastres, storeName }) {
  const amount = toEgp(amountPiastres);
  return {
    ar: {
      title: `جاتلك إكرامية ${ar.money(amount)}`,
      body: `عميل طلب ${storeName} بيقولك شكرًا. المبلغ كله في محفظتك، من غير عمولة.`,
    },
    en: {
      title: `You got a tip of ${en.money(amount)}`,
      body: `Your customer from ${storeName} says thank you. All of it is in your wallet, with no commission.`,
    },
  };
}

export function corrected({ amountPiastres, note: body }) {
  const amount = toEgp(Math.abs(amountPiastres));
  const adds = amountPiastres > 0;
  return {
    ar: { title: adds ? `ضفنا لمحفظتك ${ar.money(amount)}` : `خصمنا من محفظتك ${ar.money(amount)}`, body },
    en: {
      title: adds ? `We added ${en.money(amount)} to your wallet` : `We took ${en.money(amount)} from your wallet`,
      body,
    },
  };
}

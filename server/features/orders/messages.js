import { sumOf, toEgp } from '@sekka/core/rules/money.js';
import { keptOf, shortfallOf } from '@sekka/core/rules/orderMoney.js';
import { formats } from '../../kernel/formats.js';

const ar = (piastres, options) => formats.ar.money(toEgp(piastres), options);
const en = (piastres, options) => formats.en.money(toEgp(piastres), options);
const sentences = (...parts) => parts.filter(Boolean).join(' ');

const CLOSING_TITLES = {
  delivered: { ar: 'الطلب اتسلّم', en: 'Order delivered' },
  returned: { ar: 'الطلب رجع للمحل', en: 'Order returned' },
  cancelled: { ar: 'الطلب اتلغى', en: 'Order cancelled' },
};

function closingBody(order, cash) {
  const { storeName } = order;
  const kept = keptOf(order, order.earnedPiastres);
  const held = cash && shortfallOf(cash);
  if (cash) {
    return {
      ar: sentences(
        `كسبت ${ar(kept)} من طلب ${storeName}.`,
        held && `عجز الكاش ${ar(held)} محجوز لحد ما الدعم يراجعه.`,
      ),
      en: sentences(
        `You earned ${en(kept)} on the order from ${storeName}.`,
        held && `The missing ${en(held)} is held until support reviews it.`,
      ),
    };
  }
  return {
    ar: sentences(`متستلمش طلب ${storeName}.`, kept && `نزلّك ${ar(kept)} عن مشوارك للمحل.`),
    en: sentences(
      `Do not pick up the order from ${storeName}.`,
      kept && `You were paid ${en(kept)} for reaching the store.`,
    ),
  };
}

export function closingNotice(order, cash) {
  const title = CLOSING_TITLES[order.status];
  const body = closingBody(order, cash);
  return { ar: { title: title.ar, body: body.ar }, en: { title: title.en, body: body.en } };
}

export const takeBack = ({ storeName, cancelledAt }) => ({
  ar: {
    title: cancelledAt ? 'الطلب اتلغى، رجّعه للمحل' : 'رجّع الطلب للمحل',
    body: `رجّع طلب ${storeName} وهتاخد أجرتك كاملة.`,
  },
  en: {
    title: cancelledAt ? 'Order cancelled: take it back' : 'Take the order back',
    body: `Return the order to ${storeName}. You will be paid in full.`,
  },
});

export const released = ({ storeName }) => ({
  ar: { title: 'الطلب اتسحب منك', body: `طلب ${storeName} هيروح لكابتن تاني. لو كنت دفعت تمنه، كلّم الدعم.` },
  en: {
    title: 'This order is no longer yours',
    body: `The order from ${storeName} will go to another captain. If you have paid for it, tell support.`,
  },
});

export const stepsKept = ({ storeName }) => ({
  ar: {
    title: 'خطواتك محفوظة',
    body: `طلب ${storeName} اتغيّر قبل ما خطواتك توصلنا. الدعم هيراجعها ويحسب حقك. لو الطلب لسه معاك، رجّعه للمحل.`,
  },
  en: {
    title: 'Your steps are saved',
    body: `The order from ${storeName} changed before your steps reached us. Support will review them and your pay. If you still have the order, take it back to the store.`,
  },
});

export function settled({ storeName }, rows) {
  const total = sumOf(rows, 'amountPiastres');
  const change = {
    ar: total ? `رصيدك اتغيّر ${ar(total, { signed: true })}` : 'رصيدك زي ما هو',
    en: total ? `Your balance changed by ${en(total, { signed: true })}` : 'Your balance is unchanged',
  };
  return {
    ar: { title: 'الدعم راجع الطلب', body: `${change.ar} بعد مراجعة طلب ${storeName}.` },
    en: { title: 'Support reviewed your order', body: `${change.en} for the order from ${storeName}.` },
  };
}

export function shortfallDecided(difference) {
  const { storeName, status } = difference;
  const held = shortfallOf(difference);
  if (status === 'released') {
    return {
      ar: { title: 'عجز الكاش رجعلك', body: `رجّعنا ${ar(held)} لمحفظتك عن طلب ${storeName}.` },
      en: { title: 'Held cash released', body: `${en(held)} from the ${storeName} order is back in your wallet.` },
    };
  }
  return {
    ar: { title: 'عجز الكاش لسه عليك', body: `عجز ${ar(held)} في طلب ${storeName} متفكّش. كلّم الدعم لو عندك اعتراض.` },
    en: {
      title: 'Held cash not released',
      body: `The ${en(held)} missing from the ${storeName} order stays due. Tell support if you disagree.`,
    },
  };
}

import { sumOf, toEgp } from '@sekka/core/rules/money.js';
import { keptOf, shortfallOf, waitingPaidOn } from '@sekka/core/rules/orders/orderMoney.js';
import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { formats } from '../../kernel/formats.js';

/** Notifications about an order. Each takes the order as its reader sees it. */

const ar = (piastres, options) => formats.ar.money(toEgp(piastres), options);
const en = (piastres, options) => formats.en.money(toEgp(piastres), options);

/** The title and each sentence are `{ ar, en }`. A falsy sentence is left out. */
function notice(title, ...sentences) {
  const said = sentences.filter(Boolean);
  const inLanguage = (language) => ({ title: title[language], body: said.map((each) => each[language]).join(' ') });
  return { ar: inLanguage('ar'), en: inLanguage('en') };
}

const TITLES = {
  delivered: { ar: 'الطلب اتسلّم', en: 'Order delivered' },
  returned: { ar: 'الطلب رجع للمحل', en: 'Order returned' },
  cancelled: { ar: 'الطلب اتلغى', en: 'Order cancelled' },
  cancelled_take_back: { ar: 'الطلب اتلغى، رجّعه للمحل', en: 'Order cancelled: take it back' },
  sent_back: { ar: 'رجّع الطلب للمحل', en: 'Take the order back' },
  released: { ar: 'الطلب اتسحب منك', en: 'This order is no longer yours' },
  yours_again: { ar: 'الطلب معاك، كمّل', en: 'The order is yours: carry on' },
  other_captain: { ar: 'كابتن تاني استلم الطلب ده', en: 'Another captain picked this order up' },
  settled: { ar: 'الدعم راجع الطلب', en: 'Support reviewed your order' },
};

/** The sentences of each instruction. */
const INSTRUCTIONS = {
  pick_up: ({ storeName }) => [
    { ar: `استلم طلب ${storeName} عادي.`, en: `Pick up the order from ${storeName} as usual.` },
  ],
  deliver: ({ storeName }) => [
    { ar: `وصّل طلب ${storeName} للعميل.`, en: `Take the order from ${storeName} to the customer.` },
  ],
  hold: ({ storeName, pickedUpAt }) => [
    pickedUpAt
      ? {
          ar: `العميل استلم طلب ${storeName} خلاص. متاخدش منه فلوس.`,
          en: `The customer already has the order from ${storeName}. Collect no cash.`,
        }
      : {
          ar: `متدفعش للمحل ومتستلمش طلب ${storeName}.`,
          en: `Do not pay the store, and do not pick up the order from ${storeName}.`,
        },
    { ar: 'الدعم عرف وبيتابع.', en: 'Support has been told.' },
  ],
  take_back: ({ storeName, cashToStorePiastres: paid }) => [
    {
      ar: `رجّع طلب ${storeName} وهتاخد أجرتك كاملة.`,
      en: `Return the order to ${storeName}. You will be paid in full.`,
    },
    paid && { ar: `خد فلوسك من المحل: ${ar(paid)}.`, en: `Get your money back from the store: ${en(paid)}.` },
  ],
  await_review: ({ storeName }) => [
    {
      ar: `خطواتك في طلب ${storeName} وصلتنا ومفيش حاجة ترجّعها.`,
      en: `We have your steps for the order from ${storeName}, and there is nothing to take back.`,
    },
    { ar: 'الدعم هيحسب أجرتك والكاش.', en: 'Support will settle your pay and the cash.' },
  ],
  leave({ storeName, cashToStorePiastres: price, ...order }) {
    const kept = keptOf(order, order.earnedPiastres);
    return [
      { ar: `متستلمش طلب ${storeName}.`, en: `Do not pick up the order from ${storeName}.` },
      price && {
        ar: `لو دفعت، خد فلوسك من المحل: ${ar(price)}.`,
        en: `If you have paid, get your money back from the store: ${en(price)}.`,
      },
      kept && { ar: `نزلّك ${ar(kept)} عن مشوارك للمحل.`, en: `You were paid ${en(kept)} for reaching the store.` },
    ];
  },
};

function settled({ storeName }, rows) {
  const total = sumOf(rows, 'amountPiastres');
  const change = {
    ar: total ? `رصيدك اتغيّر ${ar(total, { signed: true })}` : 'رصيدك زي ما هو',
    en: total ? `Your balance changed by ${en(total, { signed: true })}` : 'Your balance is unchanged',
  };
  return notice(TITLES.settled, {
    ar: `${change.ar} بعد مراجعة طلب ${storeName}.`,
    en: `${change.en} for the order from ${storeName}.`,
  });
}

/** What happened, and the one thing to do about it. `rows` are what it put in the captain's ledger. */
export function ofNews(order, rows) {
  const { news, cancelledAt, released } = order;
  if (news === 'settled') return settled(order, rows);
  const title = TITLES[news === 'sent_back' && cancelledAt && !released ? 'cancelled_take_back' : news];
  return notice(title, ...INSTRUCTIONS[instructionOf(order)](order));
}

export function finished(order, cash) {
  const { storeName } = order;
  const kept = keptOf(order, order.earnedPiastres);
  const waiting = waitingPaidOn(order);
  const missing = shortfallOf(cash);
  return notice(
    TITLES[order.paidAs],
    { ar: `كسبت ${ar(kept)} من طلب ${storeName}.`, en: `You earned ${en(kept)} on the order from ${storeName}.` },
    waiting && { ar: `وفوقهم ${ar(waiting)} عن انتظارك.`, en: `Your wait added ${en(waiting)}.` },
    missing && {
      ar: `عجز الكاش ${ar(missing)} محجوز لحد ما الدعم يراجعه.`,
      en: `The missing ${en(missing)} is held until support reviews it.`,
    },
  );
}

export function paidForWaiting({ storeName }, rows) {
  const paid = sumOf(rows, 'amountPiastres');
  return notice(
    { ar: 'وقتك في المحل اتحسب', en: 'Paid for your time at the store' },
    { ar: `نزلّك ${ar(paid)} عن وقتك في ${storeName}.`, en: `You were paid ${en(paid)} for your time at ${storeName}.` },
  );
}

export const waitRefused = ({ storeName }) =>
  notice(
    { ar: 'الانتظار متحسبش', en: 'Your wait was not paid' },
    { ar: `الدعم مقدرش يتأكد من انتظارك في ${storeName}.`, en: `Support could not confirm your wait at ${storeName}.` },
    { ar: 'كلّمهم لو عندك اعتراض.', en: 'Tell them if you disagree.' },
  );

export function shortfallDecided(difference) {
  const { storeName, status } = difference;
  const missing = shortfallOf(difference);
  if (status === 'released') {
    return notice(
      { ar: 'عجز الكاش رجعلك', en: 'Held cash released' },
      {
        ar: `رجّعنا ${ar(missing)} لمحفظتك عن طلب ${storeName}.`,
        en: `${en(missing)} from the ${storeName} order is back in your wallet.`,
      },
    );
  }
  return notice(
    { ar: 'عجز الكاش لسه عليك', en: 'Held cash not released' },
    {
      ar: `عجز ${ar(missing)} في طلب ${storeName} متفكّش. كلّم الدعم لو عندك اعتراض.`,
      en: `The ${en(missing)} missing from the ${storeName} order stays due. Tell support if you disagree.`,
    },
  );
}

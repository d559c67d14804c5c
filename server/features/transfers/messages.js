import { toEgp } from '@sekka/core/rules/money.js';
import { maskAccount } from '@sekka/core/rules/wallet/payoutAccounts.js';
import { formats } from '../../kernel/formats.js';

const { ar, en } = formats;

export function methodChanged({ account }) {
  const masked = maskAccount(account);
  return {
    ar: {
      title: 'طريقة القبض اتغيّرت',
      body: `التحويلات الجاية هتروح على ${ar.ltr(masked)}. لو مش انت اللي غيّرتها، كلّم الدعم حالًا.`,
    },
    en: {
      title: 'Your payout method has changed',
      body: `New transfers go to ${masked}. If this was not you, contact support now.`,
    },
  };
}

export const methodOnOldNumber = {
  ar: { title: 'راجع طريقة القبض', body: 'مش هنحوّل على رقمك القديم تاني. فلوسك في محفظتك لحد ما تختار طريقة غيره.' },
  en: {
    title: 'Check your payout method',
    body: 'We no longer pay your old number. Your money waits in your wallet until you choose another way.',
  },
};

const TEXTS = {
  requested: ({ amount, arrivesOn }) => ({
    ar: { title: 'فلوسك في الطريق', body: `${ar.money(amount)} هتوصلك ${ar.day(arrivesOn)}.` },
    en: { title: 'Your money is on its way', body: `${en.money(amount)} arrives on ${en.day(arrivesOn)}.` },
  }),
  paid: ({ amount, masked }) => ({
    ar: { title: 'التحويل تم', body: `حوّلنا ${ar.money(amount)} على ${ar.ltr(masked)}.` },
    en: { title: 'Your transfer was paid', body: `We sent ${en.money(amount)} to ${masked}.` },
  }),
  failed: ({ withFee, masked }) => ({
    ar: {
      title: 'التحويل موصلش',
      body: `معرفناش نحوّل على ${ar.ltr(masked)}، ورجّعنا ${ar.money(withFee)} لمحفظتك. راجع طريقة القبض.`,
    },
    en: {
      title: 'Your transfer did not go through',
      body: `We could not pay ${masked}, so ${en.money(withFee)} is back in your wallet. Check your payout method.`,
    },
  }),
  accountUnusable: ({ withFee, masked }) => ({
    ar: {
      title: 'ضيف طريقة قبض تانية',
      body: `البنك بيقول إن ${ar.ltr(masked)} مش بيستقبل فلوس، فمش هنحوّل عليه تاني. ${ar.money(withFee)} رجعوا محفظتك.`,
    },
    en: {
      title: 'Add another payout method',
      body: `The bank says that ${masked} cannot take money, so we will not send to it again. ${en.money(withFee)} is back in your wallet.`,
    },
  }),
  calledOff: ({ amount }) => ({
    ar: {
      title: 'وقّفنا التحويل',
      body: `تحويل الـ ${ar.money(amount)} كان فيه توريد اتسجّل بالغلط. مخدناش منك رسوم عليه.`,
    },
    en: {
      title: 'We stopped your transfer',
      body: `The transfer of ${en.money(amount)} included a deposit that was recorded by mistake. You pay no fee for it.`,
    },
  }),
};

/** Tells the captain what has just happened to a transfer. `news` names one of the texts above. */
export const noticeOf = ({ id, captainId, amountPiastres, feePiastres, account, arrivesOn }, news) => ({
  captainId,
  kind: 'wallet',
  link: { to: 'transfer', id },
  text: TEXTS[news]({
    arrivesOn,
    amount: toEgp(amountPiastres),
    withFee: toEgp(amountPiastres + feePiastres),
    masked: maskAccount(account),
  }),
});

import { toEgp } from '@sekka/core/rules/money.js';
import { maskAccount } from '@sekka/core/rules/payoutAccounts.js';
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
};

/** Tells the captain of the status that a transfer has just reached. */
export const noticeOf = ({ id, captainId, status, amountPiastres, feePiastres, account, arrivesOn }) => ({
  captainId,
  kind: 'wallet',
  link: { to: 'transfer', id },
  text: TEXTS[status]({
    arrivesOn,
    amount: toEgp(amountPiastres),
    withFee: toEgp(amountPiastres + feePiastres),
    masked: maskAccount(account),
  }),
});

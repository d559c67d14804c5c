import { sumEgp } from '@sekka/core/rules/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/index.js';

/** Gives a function that says in words where a balance ends up after a change. */
export function useBalanceWords() {
  const { t } = useTranslation('money');
  const { money } = useFormat();
  return (balanceEgp, change) => {
    const after = sumEgp([balanceEgp, Number(change) || 0]);
    return t(`after.${['owes', 'even', 'holds'][Math.sign(after) + 1]}`, { amount: money(Math.abs(after)) });
  };
}

/**
 * The same for a dialog. It counts from the balance when the dialog opened: after a lost reply the live one already
 * holds the amount, which would then show twice.
 */
export function useBalanceAfter(balanceEgp) {
  const [before] = useState(balanceEgp);
  const inWords = useBalanceWords();
  return { before, after: (change) => inWords(before, change) };
}

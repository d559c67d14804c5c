import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../components/delivery/outcome.js';
import { useFormat } from '../../context/FormatContext.js';

function sentences(...parts) {
  const lines = parts.filter(Boolean);
  return { lines, text: lines.join(' ') };
}

/**
 * What someone else did to an order, and what the captain should now do with its goods and cash, as
 * `{ icon, tone, title, text }`. `lines` are the parts of that text, and `gist` is the one that matters most, if any
 * does. Every dialog and banner takes its words from here, so that no two disagree.
 */
export function useAdvice(order) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const about = (key, egp) => egp > 0 && t(key, { amount: money(egp) });
  const titled = (name, icon, tone, words = sentences(t(`advice.${name}.text`))) => ({
    icon,
    tone,
    ...words,
    title: t(`advice.${name}.title`),
  });

  switch (instructionOf(order)) {
    case 'leave': {
      const { name, ...look } = outcomeOf(order);
      const moneyLine = about('advice.getCashBack', order.cashToStoreEgp);
      const words = sentences(t('advice.leave'), moneyLine, about('advice.paid', order.paidEgp));
      return { ...look, ...words, title: t(`outcome.${name}`), gist: moneyLine || t('advice.leave') };
    }
    case 'take_back': {
      const words = sentences(
        t('advice.takeBack'),
        about('advice.refund', order.cashToStoreEgp),
        about('advice.fullPay', order.netEarningEgp),
      );
      return titled(order.cancelledAt && !order.released ? 'cancelled' : 'sentBack', 'arrow-undo', 'warning', words);
    }
    case 'hold':
      return titled('hold', 'hand-left', 'danger');
    case 'await_review':
      return titled('review', 'headset', 'info');
    case 'none':
      return titled('settled', 'receipt', 'info', sentences(about('advice.paid', order.paidEgp) || t('pay.none')));
    default:
      return titled('yoursAgain', 'bag-check', 'success');
  }
}

import { instructionOf } from '@sekka/core/rules/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../components/delivery/outcome.js';
import { useFormat } from '../../context/FormatContext.js';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

/**
 * What someone else did to an order, and what the captain should now do with its goods and cash, as
 * `{ icon, tone, title, text }`, with a shorter `gist` where there is one. Every dialog and banner takes its words from
 * here, so that no two disagree.
 */
export function useAdvice(order) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const about = (key, egp) => egp > 0 && t(key, { amount: money(egp) });
  const titled = (name, icon, tone, text = t(`advice.${name}.text`)) => ({
    icon,
    tone,
    text,
    title: t(`advice.${name}.title`),
  });

  switch (instructionOf(order)) {
    case 'leave': {
      const { name, ...look } = outcomeOf(order);
      const moneyLine = about('advice.getCashBack', order.cashToStoreEgp);
      const text = sentences(t('advice.leave'), moneyLine, about('advice.paid', order.paidEgp));
      return { ...look, text, title: t(`outcome.${name}`), gist: moneyLine || t('advice.leave') };
    }
    case 'take_back': {
      const text = sentences(
        t('advice.takeBack'),
        about('advice.refund', order.cashToStoreEgp),
        about('advice.fullPay', order.netEarningEgp),
      );
      return titled(order.cancelledAt && !order.released ? 'cancelled' : 'sentBack', 'arrow-undo', 'warning', text);
    }
    case 'hold':
      return titled('hold', 'hand-left', 'danger');
    case 'await_review':
      return titled('review', 'headset', 'info');
    case 'none':
      return titled('settled', 'receipt', 'info', about('advice.paid', order.paidEgp) || t('pay.none'));
    default:
      return titled('yoursAgain', 'bag-check', 'success');
  }
}

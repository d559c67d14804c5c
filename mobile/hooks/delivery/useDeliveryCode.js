import { parseDeliveryCode } from '@sekka/core/rules/orders/deliveryCode.js';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';

/** The code that the captain types at the door. Its `fault` is 'missing', 'malformed', 'wrong' or null. */
export function useDeliveryCode(order) {
  const { delivery } = useServices();
  const [{ text, fault }, setField] = useState({ text: '', fault: null });
  const value = parseDeliveryCode(text);
  const isOpen = order.codeResult !== 'matched' && order.codeTriesLeft > 0;

  async function findFault() {
    if (!value) return text.trim() ? 'malformed' : 'missing';
    return (await delivery.checkCode(order, value)) === 'wrong' ? 'wrong' : null;
  }

  return {
    text,
    value,
    fault,
    /** The code has not matched yet, and can still be tried. */
    isOpen,
    type: (typed) => setField({ text: typed, fault: null }),

    /** Resolves to false if the captain should look at the code again. The same wrong code never costs a second try. */
    async check() {
      if (!isOpen) return true;
      const found = fault ?? (await findFault());
      if (found) haptics.error();
      setField((field) => (field.text === text ? { text, fault: found } : field));
      return !found;
    },
  };
}

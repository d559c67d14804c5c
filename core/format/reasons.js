/** The `cancelReason` of an order that nobody took in time. */
export const NO_CAPTAIN_FOUND = 'no_captain_found';

const CUSTOMER_CANCELLED = { ar: 'العميل لغى الطلب', en: 'The customer cancelled' };
const STORE_CLOSED = { ar: 'المحل قافل', en: 'The store is closed' };
const DUPLICATE = { ar: 'الطلب متكرر', en: 'The order was placed twice' };

/** Our own code, and those that platforms commonly send in place of a sentence. */
const KNOWN = new Map(
  Object.entries({
    [NO_CAPTAIN_FOUND]: { ar: 'ملقيناش كابتن', en: 'No captain was found' },
    customer_changed_mind: { ar: 'العميل غيّر رأيه', en: 'The customer changed their mind' },
    customer_cancelled: CUSTOMER_CANCELLED,
    customer_canceled: CUSTOMER_CANCELLED,
    customer_request: CUSTOMER_CANCELLED,
    customer_unreachable: { ar: 'العميل مبيردش', en: 'The customer cannot be reached' },
    store_closed: STORE_CLOSED,
    restaurant_closed: STORE_CLOSED,
    store_busy: { ar: 'المحل زحمة', en: 'The store is too busy' },
    out_of_stock: { ar: 'الصنف خلص من المحل', en: 'An item is out of stock' },
    duplicate: DUPLICATE,
    duplicate_order: DUPLICATE,
    wrong_address: { ar: 'العنوان غلط', en: 'The address is wrong' },
    payment_failed: { ar: 'الدفع منجحش', en: 'The payment failed' },
    too_late: { ar: 'الطلب اتأخر', en: 'The order took too long' },
    other: { ar: 'سبب تاني', en: 'Another reason' },
  }),
);

const CODE = /^[a-z\d]+(_[a-z\d]+)+$/;

/** Why an order was cancelled or sent back, for a person to read. A code becomes words, and a sentence stays as it is. */
export function reasonInWords(reason, language) {
  const code = reason.toLowerCase();
  if (KNOWN.has(code)) return KNOWN.get(code)[language];
  return CODE.test(code) ? code[0].toUpperCase() + code.slice(1).replace(/_/g, ' ') : reason;
}

import { id as uuid } from '@sekka/core/contract/fields.js';
import { tidy, wordsOf } from '@sekka/core/rules/typing.js';
import { parsePhone } from '../../kernel/phoneNumbers.js';

/** What an order is found by. */
export const searchWordsOf = ({ externalId, storeName, customerPhone }) =>
  wordsOf(`${externalId} ${storeName} ${customerPhone}`);

/** Typed text as a filter: an `id`, or `words`, a tsquery for the start of each word or for a whole phone number. */
export function searchFor(text) {
  if (!text) return {};
  if (uuid.safeParse(tidy(text)).success) return { id: tidy(text) };
  const alternatives = [wordsOf(text).join(' & '), ...wordsOf(parsePhone(text) ?? '')];
  return { words: alternatives.join(' | ') };
}

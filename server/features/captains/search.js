import { compact, wordsOf } from '@sekka/core/rules/typing.js';
import { withAnyArticle } from '../../db/wordSearch.js';

const endingsOf = (digits) => Array.from(digits.slice(2), (_, start) => digits.slice(start));
const phoneWords = (phone) => [phone.slice(1), ...endingsOf(phone.slice(2))];

/**
 * What a captain is found by, each matched from its start: the words of the name, each two of them joined (people write
 * both "عبد الله" and "عبدالله"), and every ending of the phone, so that any part of it matches.
 */
export function searchWords({ name, phone }) {
  const words = wordsOf(name ?? '');
  const joined = words.slice(1).map((word, before) => words[before] + word);
  return [...words, ...joined, ...(phone ? phoneWords(phone) : [])];
}

/** A tsquery over `searchWords`. It holds only letters and digits of what was typed. */
export function searchQuery(typed) {
  const digits = /^(?:\+|00)?(\d+)$/.exec(compact(typed).replaceAll('.', ''))?.[1];
  if (digits) return digits.replace(/^200(?=1\d{3})/, '20');
  const words = wordsOf(typed);
  const spellings = words.map((word, at) =>
    [withAnyArticle(word), ...(at > 0 ? [words[at - 1] + word] : [])].join(' | '),
  );
  return spellings.map((either) => `(${either})`).join(' & ');
}

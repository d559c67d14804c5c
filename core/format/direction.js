export const isRtlLanguage = (language) => language === 'ar';

export const hasArabic = (text) => /[\u0600-\u06ff]/.test(text);

/** Text in one script reads that script's way, whatever the page's language. Any other text follows the page. */
export function directionOf(text, pageDirection) {
  const arabic = hasArabic(text);
  if (arabic === /[a-z]/i.test(text)) return pageDirection;
  return arabic ? 'rtl' : 'ltr';
}

const MARKS = { rtl: '\u200f', ltr: '\u200e' };

/** The invisible mark that makes `text` read in `direction`, or '' where its first letter already does that. */
export function directionMark(text, direction) {
  const [firstLetter] = /[a-z\u0621-\u064a]/i.exec(text) ?? [];
  return directionOf(firstLetter ?? '', direction) === direction ? '' : MARKS[direction];
}

/** Keeps a phone number, a code or a signed figure left to right, where Arabic around it would reverse its parts. */
export const isolate = (text) => `\u2066${text}\u2069`;

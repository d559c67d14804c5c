export const isRtlLanguage = (language) => language === 'ar';

export const hasArabic = (text) => /[\u0600-\u06ff]/.test(text);

/** Keeps a phone number, a code or a signed figure left to right, where Arabic around it would reverse its parts. */
export const isolate = (text) => `\u2066${text}\u2069`;

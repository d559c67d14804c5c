/** `t` for a test: an unknown key throws. */
export const wordsOf = (i18n) => (key, values) => {
  if (!i18n.exists(key, values)) throw new Error(`There are no words for "${key}"`);
  return i18n.t(key, values);
};

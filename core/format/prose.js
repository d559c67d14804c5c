/** The lines of a text that staff wrote, without the empty ones. */
export const linesOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** Each line is a paragraph, and one that starts with # is a heading. */
export const blocksOf = (text) =>
  linesOf(text).map((line) => ({ heading: line.startsWith('#'), text: line.replace(/^#+\s*/, '') }));

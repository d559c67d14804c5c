/**
 * csv-stringify's options for a file that a spreadsheet opens safely. The byte order mark makes it read Arabic, and no
 * text can become a formula. A number keeps its minus sign.
 */
export const FOR_SPREADSHEETS = {
  header: true,
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  cast: {
    // A spreadsheet set to another list separator would start a new cell, perhaps a formula, after a semicolon or a tab.
    string: (text) => text.replace(/[;\s]+/g, ' ').trim(),
    number: (number) => ({ value: String(number), escape_formulas: false }),
  },
};

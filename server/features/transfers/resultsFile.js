import { LIMITS } from '@sekka/core/rules/limits.js';
import { searchKey, tidy } from '@sekka/core/rules/typing.js';
import { parse } from 'csv-parse/sync';
import { Refusal } from '../../kernel/refusal.js';

const DELIMITERS = [',', ';', '\t'];
const MOST_ROWS_ABOVE_HEADER = 50;

/** The columns that are read, each with the names that it may go by, best first. */
const COLUMNS = {
  id: ['transferid', 'id'],
  status: ['status', 'result'],
  amount: ['amountegp', 'amount'],
  reference: ['reference', 'ref'],
  reason: ['reason'],
};

const nameOf = (cell) => searchKey(cell).replace(/[^a-z]/g, '');

function readRecords(bytes, delimiter, to) {
  try {
    const lenient = { bom: true, relax_column_count: true, relax_quotes: true, ltrim: delimiter !== '\t' };
    return parse(bytes, { ...lenient, delimiter, to, record_delimiter: ['\r\n', '\n', '\r'] });
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw new Refusal('results_no_header');
    throw new Refusal('results_open_quote', { row: error.records + 1 });
  }
}

/** Where each column is, if this record is the header. */
function placesIn(record) {
  const names = record.map(nameOf);
  const chosen = Object.entries(COLUMNS).map(([column, known]) => [column, known.find((name) => names.includes(name))]);
  const places = Object.fromEntries(chosen.map(([column, name]) => [column, names.indexOf(name)]));
  if (places.id < 0 || places.status < 0) return null;
  const twice = Object.values(places).find((place) => names.lastIndexOf(names[place]) !== place);
  if (twice !== undefined) throw new Refusal('results_column_twice', { value: record[twice] });
  return places;
}

function findHeader(bytes) {
  for (let row = 1; row <= MOST_ROWS_ABOVE_HEADER; row++) {
    for (const delimiter of DELIMITERS) {
      const places = placesIn(readRecords(bytes, delimiter, row)[row - 1] ?? []);
      if (places) return { row, delimiter, places };
    }
  }
  throw new Refusal('results_no_header');
}

/** The `{ row, id, status, amount, reference, reason }` of each row of a results file that speaks of a transfer. */
export function readResultsFile(bytes) {
  const header = findHeader(bytes);
  const records = readRecords(bytes, header.delimiter, LIMITS.payoutFileRows + 1);
  if (records.length > LIMITS.payoutFileRows) {
    throw new Refusal('results_too_many_rows', { limit: LIMITS.payoutFileRows });
  }
  const cellsOf = (record) => Object.entries(header.places).map(([column, at]) => [column, tidy(record[at] ?? '')]);
  return records
    .map((record, index) => ({ row: index + 1, ...Object.fromEntries(cellsOf(record)) }))
    .slice(header.row)
    .filter(({ id, status }) => (id || status) && !COLUMNS.id.includes(nameOf(id)));
}

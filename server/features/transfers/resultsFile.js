import { LIMITS } from '@sekka/core/rules/limits.js';
import { searchKey, tidy } from '@sekka/core/rules/typing.js';
import { CsvError, parse } from 'csv-parse/sync';
import { Refusal } from '../../kernel/refusal.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_BYTES = 16 * 1024;

/** The columns that are read, each with the names that it may go by, best first. */
const COLUMNS = {
  id: ['transferid', 'id'],
  status: ['status', 'result'],
  amount: ['amountegp', 'amount'],
  reference: ['reference', 'ref'],
  reason: ['reason'],
};

const nameOf = (cell) => searchKey(cell).replace(/[^a-z]/g, '');

const readRecords = (bytes, options) =>
  parse(bytes, {
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: options.delimiter !== '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    ...options,
  });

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

/** The file's delimiter is the one under which it has a header. */
function findHeader(bytes) {
  for (const delimiter of DELIMITERS) {
    const top = readRecords(bytes.subarray(0, HEADER_WITHIN_BYTES), { delimiter, skip_records_with_error: true });
    const places = top.map(placesIn).find(Boolean);
    if (places) return { delimiter, places };
  }
  throw new Refusal('results_no_header');
}

function readAll(bytes, delimiter) {
  try {
    return readRecords(bytes, { delimiter, to: LIMITS.payoutFileRows + 1 });
  } catch (error) {
    throw error instanceof CsvError ? new Refusal('results_open_quote', { row: error.records + 1 }) : error;
  }
}

/** The `{ row, id, status, amount, reference, reason }` of each row of a results file that speaks of a transfer. */
export function readResultsFile(bytes) {
  const header = findHeader(bytes);
  const records = readAll(bytes, header.delimiter);
  if (records.length > LIMITS.payoutFileRows) {
    throw new Refusal('results_too_many_rows', { limit: LIMITS.payoutFileRows });
  }
  const cellsOf = (record) => Object.entries(header.places).map(([column, at]) => [column, tidy(record[at] ?? '')]);
  return records
    .map((record, index) => ({ row: index + 1, ...Object.fromEntries(cellsOf(record)) }))
    .slice(records.findIndex(placesIn))
    .filter(({ id, status }) => (id || status) && !COLUMNS.id.includes(nameOf(id)));
}

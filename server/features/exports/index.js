import { Readable, pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';
import { cairo } from '../../kernel/cairo.js';
import { formats } from '../../kernel/formats.js';
import { FOR_SPREADSHEETS } from '../../kernel/spreadsheet.js';
import { createSheets } from './sheets.js';

export const needs = ['clock', 'areas', 'audit', 'captains', 'orderDesk', 'wallet'];

const ROWS_AT_ONCE = 1000;

/** CSV files for the accountant. Each is read a page at a time as it is sent, so its size costs no memory. */
export function create(services) {
  const { clock, areas, audit, captains } = services;
  const sheets = createSheets(services);

  async function* rowsOf({ read, columns }, query, language) {
    const areasMet = new Map();
    let cursor;
    do {
      const { items, nextCursor } = await read({ ...query, cursor, limit: ROWS_AT_ONCE });
      const captainIds = new Set(items.flatMap(({ captainId }) => captainId ?? []));
      const owners = await captains.byIds([...captainIds], ['name', 'phone', 'areaId', 'status']);
      for (const item of items) {
        const captain = owners.get(item.captainId);
        const areaId = item.areaId ?? captain.areaId;
        if (areaId && !areasMet.has(areaId)) areasMet.set(areaId, await areas.get(areaId));
        const context = { captain, area: areasMet.get(areaId), format: formats[language] };
        yield Object.values(columns).map((cellOf) => cellOf(item, context));
      }
      cursor = nextCursor;
    } while (cursor);
  }

  const exporting = (name, action) =>
    async function send({ caller, query = {}, language }) {
      // The search text is left out of the log, because it may be a customer's phone number.
      await audit.record({ staffId: caller.id, action, details: { ...query, q: undefined } });
      const sheet = sheets[name];
      const dates = [query.from, query.to ?? cairo.dateOf(clock.now())].filter((date) => typeof date === 'string');
      const file = stringify({ ...FOR_SPREADSHEETS, columns: Object.keys(sheet.columns) });
      return {
        filename: `sekka-${[name, ...dates].join('_')}.csv`,
        headers: { 'cache-control': 'no-store' },
        // A failure destroys `file`, which breaks the download off where it is being sent.
        content: pipeline(Readable.from(rowsOf(sheet, query, language)), file, () => {}),
      };
    };

  return {
    routes: {
      opsExportLedger: exporting('ledger', 'opsExportLedger'),
      opsExportOrders: exporting('orders', 'opsExportOrders'),
      opsExportBalances: exporting('balances', 'opsExportBalances'),
      opsExportDebtors: exporting('debtors', 'opsExportDebtors'),
    },
  };
}

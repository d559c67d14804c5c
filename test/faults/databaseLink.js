import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { listen } from '../support/ports.js';

/** One server's own way to PostgreSQL, which can be cut without touching the database or anyone else's connections. */
export async function openDatabaseLink(databaseUrl, name) {
  const { host, port } = new pg.Client(databaseUrl);
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const open = new Set();
  let isCut = false;

  const relay = net.createServer({ noDelay: true }, (connection) => {
    if (isCut) return connection.destroy();
    open.add(connection);
    pipeline(connection, net.connect(postgres), connection, () => open.delete(connection));
  });
  const through = { host: `127.0.0.1:${await listen(relay.unref())}`, search: `application_name=${name}` };

  return {
    url: Object.assign(new URL(databaseUrl), through).href,
    cut() {
      isCut = true;
      for (const connection of open) connection.resetAndDestroy();
    },
    /** Drops all that the server sends, and tells neither end, as a lost network does. */
    silence() {
      for (const connection of open) connection.unpipe();
    },
    restore() {
      isCut = false;
    },
  };
}

import { hash } from 'node:crypto';
import { connected, dropDatabase, quotedName, withDatabaseName } from '../../dev/backend/postgres.js';
import { ROOT } from '../../dev/tools.js';
import { fingerprintOf } from './fingerprint.js';

// Each checkout has its own, so two checkouts can share one PostgreSQL.
const PREFIX = `sekka_template_${hash('sha1', ROOT).slice(0, 8)}_`;

/**
 * Creates a database as a copy of the template, which is several times quicker than migrating and seeding it.
 * `fill(url)` makes the template, and is called again only after the migrations or the seed have changed.
 */
export async function copyTemplate(databaseUrl, fill) {
  const urlOf = (name) => withDatabaseName(databaseUrl, name);
  const template = PREFIX + (await fingerprintOf(['server/db/**', 'dev/backend/**'])).slice(0, 16);

  await connected(urlOf('postgres'), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [PREFIX]);
    const { rows } = await client.query('select datname from pg_database where starts_with(datname, $1)', [PREFIX]);
    if (!rows.some(({ datname }) => datname === template)) {
      for (const { datname } of rows) await dropDatabase(urlOf(datname));
      await fill(urlOf(`${PREFIX}draft`));
      await client.query(`alter database ${PREFIX}draft rename to ${template}`);
    }
    await client.query('select pg_advisory_unlock_all()');
    await client.query(`create database ${quotedName(databaseUrl)} template ${template}`);
  });
}

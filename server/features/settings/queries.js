export const settingsQueries = (db) => ({
  changed: async () => Object.fromEntries((await db('settings')).map(({ name, value }) => [name, value])),
  save: (changes) =>
    db.raw(
      `insert into settings select key, value from jsonb_each(?::jsonb)
       on conflict (name) do update set value = excluded.value`,
      [JSON.stringify(changes)],
    ),
});

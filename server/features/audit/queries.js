export const auditQueries = (db) => ({
  insert: (entry) => db('auditEntries').insert(entry),
});

export const idempotencyQueries = (db) => ({
  find: (key) => db('rememberedAnswers').where({ key }).first(),
  insert: (row) => db('rememberedAnswers').insert(row),
  deleteBefore: (time) => db('rememberedAnswers').where('createdAt', '<', time).delete(),
});

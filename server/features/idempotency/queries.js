import { deleteBefore } from '../../db/retention.js';

export const idempotencyQueries = (db) => ({
  /** Waits for a simultaneous request with this key to end. */
  lockAndFind: async (key) => (await db.prepared('select * from lock_remembered_answer(?)', [key]))[0],
  insert: (row) => db('rememberedAnswers').insert(row).prepared(),
  deleteBefore: (time) => deleteBefore(db, 'rememberedAnswers', 'createdAt', time),
});

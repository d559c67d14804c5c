export const lessonQueries = (db) => ({
  all: () => db('lessons').orderBy('seq'),
  lock: (id) => db('lessons').where({ id }).forUpdate().first(),
  insert: async (lesson) => (await db('lessons').insert(lesson, '*'))[0],
  update: async (id, changes) => (await db('lessons').where({ id }).update(changes, '*'))[0],
  delete: (id) => db('lessons').where({ id }).delete(),
});

export const questionQueries = (db) => ({
  all: () => db('quizQuestions').orderBy('seq'),
  anyOn: (lessonId) => db('quizQuestions').where({ lessonId }).first('id'),

  async update(id, { options, ...question }) {
    const changes = { ...question, options: JSON.stringify(options), edits: db.raw('edits + 1') };
    return (await db('quizQuestions').where({ id }).update(changes, '*'))[0];
  },
});

export const progressQueries = (db) => ({
  of: (captainId) => db('lessonProgress').where({ captainId }),
  deleteAll: (captainId) => db('lessonProgress').where({ captainId }).delete(),

  /** Gives nothing if there is no such lesson. */
  async save(progress) {
    const [saved] = await db.rows(
      `insert into lesson_progress (captain_id, lesson_id, position_seconds, watched)
       select :captainId, id, :positionSeconds, :watched from lessons where id = :lessonId
       on conflict (captain_id, lesson_id) do update
         set position_seconds = excluded.position_seconds, watched = lesson_progress.watched or excluded.watched
       returning *`,
      progress,
    );
    return saved;
  },
});

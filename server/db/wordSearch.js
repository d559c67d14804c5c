const SAMPLE = { rows: 1000, commonFrom: 30 };

const ARTICLE = /^(ال|al|el)(?=.{3})/;

/** A tsquery for a word with or without its article, since a store is both الشرقاوي and شرقاوي to those who ask for it. */
export function withAnyArticle(word) {
  if (!/^\p{L}{3,}$/u.test(word)) return word;
  const bare = word.replace(ARTICLE, '');
  const articles = /^[a-z]/.test(word) ? ['al', 'el'] : ['ال'];
  return `(${[bare, ...articles.map((article) => article + bare)].join(' | ')})`;
}

/** Finds records by the beginnings of their words, which `table` holds beside each record's `seq`. */
export function wordSearch(db, table) {
  const holding = (query, tsquery) => query.whereRaw('words @@ ?::tsquery', [tsquery]);

  async function isCommon(tsquery) {
    const newest = db(table).orderBy('seq', 'desc').limit(SAMPLE.rows);
    const { count } = await holding(db(newest.as('newest')), tsquery)
      .count()
      .first();
    return count >= SAMPLE.commonFrom;
  }

  return {
    index: ({ seq }, words) =>
      db(table)
        .insert({ seq, words: db.raw('beginnings_of(?)', [words]) })
        .onConflict('seq')
        .merge()
        .prepared(),

    /**
     * A condition on `seqColumn`. Common words fill a page soonest if the list is read in its own order, and rare ones
     * through the index of words. The planner cannot tell which a word is, and reads the whole table when it is wrong.
     */
    async condition(seqColumn, tsquery) {
      const matches = holding(db(table), tsquery).select('seq');
      const sql = (await isCommon(tsquery))
        ? db.raw('? is not null', [matches.whereRaw('seq = ??', [seqColumn])])
        : db.raw('?? = any(array ?)', [seqColumn, matches]);
      return (query) => query.where(sql);
    },
  };
}

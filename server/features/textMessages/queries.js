export const budgetQueries = (db) => ({
  /** Counts one more message and gives the day's total, or nothing if the budget is already spent. */
  async spend(cairoDate, budget) {
    const [day] = await db('smsDays')
      .insert({ cairoDate, sent: 1 }, 'sent')
      .onConflict('cairoDate')
      .merge({ sent: db.raw('sms_days.sent + 1') })
      .where('smsDays.sent', '<', budget);
    return day?.sent;
  },

  refund: (cairoDate) => db('smsDays').where({ cairoDate }).decrement('sent'),
});

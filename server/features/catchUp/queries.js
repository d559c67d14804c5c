export const catchUpQueries = ({ db, notifications, support, wallet }) => ({
  summary: db.prepare((captainId) =>
    db().first(
      notifications.summaryView(captainId).as('notifications'),
      support.chatSummaryView(captainId).as('chat'),
      db(wallet.view().as('wallet')).where({ captainId }).select('balancePiastres').as('balancePiastres'),
    ),
  ),
});

/**
 * An order starts at revision 1. Each change adds `{ revision, at, actor, from, to }` to its `revisions`, where `from`
 * and `to` hold the old and the new values of the fields that changed, under the order's own field names.
 */

/** The changes that were made after a revision, oldest first. */
export const revisionsAfter = (order, revision) => order.revisions.filter((change) => change.revision > revision);

/** The order with the values that it had at an earlier revision. */
export const orderAtRevision = (order, revision) =>
  revisionsAfter(order, revision).reduceRight((values, { from }) => ({ ...values, ...from }), order);

/** Where the order was to go at an earlier time. A captain who has no more part in it is shown no later address. */
export function doorAsAt(order, time) {
  const firstLater = order.revisions.find((change) => new Date(change.at) > time);
  const { dropLat, dropLng, dropAddress, dropNote } = firstLater
    ? orderAtRevision(order, firstLater.revision - 1)
    : order;
  return { dropLat, dropLng, dropAddress, dropNote };
}

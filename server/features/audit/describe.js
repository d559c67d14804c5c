const ABOUT_A_CAPTAIN = /^\/ops\/(captains|applications)\/:id/;

// The fields of a reply that say which record it was and how much money it moved.
const TELLING_FIELDS = [
  ...['number', 'version', 'start', 'end', 'guaranteedMinEgp'],
  ...['amountEgp', 'totalEgp', 'transfersCount', 'shortfallEgp', 'rewardEgp', 'paidEgp'],
];

const tallies = ({ paid, failed }) => ({
  paidCount: paid.count,
  paidEgp: paid.totalEgp,
  failedCount: failed.count,
  failedEgp: failed.totalEgp,
});

function publishedShifts({ items }) {
  const times = items.flatMap(({ start, end }) => [start, end]).sort();
  const amounts = [...new Set(items.map(({ guaranteedMinEgp }) => guaranteedMinEgp))];
  return { shiftsCount: items.length, start: times[0], end: times.at(-1), guaranteedMinEgp: amounts };
}

const areaOfShift = ({ areaId }) => ({ areaId });

/** What else to keep from the reply of an action. */
const SUMMARIES = {
  opsPreviewPayoutResults: tallies,
  opsImportPayoutResults: tallies,
  opsPublishShifts: publishedShifts,
  opsResizeShift: areaOfShift,
  opsCancelShift: areaOfShift,
  opsResolveAlert: ({ kind }) => ({ alert: kind }),
};

/**
 * Says which record a staff write was about, whose it was and how much, from its request, its reply and what its handler
 * noted. A captain's name is joined when the log is read, so that a deletion leaves no copy of it here.
 */
export function describeAct({ action, route, params = {}, body = {}, result = {}, noted }) {
  const { id: subjectId = result.id, ...otherParams } = params;
  const { subjectName, captainId, ...notedDetails } = noted;
  const told = TELLING_FIELDS.filter((name) => result[name]).map((name) => [name, result[name]]);
  const details = {
    ...Object.fromEntries(told),
    ...SUMMARIES[action]?.(result),
    ...otherParams,
    ...body,
    ...notedDetails,
  };

  if (ABOUT_A_CAPTAIN.test(route.path)) return { subjectId, captainId: subjectId, details };
  return {
    subjectId,
    subjectName: subjectName ?? result.externalId ?? result.name ?? result.titleAr,
    captainId: captainId ?? body.captainId ?? result.captainId ?? result.inviterId,
    details,
  };
}

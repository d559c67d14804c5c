export const putDocument = async (captain, kind, fileKey) =>
  captain.api.putDocument({ params: { kind }, body: { fileKey: fileKey ?? (await captain.uploadPhoto()) } });

export const reviewDocument = (server, { id }, kind, body = { status: 'approved' }) =>
  server.ops.opsReviewDocument({ params: { id, kind }, body });

export const recordIdentity = (server, { id }, body) => server.ops.opsRecordIdentity({ params: { id }, body });

/** A trained captain who went through the review, so that their documents are on file with this `identity`. */
export async function reviewedCaptain(server, identity = {}, fields = {}) {
  const captain = await server.newApplicant({ trainingPassed: true, ...fields });
  await recordIdentity(server, captain, identity);
  await server.ops.opsApproveCaptain({ params: { id: captain.id } });
  return captain;
}

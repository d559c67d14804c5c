import { createApplications } from './applications.js';
import { createDeletion } from './deletion.js';
import { createDirectory } from './directory.js';
import { createStanding } from './standing.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'alerts',
  'captains',
  'documents',
  'me',
  'notifications',
  'presence',
  'wallet',
];
export const emits = ['captain.erasure_checking', 'captain.erasing', 'captain.phone_changed', 'captain.status_changed'];

export function create(services) {
  const { documents, me } = services;
  const standing = createStanding(services);
  const applications = createApplications(services, standing);
  const deletion = createDeletion(services);
  const directory = createDirectory(services);
  const asFile = ({ id }) => directory.get(id);
  const withDocuments = async (captain) => ({ ...captain, documents: await documents.of(captain) });

  return {
    service: { submit: applications.submit },
    routes: {
      submitDocuments: ({ caller }) => applications.submit(caller.id).then(me.present),
      requestDeletion: ({ caller }) => deletion.request(caller.id).then(me.present),
      withdrawDeletion: ({ caller }) => deletion.withdraw(caller.id).then(me.present),

      opsListApplications: ({ query }) => directory.underReview(query),
      opsGetApplication: ({ params }) => directory.get(params.id).then(withDocuments),
      opsReviewDocument: ({ params, body }) => applications.review(params.id, params.kind, body),
      opsApproveCaptain: ({ params }) => applications.approve(params.id).then(asFile),
      opsRejectCaptain: ({ params, body }) => applications.reject(params.id, body.reason).then(asFile),

      opsListCaptains: ({ query }) => directory.list(query),
      opsGetCaptain: ({ params }) => directory.get(params.id),
      opsUpdateCaptain: ({ params, body }) => standing.correct(params.id, body).then(asFile),
      opsSuspendCaptain: ({ params, body }) => standing.suspend(params.id, body.reason).then(asFile),
      opsReinstateCaptain: ({ params }) => standing.reinstate(params.id).then(asFile),
      opsEraseCaptain: ({ params }) => deletion.complete(params.id).then(asFile),
    },
  };
}

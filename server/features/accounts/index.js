import { createApplications } from './applications.js';
import { createCorrections } from './corrections.js';
import { createDecisions } from './decisions.js';
import { createDeletion } from './deletion.js';
import { createDirectory } from './directory.js';
import { createIdentity } from './identity.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'jobs',
  'secrets',
  'alerts',
  'captains',
  'documents',
  'me',
  'notifications',
  'presence',
  'reports',
  'textMessages',
  'transfers',
  'wallet',
];
export const emits = ['captain.erasure_checking', 'captain.erasing', 'captain.phone_changed', 'captain.status_changed'];

export function create(services) {
  const { me } = services;
  const decisions = createDecisions(services);
  const applications = createApplications(services, decisions);
  const deletion = createDeletion(services);
  const corrections = createCorrections(services, deletion);
  const identity = createIdentity(services);
  const directory = createDirectory(services);
  const asFile = ({ id }) => directory.get(id);
  const asApplication = ({ id }) => directory.get(id).then(async (file) => ({ ...file, ...(await identity.of(file)) }));

  return {
    service: { submit: applications.submit },
    routes: {
      submitDocuments: ({ caller }) => applications.submit(caller.id).then(me.present),
      requestDeletion: ({ caller }) => deletion.request(caller.id).then(me.present),
      withdrawDeletion: ({ caller }) => deletion.withdraw(caller.id).then(me.present),

      opsListApplications: ({ query }) => directory.underReview(query),
      opsListRetakes: ({ query }) => directory.withRetakes(query),
      opsListLapsed: ({ query }) => directory.withLapsedDocuments(query),
      opsGetApplication: ({ params }) => asApplication(params),
      opsRecordIdentity: ({ params, body }) => identity.record(params.id, body).then(() => asApplication(params)),
      opsReviewDocument: ({ params, body }) => applications.review(params.id, params.kind, body),
      opsApproveCaptain: ({ params }) => applications.approve(params.id).then(asFile),
      opsRejectCaptain: ({ params, body }) => applications.reject(params.id, body.reason).then(asFile),

      opsListCaptains: ({ query }) => directory.list(query),
      opsGetCaptain: ({ params }) => directory.get(params.id),
      opsUpdateCaptain: ({ params, body, note }) => corrections.correct(params.id, body, note).then(asFile),
      opsMoveCaptain: ({ params, body, note }) => corrections.move(params.id, body, note).then(asFile),
      opsSuspendCaptain: ({ params, body }) => decisions.suspend(params.id, body.reason).then(asFile),
      opsReinstateCaptain: ({ params }) => decisions.reinstate(params.id).then(asFile),
      opsEraseCaptain: ({ params }) => deletion.complete(params.id).then(asFile),
    },
    queues: { sms: { run: applications.sendDecision, concurrency: 4 } },
  };
}

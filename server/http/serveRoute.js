import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { APP_VERSION_HEADER, REPLAYED_HEADER } from '@sekka/core/contract/general.js';
import { conform } from '../kernel/conform.js';
import { found } from '../kernel/refusal.js';
import { validate } from '../kernel/validate.js';
import { languageOf } from './language.js';
import { networkOf } from './network.js';
import { bodyReaderFor } from './readBody.js';

/** `?type=` is how forms and many clients say that there is no filter. */
const withoutBlanks = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** What a route with `produces` returns: `{ content, status?, headers?, filename? }`. */
async function sendContent(response, type, { content, status = 200, headers = {}, filename }) {
  if (filename) response.attachment(filename);
  response.status(status).type(type).set(headers);
  if (content instanceof Readable) await pipeline(content, response);
  else response.send(content);
}

/**
 * The Express handler of one route of the contract. `handle` gets the checked request and returns the reply, from
 * which the contract keeps only the fields that it names.
 */
export function serveRoute(name, route, handle, { access, appVersions, db, events, idempotency }) {
  const readBody = bodyReaderFor(route);
  const writes = route.method !== 'get';

  async function reply(call) {
    const result = await handle(call);
    return route.response ? conform(route.response, result) : result;
  }

  /** The handler may `note({ subjectName?, captainId?, was?, ...details })` what its request and reply do not show. */
  async function auditedReply(call) {
    const noted = {};
    const result = await reply({ ...call, note: (facts) => Object.assign(noted, facts) });
    await events.emit('staff.acted', { ...call, action: name, route, result, noted });
    return result;
  }

  const staffWrite = route.slow ? auditedReply : (call) => db.transaction(() => auditedReply(call));
  const answer = writes && route.auth === 'staff' ? staffWrite : reply;
  const remembers = writes && route.response && !route.ownIdempotency && !route.slow;

  return async (request, response) => {
    const caller = await access.forRoute(route, request);
    appVersions.note(caller, request.headers[APP_VERSION_HEADER]);
    const params = route.params && found(route.params.safeParse(request.params).data);
    await readBody?.(request, response);
    const language = languageOf(request);
    const call = {
      caller,
      language,
      params,
      query: route.query && validate(route.query, withoutBlanks(request.query), language),
      body: route.body && validate(route.body, request.body ?? {}, language),
      file: request.file?.buffer,
      headers: request.headers,
      address: networkOf(request.ip),
      idempotencyKey: request.get('idempotency-key'),
    };
    const { result, replayed } =
      remembers && call.idempotencyKey ? await idempotency.once(name, call, answer) : { result: await answer(call) };
    if (replayed) response.set(REPLAYED_HEADER, 'true');
    if (route.produces) await sendContent(response, route.produces, result);
    else response.status(route.status ?? 200).json(result);
  };
}

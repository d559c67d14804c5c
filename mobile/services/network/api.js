import { createEmitter } from '@sekka/core/client/emitter.js';
import { routes } from '@sekka/core/contract/app.js';
import { createClient } from '@sekka/core/contract/client.js';

/**
 * One method per route of the contract, which gives the checked reply or rejects with an ApiError:
 * `api.takeStep({ params, query, body, idempotencyKey, timeoutMs, signal })`, `api.uploadPhoto({ file, onProgress })`.
 * `file` is a name from the files adapter, and progress runs from 0 to 1.
 */
export function createApi({ http, session }) {
  const replied = createEmitter();

  async function call(request) {
    const { name, route } = request;
    const send = (token) => http.send({ ...request, token });
    // An open route needs no token, but with one it still answers when others on this carrier have used up its limit.
    const reply = await (route.auth === 'open' ? send(session.accessToken()) : session.withToken(send));
    replied.emit({ name, route, ...reply });
    return reply.data;
  }

  return { ...createClient(routes, call), onReply: replied.on };
}

import { createTransport } from '@sekka/core/client/transport.js';
import { createClient } from '@sekka/core/contract/client.js';
import { routes } from '@sekka/core/contract/index.js';
import { SECOND } from '@sekka/core/rules/time.js';
import axios from 'axios';
import { i18n } from './language.js';
import { session } from './session.js';

const transport = createTransport({
  axios,
  timeoutMs: 60 * SECOND,
  uploadTimeoutMs: 0,
  language: () => i18n.language,
  wordsFor: (code) => i18n.t(code),
});

let clockOffset = 0;
transport.onAnswered(({ serverTime }) => (clockOffset = serverTime - Date.now()));

/** The server's time in milliseconds, whatever this computer's clock says. */
export const serverNow = () => Date.now() + clockOffset;

async function call(request) {
  const token = request.route.auth === 'staff' && session.token();
  try {
    return (await transport.send({ ...request, token })).data;
  } catch (error) {
    if (error.status === 401 && token === session.token()) session.end({ byServer: true });
    throw error;
  }
}

/** `api.opsGetMe({ params, query, body, file, onProgress })`. A route that gives no JSON gives a File. */
export const api = createClient(routes, call);

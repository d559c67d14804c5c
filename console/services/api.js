import { ApiError } from '@sekka/core/client/ApiError.js';
import { createClient } from '@sekka/core/contract/client.js';
import { SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { routes } from '@sekka/core/contract/index.js';
import { SECOND } from '@sekka/core/rules/time.js';
import axios from 'axios';
import { i18n } from './language.js';
import { session } from './session.js';

const TIMEOUT_MS = 60 * SECOND;
let clockOffset = 0;

/** The server's time in milliseconds, whatever this computer's clock says. */
export const serverNow = () => Date.now() + clockOffset;

function unanswered(cause) {
  throw new ApiError({ status: 0, code: 'offline', message: i18n.t('offline'), cause });
}

const fileOf = ({ data, headers }) =>
  new File([data], /filename="(.+?)"/.exec(headers['content-disposition'])?.[1] ?? 'file', { type: data.type });

async function send({ route, url, query, body, file, idempotencyKey, onProgress, signal }) {
  const token = route.auth === 'staff' && session.token();
  const response = await axios({
    url,
    signal,
    method: route.method,
    params: query,
    data: file ? axios.toFormData({ file }) : body,
    responseType: route.produces ? 'blob' : 'json',
    timeout: file ? 0 : TIMEOUT_MS,
    validateStatus: null,
    headers: {
      'Accept-Language': i18n.language,
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': idempotencyKey,
    },
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
  }).catch(unanswered);

  const { status, data, headers } = response;
  // Without our header the reply is a proxy's, with no server behind it.
  if (!headers[SERVER_TIME_HEADER]) unanswered();
  clockOffset = Date.parse(headers[SERVER_TIME_HEADER]) - Date.now();
  if (status < 400) return route.produces ? fileOf(response) : data;

  if (status === 401 && token === session.token()) session.end({ byServer: true });
  const { code, message, ...details } = (route.produces ? JSON.parse(await data.text()) : data).error;
  throw new ApiError({ status, code, message, details });
}

/** `api.opsGetMe({ params, query, body, file, onProgress })`. A route that gives no JSON gives a File. */
export const api = createClient(routes, send);

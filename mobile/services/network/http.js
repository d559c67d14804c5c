import { ApiError } from '@sekka/core/client/ApiError.js';
import { createEmitter } from '@sekka/core/client/emitter.js';
import { REPLAYED_HEADER, SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { SECOND } from '@sekka/core/rules/time.js';
import axios from 'axios';

const TIMEOUT_MS = 15 * SECOND;
const UPLOAD_TIMEOUT_MS = 120 * SECOND;

const refusal = (status, { code, message, ...details }) => new ApiError({ status, code, message, details });

/** One exchange with the server. It knows nothing of who is signed in, and never tries twice. */
export function createHttp({ adapters, clock, i18n }) {
  const client = axios.create({ baseURL: adapters.settings.apiUrl, adapter: adapters.http, validateStatus: null });
  const answered = createEmitter();
  const unanswered = createEmitter();

  const failure = (code, status, cause) =>
    new ApiError({ code, status, cause, message: i18n.t(`shell:errors.${code}`) });

  /** Built anew for each attempt, because a form that was sent once may have been consumed. */
  async function formWith(file) {
    const form = new FormData();
    form.append('file', await adapters.files.formPart(file));
    return form;
  }

  async function exchange({ route, url, query, body, file, token, idempotencyKey, onProgress, timeoutMs }) {
    const data = file ? await formWith(file) : body;
    const sentAt = performance.now();
    try {
      const response = await client.request({
        url,
        data,
        method: route.method,
        params: query,
        timeout: timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
        headers: {
          'Accept-Language': i18n.language,
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': idempotencyKey,
        },
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      });
      return { response, sentAt };
    } catch (cause) {
      unanswered.emit(sentAt);
      throw failure('offline', 0, cause);
    }
  }

  /** Gives the reply's `data`, checked by the contract, with the `serverTime` it bore and when it was asked for. */
  async function send(request) {
    const { response, sentAt } = await exchange(request);
    const { status, data, headers } = response;
    const serverTime = Date.parse(headers[SERVER_TIME_HEADER]);

    // Without our header it came from something in between: a carrier's top-up page, or a proxy with no server behind it.
    if (Number.isNaN(serverTime)) {
      unanswered.emit(sentAt);
      throw failure('offline', 0);
    }
    clock.sync(serverTime, performance.now() - sentAt);
    answered.emit();

    if (status >= 400) throw data?.error ? refusal(status, data.error) : failure('unreadable', status);
    const checked = request.route.response?.safeParse(data) ?? { data };
    if (checked.error) throw failure('unreadable', status, checked.error);
    return { data: checked.data, serverTime, sentAt, isReplay: Boolean(headers[REPLAYED_HEADER]) };
  }

  return { send, onAnswered: answered.on, onUnanswered: unanswered.on };
}

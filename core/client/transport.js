import { REPLAYED_HEADER, SERVER_TIME_HEADER } from '../contract/general.js';
import { ApiError } from './ApiError.js';
import { createEmitter } from './emitter.js';
import { tolerant } from './tolerant.js';

const fileOf = ({ data, headers }) =>
  new File([data], /filename="?([^";]+)/.exec(headers['content-disposition'])?.[1] ?? 'file', { type: data.type });

/**
 * One exchange with the server, for the phone and the console. It knows nothing of who is signed in, and never tries
 * twice. It takes:
 * - axios: an instance with the server's address
 * - timeoutMs, uploadTimeoutMs
 * - language(), and wordsFor(code), which gives the message of the 'offline' and 'unreadable' errors
 * - formPart(file), where a request's `file` is not yet something that a form can hold
 */
export function createTransport({ axios, timeoutMs, uploadTimeoutMs, language, wordsFor, formPart = (file) => file }) {
  const answered = createEmitter();
  const unanswered = createEmitter();

  const failure = (code, status, cause) => new ApiError({ code, status, cause, message: wordsFor(code) });

  /** Built anew for each attempt, because a form that was sent once may have been consumed. */
  async function formWith(file) {
    const form = new FormData();
    form.append('file', await formPart(file));
    return form;
  }

  const optionsFor = ({ route, url, query, file, token, idempotencyKey, onProgress, signal, ...request }) => ({
    url,
    signal,
    method: route.method,
    params: query,
    timeout: request.timeoutMs ?? (file ? uploadTimeoutMs : timeoutMs),
    validateStatus: null,
    headers: {
      'Accept-Language': language(),
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': idempotencyKey,
    },
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    ...(route.produces && { responseType: 'blob' }),
  });

  async function refusalIn({ status, data }, route) {
    const { error } = (route.produces ? JSON.parse(await data.text()) : data) ?? {};
    if (!error) return failure('unreadable', status);
    const { code, message, ...details } = error;
    return new ApiError({ status, code, message, details });
  }

  function dataIn(response, route) {
    if (route.produces) return fileOf(response);
    const { data, error } = tolerant(route.response).safeParse(response.data);
    if (error) throw failure('unreadable', response.status, error);
    return data;
  }

  /** Gives the reply's `data`, with the `serverTime` that it bore and when it was asked for, or throws an ApiError. */
  async function send(request) {
    const data = request.file ? await formWith(request.file) : request.body;
    const sentAt = performance.now();

    function giveUp(cause) {
      // A request that its caller cancelled says nothing about the connection.
      if (!request.signal?.aborted) unanswered.emit(sentAt);
      throw failure('offline', 0, cause);
    }

    const response = await axios.request({ ...optionsFor(request), data }).catch(giveUp);
    const serverTime = Date.parse(response.headers[SERVER_TIME_HEADER]);
    // Without our header it came from something in between: a carrier's top-up page, or a proxy with no server behind it.
    if (Number.isNaN(serverTime)) giveUp();
    answered.emit({ serverTime, sentAt });

    if (response.status >= 400) throw await refusalIn(response, request.route);
    const isReplay = Boolean(response.headers[REPLAYED_HEADER]);
    return { data: dataIn(response, request.route), serverTime, sentAt, isReplay };
  }

  return { send, onAnswered: answered.on, onUnanswered: unanswered.on };
}

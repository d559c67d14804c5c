import { Refusal, refusalFor } from '../kernel/refusal.js';
import { languageOf } from './language.js';

/** A platform's developer reads a message in a log, with no form around it, so there it starts with its field. */
function namingFields(error) {
  const names = Object.keys(error.fields ?? {}).filter((name) => error.fields[name] === error.message);
  return names.length ? { ...error, message: `${names.join(', ')}: ${error.message}` } : error;
}

/** Every error leaves here, as `{ error: { code, message } }`. */
export const errorExit = (logger) => (error, request, response, _next) => {
  if (response.headersSent || response.destroyed) return response.destroy();
  const refusal = refusalFor(error instanceof URIError ? new Refusal('malformed_request') : error, logger);
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  const described = refusal.describe(languageOf(request));
  response
    .status(refusal.status)
    .json({ error: request.path.startsWith('/platform/') ? namingFields(described) : described });
};

import { Refusal, refusalFor } from '../kernel/refusal.js';
import { languageOf } from './language.js';

/** Every error leaves here, as `{ error: { code, message } }`. */
export const errorExit = (logger) => (error, request, response, _next) => {
  if (response.headersSent || response.destroyed) return response.destroy();
  const refusal = refusalFor(error instanceof URIError ? new Refusal('malformed_request') : error, logger);
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  response.status(refusal.status).json({ error: refusal.describe(languageOf(request)) });
};

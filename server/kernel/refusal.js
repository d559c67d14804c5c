import { errorMessage, errors } from '@sekka/core/contract/index.js';
import { isOutage } from '../db/outages.js';

/** A request that we turn down. `code` is an error of the contract; `details` fill its message and go out beside it. */
export class Refusal extends Error {
  constructor(code, details = {}, options = {}) {
    super(code, options);
    this.status = errors[code].status;
    this.code = code;
    this.details = details;
    /** A refusal rolls its transaction back unless this is set: a wrong code must still count as a try. */
    this.keepsWrites = options.keepsWrites ?? false;
  }

  describe(language) {
    return { ...this.details, code: this.code, message: errorMessage(this.code, language, this.details) };
  }
}

/** The record, or a 404. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

export function storeFailed(cause) {
  throw new Refusal('file_store_unavailable', {}, { cause });
}

/** What the caller is told of any error. Faults of ours are logged here, and only here. */
export function refusalFor(error, logger) {
  const fault = () => new Refusal(isOutage(error) ? 'unavailable' : 'internal', {}, { cause: error });
  const refusal = error instanceof Refusal ? error : fault();
  if (refusal.status >= 500) logger.error({ err: refusal.cause ?? refusal }, refusal.code);
  return refusal;
}

import { errorMessage, errors } from '@sekka/core/contract/index.js';
import { isOutage } from '../db/outages.js';

/** A request that we turn down. `code` is an error of the contract; `details` fill its message and go out beside it. */
export class Refusal extends Error {
  constructor(code, details = {}, options = {}) {
    super(code, options);
    this.status = errors[code].status;
    this.code = errors[code].sentAs ?? code;
    this.wording = code;
    this.details = details;
    /** The fields of the request that are at fault. A form shows the message beside them. */
    this.fields = options.fields;
    /** A refusal rolls its transaction back unless this is set: a wrong code must still count as a try. */
    this.keepsWrites = options.keepsWrites ?? false;
  }

  describe(language) {
    const message = errorMessage(this.wording, language, this.details);
    const blamed = this.fields && { fields: Object.fromEntries(this.fields.map((field) => [field, message])) };
    return { ...this.details, ...blamed, code: this.code, message };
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

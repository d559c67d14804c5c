const NOT_A_VERDICT = [401, 408, 429];

/** Why a call failed. `message` is ready to show, in the user's language; `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor({ status, code, message, details = {}, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** No answer came, so the server may or may not have acted. */
  get offline() {
    return this.code === 'offline';
  }

  /** The server did what was asked, and only its reply could not be read. */
  get wasAccepted() {
    return this.status >= 200 && this.status < 300;
  }

  /** The same request may succeed later. Otherwise the server has read it and refused it. */
  get retryable() {
    return this.offline || this.wasAccepted || this.status >= 500 || NOT_A_VERDICT.includes(this.status);
  }
}

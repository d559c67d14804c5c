/**
 * Wraps a client's write. Until the server gives its verdict, repeating a request repeats its idempotency key, so a
 * lost reply never acts twice.
 */
export function actingOnce(write, newKey) {
  let undecided = null;

  return async (request = {}) => {
    const action = JSON.stringify(request);
    if (undecided?.action !== action) undecided = { action, key: newKey() };
    const attempt = undecided;
    let decided = true;
    try {
      return await write({ idempotencyKey: attempt.key, ...request });
    } catch (error) {
      decided = !error.retryable;
      throw error;
    } finally {
      if (decided && undecided === attempt) undecided = null;
    }
  };
}

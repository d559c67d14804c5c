const UCS2 = { coding: '2', charset: 'UTF-8' };
// A proxy's answers when it lost the gateway in mid-request.
const NO_VERDICT = [502, 504];
// The connection broke after it was made. Any other network error comes before the request leaves.
const BROKEN = ['ECONNRESET', 'EPIPE', 'UND_ERR_SOCKET'];

const failure = (message, maybeSent) => Object.assign(new Error(`The SMS gateway ${message}`), { maybeSent });

function unanswered({ name, cause }) {
  if (name === 'TimeoutError') throw failure('did not answer in time', true);
  throw failure(`could not be reached (${cause?.code ?? name})`, BROKEN.includes(cause?.code));
}

/**
 * Sends through an HTTP gateway that speaks Kannel's sendsms form. UCS-2 carries both languages. Kannel answers 202 with
 * "0: Accepted for delivery" or "3: Queued for later delivery", and refuses with a 4xx or 503. An error has `maybeSent`
 * when the message may still arrive.
 */
export function createKannelSms({ url, username, password, from, timeoutMs = 8000 }) {
  return {
    async send({ phone, text }) {
      const request = new URL(url);
      const fields = { username, password, from, to: phone, text, ...UCS2 };
      for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);
      const options = { redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) };
      const response = await fetch(request, options).catch(unanswered);
      const verdict = await response.text().catch(() => '');
      if (!response.ok) throw failure(`answered ${response.status}`, NO_VERDICT.includes(response.status));
      if (verdict.startsWith('3: Queued')) throw failure('has no link to a carrier, and has queued the message', true);
    },
  };
}

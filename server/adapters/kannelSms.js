const TIMEOUT_MS = 8000;
const UCS2 = { coding: '2', charset: 'UTF-8' };

/** Sends through an HTTP gateway that speaks Kannel's sendsms form. UCS-2 carries both languages. */
export function createKannelSms({ url, username, password, from }) {
  return {
    async send({ phone, text }) {
      const request = new URL(url);
      const fields = { username, password, from, to: phone, text, ...UCS2 };
      for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);
      const response = await fetch(request, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}

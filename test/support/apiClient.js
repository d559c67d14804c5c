import { createClient } from '@sekka/core/contract/client.js';
import { routes } from '@sekka/core/contract/index.js';
import { devRoutes } from '../../dev/backend/devRoutes.js';

function formWith(file) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'upload');
  return form;
}

/**
 * Calls a real server over HTTP: `api.getOrder({ params, query, body, file, headers, idempotencyKey })`. A refusal is
 * thrown with its `status`, `code` and details. A route that gives no JSON gives the fetch Response. `renew` is asked
 * for a new token when the old one has expired, as it does when a test moves the clock.
 */
export function apiClient(baseUrl, { token = () => null, renew } = {}) {
  async function send(request, mayRenew = Boolean(renew)) {
    const { route, url, query = {}, body, file, headers, idempotencyKey } = request;
    const bearer = await token();
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const response = await fetch(`${baseUrl}${url}?${search}`, {
      method: route.method.toUpperCase(),
      body: file ? formWith(file) : body && JSON.stringify(body),
      headers: {
        'accept-language': 'en',
        ...(body && { 'content-type': 'application/json' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...headers,
      },
    });
    if (response.ok) return route.response ? route.response.parse(await response.json()) : response;
    const { error } = await response.json();
    if (error.code === 'token_expired' && mayRenew) return renew().then(() => send(request, false));
    throw Object.assign(new Error(error.message), error, { status: response.status });
  }
  return createClient({ ...routes, ...devRoutes }, send);
}

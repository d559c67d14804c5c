import { errorMessage, errors, routes } from '@sekka/core/contract/app.js';
import { SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { aCaptain, aConfig, anArea } from './records.js';
import { createScriptedSocket } from './scriptedSocket.js';

const EMPTY_PAGE = { items: [], nextCursor: null, unreadCount: 0 };

/** For a handler to throw: one of the contract's errors. */
export const refusal = (code, details) => Object.assign(new Error(code), { refusal: { code, details } });

/** For a handler to throw: the phone hears nothing, whatever the handler did before. */
export const lostReply = () => Object.assign(new Error('Network Error'), { isLost: true });

export function findRoute(method, url) {
  const matches = Object.entries(routes).flatMap(([name, route]) => {
    const match = route.method === method && new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    return match ? [{ name, route, params: { ...match.groups } }] : [];
  });
  return matches.find(({ route }) => route.path === url) ?? matches[0];
}

/**
 * A thin server for component tests. It knows signing in and the captain's state; a test scripts the rest with `on`.
 * Requests and replies are checked by the contract. A list that was not scripted is empty, and anything else is a 404.
 */
export function createMemoryServer({ captain, config, state, handlers: scripted } = {}) {
  let generation = 1;
  const tokens = () => ({ accessToken: `access-${generation}`, refreshToken: `refresh-${generation}` });
  const now = () => new Date(Date.now() + server.aheadMs);
  const snapshot = () => ({ ...server.state, at: now() });

  const server = {
    reachable: true,
    /** How far the server's clock is ahead of the phone's. */
    aheadMs: 0,
    config: aConfig(config),
    state: { captain: aCaptain(captain), offer: null, order: null, break: null, ...state },
    /** Every request that arrived, as `{ name, params, query, body, file, headers }`. */
    calls: [],
    socket: createScriptedSocket({ now, accepts: (token) => server.reachable && token === tokens().accessToken }),
    tokens,
    callsTo: (name) => server.calls.filter((call) => call.name === name),
    expireToken: () => void (generation += 1),

    /** `handler` is the reply, or a function from the request to it. */
    on: (name, handler) => void (handlers[name] = handler),

    /** Changes the captain's state, of which `captain` may be a few fields, and sends the `status` frame. */
    change(changes) {
      server.state = { ...server.state, ...changes, captain: { ...server.state.captain, ...changes.captain } };
      server.socket.push('status', snapshot());
      return server.state;
    },

    changeConfig(changes) {
      server.config = { ...server.config, ...changes };
      server.socket.push('config', { ...server.config, serverTime: now() });
    },

    /** The axios adapter. */
    async http(request) {
      if (!server.reachable) throw lostReply();
      const reply = await answer(request).catch((error) => asRefusal(error, request));
      return { ...reply, headers: { [SERVER_TIME_HEADER]: now().toISOString() }, config: request };
    },
  };

  const handlers = {
    getConfig: () => ({ ...server.config, serverTime: now() }),
    getArea: anArea(),
    requestCode: ({ body }) => ({
      ...body,
      resendAt: new Date(+now() + 60_000),
      expiresAt: new Date(+now() + 300_000),
    }),
    verifyCode: ({ body }) => ({ ...tokens(), captain: server.change({ captain: { phone: body.phone } }).captain }),
    refreshTokens: tokens,
    signOut: { ok: true },
    getMe: () => server.state.captain,
    getState: snapshot,
    catchUp: async () => ({
      state: await replyTo('getState'),
      config: await replyTo('getConfig'),
      notifications: await summaryOf('listNotifications'),
      chat: await summaryOf('listChatMessages'),
      balanceEgp: (await replyTo('getWallet').catch(() => null))?.balanceEgp ?? 0,
    }),
    updateMe: ({ body }) => server.change({ captain: body }).captain,
    setAvailability: ({ body }) => server.change({ captain: body, break: null }).captain,
    ...scripted,
  };

  async function replyTo(name, call) {
    const handler = name in handlers ? handlers[name] : routes[name].response?.safeParse(EMPTY_PAGE).data;
    if (handler === undefined) throw refusal('not_found');
    return typeof handler === 'function' ? handler(call) : handler;
  }

  async function summaryOf(listRoute) {
    const { items, unreadCount } = await replyTo(listRoute, { query: { after: 0, limit: 1 } }).catch(() => EMPTY_PAGE);
    return { newestSeq: items[0]?.seq ?? 0, unreadCount };
  }

  async function answer({ method, url, params: query = {}, data, headers }) {
    const { name, route, params } = findRoute(method, url);
    const file = data instanceof FormData ? data.get('file') : undefined;
    const body = route.body?.parse(JSON.parse(data ?? '{}'));
    const call = { name, params, query: route.query?.parse(asText(query)), body, file, headers: headers.toJSON() };
    server.calls.push(call);

    const isAllowed = route.auth === 'open' || headers.Authorization === `Bearer ${tokens().accessToken}`;
    if (!isAllowed) throw refusal('token_expired');
    const reply = await replyTo(name, call);
    return { status: route.status ?? 200, data: JSON.stringify(route.response.parse(reply)) };
  }

  return server;
}

const asText = (query) =>
  Object.fromEntries(Object.entries(query).flatMap(([key, value]) => (value == null ? [] : [[key, String(value)]])));

function asRefusal(error, { headers, url }) {
  if (!error.refusal) {
    // The app would take a mistake in a test's script for a lost signal, and hide it.
    if (!error.isLost) console.error(`The in-memory server could not answer ${url}`, error);
    throw error;
  }
  const { code, details } = error.refusal;
  const message = errorMessage(code, headers['Accept-Language'], details);
  return { status: errors[code].status, data: JSON.stringify({ error: { ...details, code, message } }) };
}

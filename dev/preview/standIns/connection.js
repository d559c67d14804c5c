import axios, { AxiosError } from 'axios';
import { phone } from '../phone.js';

const xhr = axios.getAdapter('xhr');

/** The GPS, the camera and the dev panel follow the captain and the order by overhearing the app's traffic. */
function overhear({ captain, order = phone.get().order }) {
  phone.set({ captain, order });
}

const OVERHEARD_REPLIES = {
  '/auth/verify': ({ captain }) => overhear({ captain, order: null }),
  '/me': (captain) => overhear({ captain }),
  '/me/availability': (captain) => overhear({ captain }),
  '/me/state': overhear,
  '/me/catch-up': ({ state }) => overhear(state),
};

/** An axios adapter. A cut while a request is under way loses its reply, as it would on the street. */
export async function http(config) {
  const requireNetwork = () => {
    if (!phone.get().network) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  requireNetwork();
  const response = await xhr(config).finally(requireNetwork);
  if (response.status < 300) OVERHEARD_REPLIES[config.url]?.(JSON.parse(response.data));
  return response;
}

export function openSocket(url, token) {
  // Closing a socket before it has opened fails it, with the events that a phone with no signal gets.
  if (!phone.get().network) {
    const socket = new WebSocket(url);
    socket.close();
    return socket;
  }

  const socket = new WebSocket(url, ['bearer', token]);
  const stopWatching = phone.watch(
    (state) => state.network,
    () => socket.close(),
  );
  socket.addEventListener('close', stopWatching);
  socket.addEventListener('message', ({ data }) => {
    const frame = JSON.parse(data);
    if (frame.type === 'status') overhear(frame.data);
  });
  return socket;
}

const claimsConnection = (state) => state.netInfo ?? state.network;

export const network = {
  onChange(listener) {
    // NetInfo, too, starts by giving the present state.
    queueMicrotask(() => listener(claimsConnection(phone.get())));
    return phone.watch(claimsConnection, listener);
  },
};

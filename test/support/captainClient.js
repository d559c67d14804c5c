import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { apiClient } from './apiClient.js';
import { samplePhoto } from './photos.js';
import { openSocket } from './socketClient.js';

/** A signed-in captain, from the answer of /auth/verify: the record's fields, `api`, `tokens` and a few habits. */
export function captainClient(server, { captain: record, ...tokens }) {
  const renew = async () => Object.assign(tokens, await server.api.refreshTokens({ body: tokens }));
  const api = apiClient(server.url, { token: () => tokens.accessToken, renew });

  const captain = {
    ...record,
    api,
    tokens,
    socket: null,

    async connect() {
      await api.getMe();
      captain.socket = await openSocket(server.url, tokens.accessToken);
      return captain.socket;
    },

    /** Resolves once the server has judged and stored the fixes. */
    async sendFixes(...fixes) {
      const socket = captain.socket ?? (await captain.connect());
      for (const fix of fixes) socket.send('location', fix);
      socket.send('ping', {});
      await socket.next('pong');
      await server.services.presence.positions.flush();
    },

    /** The second fix confirms the first, so the move is believed however far it is. */
    moveTo: (position) => captain.sendFixes(position, position),

    async goOnline(position = HOME_POSITION) {
      await api.setAvailability({ body: { availability: 'online' } });
      await captain.moveTo(position);
      return captain;
    },

    goOffline: () => api.setAvailability({ body: { availability: 'offline' } }),
    uploadPhoto: async () => (await api.uploadPhoto({ file: await samplePhoto() })).fileKey,
  };
  return captain;
}

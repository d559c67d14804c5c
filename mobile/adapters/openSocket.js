/** React Native's WebSocket takes handshake headers as a third argument. */
export const openSocket = (url, token) => new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

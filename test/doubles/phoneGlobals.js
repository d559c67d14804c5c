const INTL_OF_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

export function keepOnlyIntlOfHermes() {
  for (const name of Object.getOwnPropertyNames(Intl)) if (!INTL_OF_HERMES.includes(name)) delete Intl[name];
  // Hermes has this on Android only.
  delete Intl.NumberFormat.prototype.formatToParts;
}

/**
 * Puts the in-memory server behind the globals that the real adapters use. Call it before axios loads. Gives the
 * requests and socket handshakes as they leave JavaScript.
 */
export function connectGlobalsTo(server, apiUrl) {
  const wire = { requests: [], handshakes: [] };

  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

  globalThis.WebSocket = function WebSocket(url, _protocols, { headers }) {
    wire.handshakes.push({ url, headers });
    return server.socket.openSocket(url, headers.Authorization.replace('Bearer ', ''));
  };

  globalThis.XMLHttpRequest = class {
    headers = {};
    onloadend = null;

    open = (method, url) => (this.target = { method: method.toLowerCase(), address: url.replace(apiUrl, '') });
    setRequestHeader = (name, value) => (this.headers[name] = value);

    async send(body) {
      const [url, search] = this.target.address.split('?');
      const parts = body?.getParts?.();
      wire.requests.push({ url, headers: this.headers, parts });
      const reply = await server.http({
        url,
        method: this.target.method,
        params: Object.fromEntries(new URLSearchParams(search)),
        data: parts ? undefined : body,
        headers: { ...this.headers, toJSON: () => this.headers },
      });
      const headerLines = Object.entries(reply.headers).map((header) => header.join(': '));
      Object.assign(this, {
        status: reply.status,
        responseText: reply.data,
        getAllResponseHeaders: () => headerLines.join('\r\n'),
      });
      this.onloadend();
    }
  };

  return wire;
}

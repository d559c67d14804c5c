import { once } from 'node:events';
import http from 'node:http';

const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#e9e5dc"/>
  <path d="M0 64H256M0 192H256M64 0V256M192 0V256" stroke="#fff" stroke-width="6"/>
</svg>`;

/** Serves the same grid of streets for every tile, on loopback, and keeps what it was `asked` for. */
export async function startTileServer() {
  const asked = [];
  const server = http.createServer((request, response) => {
    asked.push({ path: request.url, headers: request.headers });
    response.writeHead(200, { 'content-type': 'image/svg+xml', 'cache-control': 'no-store' }).end(TILE);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.svg`,
    asked,
    stop: () => server.close().closeAllConnections(),
  };
}

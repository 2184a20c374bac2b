import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

export const FAULTS = {
  silent: () => undefined,
  'cut off': (request) => request.socket.destroy(),
  'behind a failing proxy': (_request, response) => response.writeHead(502).end('Bad gateway'),
  'behind a captive portal': (_request, response) => response.end('<h1>Hotel Wi-Fi</h1>'),
  'behind a proxy that wants a password': (_request, response) => response.writeHead(401).end(),
};

/** The address of a loopback server with one of the faults above. */
export async function serverThatIs(fault) {
  const server = createServer(FAULTS[fault]).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

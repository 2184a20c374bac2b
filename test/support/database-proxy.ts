import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of the test's database, which can be cut, stalled and mended. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const startupMessages = [];
  let fault = null;

  function forward(from, to) {
    sockets.add(from.setNoDelay());
    from.on('data', (chunk) => to.write(chunk));
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && to.destroy());
    if (fault) from.pause();
  }

  const proxy = createServer((caller) => {
    if (fault === 'cut') return caller.destroy();
    caller.once('data', (message) => startupMessages.push(String(message)));
    const database = connect(port || 5432, hostname);
    forward(caller, database);
    forward(database, caller);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const become = (state, method) => () => {
    fault = state;
    sockets.forEach((socket) => socket[method]());
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    startupMessages,
    cut: become('cut', 'destroy'),
    stall: become('stall', 'pause'),
    mend: become(null, 'resume'),
    stop: () => proxy.close(),
  };
}

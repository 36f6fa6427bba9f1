import { once } from 'node:events';
import net from 'node:net';

/** A loopback proxy in front of PostgreSQL that simulates an outage for one test's server only. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let mode = 'forward';

  const server = net.createServer((client) => {
    if (mode === 'disconnect') return client.destroy();
    const upstream = net.connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
      source.on('error', () => destination.destroy());
      source.on('close', () => destination.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  /** @param nextMode 'forward', 'disconnect' (closes connections) or 'discard' (drops data). */
  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'disconnect') sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    setMode,
    async close() {
      setMode('disconnect');
      await once(server.close(), 'close');
    },
  };
}

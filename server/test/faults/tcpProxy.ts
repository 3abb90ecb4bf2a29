import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

export interface TcpProxy {
  /** `targetUrl`, with the proxy's address in place of its own. */
  url: string;
  /** Cuts every connection, and each new one until `resume`. */
  cut(): void;
  resume(): void;
}

/** Starts a loopback proxy to a test's own server, and closes it when the test ends. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  let isCut = false;

  const proxy = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    cut();
    proxy.close();
  });
  return { url: url.href, cut, resume: () => (isCut = false) };
}

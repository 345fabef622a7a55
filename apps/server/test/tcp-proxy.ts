import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';
import { listenOnLoopback } from './loopback';

export interface TcpProxy {
  /** The address that it was given, by way of the proxy. */
  url: string;
  /** Drops every connection, and each new one. */
  cut(): void;
  /** Keeps connections open and lets nothing through, as a dead Wi-Fi does. */
  silence(): void;
  /** New connections work again. */
  mend(): void;
  close(): Promise<void>;
}

function targetOf(url: URL): NetConnectOpts {
  if (!url.protocol.startsWith('postgres')) return { host: url.hostname, port: Number(url.port) };
  const { host, port } = new pg.Client(url.href);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A network that a test can break, in front of a server that it must leave running. */
export async function proxyTo(address: string): Promise<TcpProxy> {
  const url = new URL(address);
  const target = targetOf(url);
  const sockets = new Set<Socket>();
  let state: 'working' | 'cut' | 'silent' = 'working';

  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return void near.destroy();
    const far = connect(target).setNoDelay();
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      if (state === 'working') from.pipe(to);
    }
  });

  function cut(): void {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  url.host = await listenOnLoopback(server);
  url.searchParams.delete('host');
  return {
    url: url.href.replace(/\/$/, ''),
    cut,
    silence() {
      state = 'silent';
      for (const socket of sockets) socket.unpipe().resume();
    },
    mend: () => void (state = 'working'),
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}

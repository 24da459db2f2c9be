import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../addresses.js';

async function forwardPort(host, port) {
  const server = createServer((socket) =>
    pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy()),
  );
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new Error(`WASLET_HOST must be an address of this computer: ${error.message}.`);
  });
  return server;
}

/** The emulators listen on loopback only. This also accepts their `ports` on `host`, and returns the TCP servers. */
export function forwardPorts(host, ports) {
  return Promise.all(ports.map((port) => forwardPort(host, port)));
}

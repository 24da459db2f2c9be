import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Firestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS } from '../../addresses.js';

/** A client reads the emulator's address from the environment, once, when it is constructed. */
function connectThroughPort(projectId, port) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${port}`;
  const database = new Firestore({ projectId });
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  return database;
}

/**
 * Connects `database` to the emulator through a TCP proxy, so that one client can lose Firestore while the others keep it.
 * Between `suspend()` and `resume()` the proxy forwards nothing.
 */
export async function startFirestoreProxy(t, projectId) {
  let suspension = null;
  let resume = () => {};

  async function* forwardChunks(chunks) {
    for await (const chunk of chunks) {
      await suspension;
      yield chunk;
    }
  }

  const server = createServer((socket) => {
    pipeline(socket, forwardChunks, connect(PORTS.firestore, LOOPBACK_HOST), socket, () => socket.destroy());
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const database = connectThroughPort(projectId, server.address().port);

  t.after(async () => {
    resume();
    // One round trip lets the client's pending reads finish, which it would otherwise retry for minutes.
    await database.listCollections();
    await database.terminate();
    server.close();
  });

  return {
    database,
    resume: () => resume(),
    suspend() {
      suspension = new Promise((resolve) => {
        resume = resolve;
      });
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';

/** Listens on a free loopback port until the test `t` ends. Resolves to the origin. */
export async function listenDuringTest(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export const respondWithError = (response) => response.writeHead(500).end();
export const neverRespond = () => {};

/** Serves one operator feed. A reply is the bytes to send, or a function that takes the HTTP response. */
export async function startFeedServer(t, initialReply) {
  let reply = initialReply;
  let requestCount = 0;
  const server = createServer((_request, response) => {
    requestCount++;
    if (typeof reply === 'function') reply(response);
    else response.end(reply);
  });
  return {
    url: `${await listenDuringTest(t, server)}/feed`,
    getRequestCount: () => requestCount,
    setReply(nextReply) {
      reply = nextReply;
    },
  };
}

import { Router } from 'express';

const OUTAGE_RESPONDERS = {
  error: (response) => response.sendStatus(500),
  // The request stays open until the client times out.
  hang: () => {},
  garbage: (response) => response.type('html').send('<html><body>Down for maintenance</body></html>'),
  truncated: (response, bytes) => response.send(bytes.subarray(0, Math.floor(bytes.length / 2))),
};

export const OUTAGE_MODES = Object.keys(OUTAGE_RESPONDERS);

export function createFeedRouter({ feeds, state, clock }) {
  const router = Router();
  for (const feed of feeds) {
    router.get(feed.path, async (request, response) => {
      const bytes = Buffer.from(await feed.readBytes(state, clock.getTimeMs()));
      const outageMode = state.outageByFeed.get(feed.name);
      if (outageMode) OUTAGE_RESPONDERS[outageMode](response, bytes);
      else response.send(bytes);
    });
  }
  return router;
}

import { once } from 'node:events';
import express from 'express';
import { LOOPBACK_HOST } from '../../addresses.js';
import { createCardRouter } from '../cards/cardRouter.js';
import { createControlRouter } from './controlRouter.js';
import { createFeedRouter } from './feedRouter.js';
import { createState } from './state.js';

/** One factory for each service of the operator. Each takes `{ state, clock, feeds, ... }` and returns a router. */
const ROUTER_FACTORIES = [createFeedRouter, createControlRouter, createCardRouter];

/**
 * Starts the local operator on loopback and returns `{ url, stop() }`.
 * `heldAtMs` is the instant at which `clock` is held initially and after a reset, or null for the system time.
 */
export async function startOperator({ port, operatorFeed, feeds, clock, heldAtMs, isStackReady, onStateChange }) {
  const state = {};
  function resetState() {
    Object.assign(state, createState(operatorFeed));
    if (heldAtMs === null) clock.reset();
    else clock.holdAt(heldAtMs);
  }
  resetState();

  const operator = { state, clock, feeds, resetState, isStackReady, onStateChange };
  const app = express().use(ROUTER_FACTORIES.map((createRouter) => createRouter(operator)));
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

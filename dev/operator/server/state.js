import { createScenario } from '../realtime/scenario.js';

/**
 * The mutable state that the control commands write and the feeds read. `operatorFeed` is `{ network, zipBytes }`, or
 * null when the operator serves a real feed from files. `outageByFeed` maps a feed name to an outage mode.
 */
export function createState(operatorFeed) {
  return { ...operatorFeed, scenario: createScenario(), frozenAtMs: null, outageByFeed: new Map() };
}

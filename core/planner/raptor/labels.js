// The labels of a range search. A label holds the best value with at most `round` boardings, and is kept from one
// departure to the next. The rounds of one node or call lie side by side, because they are lowered together.
//
//   readyTimes    by node: the earliest time at which the rider can make the round's boarding there
//   earliestRuns  by call: the earliest run on which the rider can arrive there
//   arrivalTimes  by node: the earliest time at which the rider can alight there
import { MAX_BOARDINGS } from '../rules.js';
import { UNREACHED } from './searchNetwork.js';

export function createLabels(count) {
  return new Int32Array(count * MAX_BOARDINGS).fill(UNREACHED);
}

/** `index` is a node or a call, and `round` counts from 1. */
export function getLabel(labels, index, round) {
  return labels[index * MAX_BOARDINGS + round - 1];
}

/** Lowers the label of `index` to `value` for `round` and every later round. */
export function lowerLabel(labels, index, round, value) {
  const endOffset = (index + 1) * MAX_BOARDINGS;
  for (let offset = index * MAX_BOARDINGS + round - 1; offset < endOffset && value < labels[offset]; offset++) {
    labels[offset] = value;
  }
}

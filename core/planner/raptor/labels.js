// The labels of a range search, as `labels[round][index]`, where `round` counts from 1. A label is kept from
// one departure to the next, so that each departure visits only what it improves.
//
//   readyTimes         by node: the earliest time at which the rider can make the round's boarding there
//   boardingDeadlines  by entry of `network.boardings`: a rider gains a run at that call only if ready before this time
//   earliestRuns       by call: the earliest run on which the rider can arrive there
//   arrivalTimes       by node: the earliest time at which the rider can alight there
import { UNREACHED } from './runTimes.js';

export function createLabels(count) {
  return [null, new Int32Array(count).fill(UNREACHED)];
}

/** Adds the labels of one more round. Few searches need every round, so each is allocated when it is first reached. */
export function addRound({ readyTimes, boardingDeadlines, earliestRuns, arrivalTimes }) {
  for (const labels of [readyTimes, boardingDeadlines, earliestRuns, arrivalTimes]) {
    labels.push(labels[labels.length - 1].slice());
  }
}

/** Lowers the label of `index` to `value` for `round` and every later round, which then need not find it again. */
export function lowerLabel(labels, index, round, value) {
  for (let laterRound = round; laterRound < labels.length && value < labels[laterRound][index]; laterRound++) {
    labels[laterRound][index] = value;
  }
}

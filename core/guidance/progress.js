// Progress is a position within a journey: `{ legIndex, isAboard, offsetMetres }`. On a ride, `isAboard` is false
// while the rider waits at the stop. A `legIndex` equal to the number of legs means arrival.

/** The progress at the start of `legs[legIndex]`. */
export function getLegStart(legs, legIndex) {
  return { legIndex, isAboard: Boolean(legs[legIndex]?.staysAboard), offsetMetres: 0 };
}

/** Whether `progress` is on a later leg than `other`, has boarded since, or is over `marginMetres` further along. */
export function isProgressAhead(progress, other, marginMetres = 0) {
  if (progress.legIndex !== other.legIndex) return progress.legIndex > other.legIndex;
  if (progress.isAboard !== other.isAboard) return progress.isAboard;
  return progress.offsetMetres > other.offsetMetres + marginMetres;
}

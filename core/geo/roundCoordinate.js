/** Rounds to six decimal places, which is about 0.1 m. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Even-odd test of `point` against closed rings of points, so a point in a hole is outside. */
export function isInsideRings(rings, { lat, lon }) {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLon = from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon);
      if (lon < crossingLon) isInside = !isInside;
    }
  }
  return isInside;
}

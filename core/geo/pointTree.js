import KDBush from 'kdbush';

/** A spatial index of `count` points. `tree.range(...bounds)` gives the indexes of the points inside `bounds`. */
export function buildPointTree(count, getPoint) {
  const tree = new KDBush(count);
  for (let index = 0; index < count; index++) {
    const { lat, lon } = getPoint(index);
    tree.add(lon, lat);
  }
  return tree.finish();
}

// Operations on shapes. A shape is an array of rings: anticlockwise outlines and clockwise holes.
import { areaD, differenceD, EndType, FillRule, inflatePathsD, intersectD, JoinType, unionD } from 'clipper2-ts';
import { polygonContains } from 'd3-polygon';

const MITRE_LIMIT = 2;
const DECIMAL_PLACES = 2;
const ARC_TOLERANCE_METRES = 0.3;

export const getArea = (ring) => areaD(ring);

export const subtractShape = (shape, removedShape) => differenceD(shape, removedShape, FillRule.NonZero);

export const intersectShapes = (first, second) => intersectD(first, second, FillRule.NonZero);

export const mergeRings = (rings) => unionD(rings, FillRule.NonZero);

/** Grows `shape` by `metres`, or shrinks it when `metres` is negative. */
export function offsetShape(shape, metres) {
  return inflatePathsD(
    shape,
    metres,
    JoinType.Round,
    EndType.Polygon,
    MITRE_LIMIT,
    DECIMAL_PLACES,
    ARC_TOLERANCE_METRES,
  );
}

/** The shape that remains of `ring` when its edges move inwards by `metres`, with sharp corners. */
export const insetRing = (ring, metres) => inflatePathsD([ring], -metres, JoinType.Miter, EndType.Polygon);

/** The shape that covers `metres` on each side of `lines`. */
export const bufferLines = (lines, metres) => inflatePathsD(lines, metres, JoinType.Miter, EndType.Square);

/** Returns a predicate that tests whether a point is inside `shape`. */
export function createShapeTest(shape) {
  const polygons = shape.map((ring) => ring.map(({ x, y }) => [x, y]));
  return ({ x, y }) => polygons.filter((polygon) => polygonContains(polygon, [x, y])).length % 2 === 1;
}

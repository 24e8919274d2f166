import type { Point, Stroke } from '../positioned-text';
import { findMax, findMaxBy, findMin, sumBy } from '../statistics';

// A point of a straight line may deviate from the chord by this fraction of its distance to the nearer end, plus
// MIN_TOLERANCE points. A gentle curve stays within that, and the corner of a bracket does not.
const RELATIVE_TOLERANCE = 0.2;
const MIN_TOLERANCE = 2;
const MAX_RECURSION_DEPTH = 12;
// The distance between the two ends of a loop, relative to the diagonal of its bounding box.
const MAX_LOOP_GAP_RATIO = 0.2;
// A line that circles a name twice crosses its own width four times.
const MIN_SCRIBBLE_PASS_COUNT = 4.5;
// A polyline with more vertices is freehand. One with fewer is a line, a curve, a bracket or a box.
const MAX_SHAPE_VERTEX_COUNT = 5;

/** Ramer-Douglas-Peucker simplification of `points` into straight strokes. */
function simplifyPolyline(points: readonly Point[], depth = 0): Stroke[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || points.length < 2) return [];

  const chordLength = getDistance(start, end);
  const getDeviation = ({ x, y }: Point): number =>
    chordLength === 0
      ? Math.hypot(x - start.x, y - start.y)
      : Math.abs((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)) / chordLength;
  const farthestPoint = findMaxBy(points, getDeviation) ?? start;
  const endDistance = Math.min(getDistance(start, farthestPoint), getDistance(farthestPoint, end));
  if (getDeviation(farthestPoint) <= MIN_TOLERANCE + RELATIVE_TOLERANCE * endDistance) return [{ start, end }];
  if (depth === MAX_RECURSION_DEPTH) return [];

  const splitIndex = points.indexOf(farthestPoint);
  return [points.slice(0, splitIndex + 1), points.slice(splitIndex)].flatMap((part) =>
    simplifyPolyline(part, depth + 1),
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the long axis of a rectangle that is at most `maxThickness` thick. `corners` can be in any order. */
export function findCenterLine(corners: readonly Point[], maxThickness: number): Point[] {
  const [corner, ...otherCorners] = corners.slice(0, 4);
  if (!corner) return [];
  const [near, far, opposite] = otherCorners.sort(
    (first, second) => getDistance(corner, first) - getDistance(corner, second),
  );
  if (!near || !far || !opposite || getDistance(corner, near) > maxThickness) return [];
  return [getMidpoint(corner, near), getMidpoint(far, opposite)];
}

function listSegments(points: readonly Point[]): Stroke[] {
  return points.slice(1).map((end, index) => ({ start: points[index] ?? end, end }));
}

function getBoundingDiagonal(points: readonly Point[]): Stroke {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return { start: { x: findMin(xs), y: findMin(ys) }, end: { x: findMax(xs), y: findMax(ys) } };
}

/** A loop, such as a circle around a name, yields no stroke. A scribble yields the diagonal of its bounding box. */
export function convertToStrokes(points: readonly Point[]): Stroke[] {
  if (points.length <= MAX_SHAPE_VERTEX_COUNT) return simplifyPolyline(points);
  const diagonal = getBoundingDiagonal(points);
  const loopGap = getDistance(points[0] ?? diagonal.start, points.at(-1) ?? diagonal.end);
  const passCount =
    sumBy(listSegments(points), ({ start, end }) => Math.abs(end.x - start.x)) / (diagonal.end.x - diagonal.start.x);
  if (passCount >= MIN_SCRIBBLE_PASS_COUNT) return [diagonal];
  return loopGap < MAX_LOOP_GAP_RATIO * getDistance(diagonal.start, diagonal.end) ? [] : simplifyPolyline(points);
}

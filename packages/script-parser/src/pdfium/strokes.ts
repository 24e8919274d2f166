import type { Point, Stroke } from '../positioned-text';
import { findMaxBy, findQuantile, sumBy } from '../statistics';

// A freehand line may deviate from its chord by this fraction of the chord's length, plus MIN_TOLERANCE points.
const RELATIVE_TOLERANCE = 0.08;
const MIN_TOLERANCE = 2;
const MAX_DEPTH = 12;
const MAX_LOOP_GAP_RATIO = 0.2;
// A line that circles a name twice crosses its own width four times.
const MIN_SCRIBBLE_PASS_COUNT = 4.5;
// A polyline with more vertices is freehand. One with fewer, such as a box around a row, is already exact.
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
  if (getDeviation(farthestPoint) <= MIN_TOLERANCE + RELATIVE_TOLERANCE * chordLength) return [{ start, end }];
  if (depth === MAX_DEPTH) return [];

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
  const findCorner = (quantile: number): Point => ({
    x: findQuantile(points, quantile, ({ x }) => x) ?? 0,
    y: findQuantile(points, quantile, ({ y }) => y) ?? 0,
  });
  return { start: findCorner(0), end: findCorner(1) };
}

/** A loop, such as a circle around a name, yields no stroke. A scribble yields the diagonal of its bounding box. */
export function convertToStrokes(points: readonly Point[]): Stroke[] {
  const segments = listSegments(points);
  if (points.length <= MAX_SHAPE_VERTEX_COUNT) return segments;
  const diagonal = getBoundingDiagonal(points);
  const loopGap = getDistance(points[0] ?? diagonal.start, points.at(-1) ?? diagonal.end);
  const passCount =
    sumBy(segments, ({ start, end }) => Math.abs(end.x - start.x)) / (diagonal.end.x - diagonal.start.x);
  if (passCount >= MIN_SCRIBBLE_PASS_COUNT) return [diagonal];
  return loopGap < MAX_LOOP_GAP_RATIO * getDistance(diagonal.start, diagonal.end) ? [] : simplifyPolyline(points);
}

import type { Point, Stroke } from '../positioned-text';
import { findMaxBy, findQuantile } from '../statistics';

// A freehand line may deviate from its chord by this fraction of the chord's length, plus MIN_TOLERANCE points.
const RELATIVE_TOLERANCE = 0.08;
const MIN_TOLERANCE = 2;
const MAX_DEPTH = 12;
const MAX_LOOP_GAP_RATIO = 0.2;
// A polyline with more vertices is freehand. One with fewer, such as a box around a row, is already exact.
const MAX_SHAPE_VERTEX_COUNT = 5;

/** Ramer-Douglas-Peucker simplification of `points` into straight strokes. */
function simplifyPolyline(points: readonly Point[], depth = 0): Stroke[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || points.length < 2) return [];

  const chordLength = Math.hypot(end.x - start.x, end.y - start.y);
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

/** Returns whether `points` end near their start, as a circle around a name does. */
function isLoop([start, ...otherPoints]: readonly Point[]): boolean {
  const distances = start ? otherPoints.map(({ x, y }) => Math.hypot(x - start.x, y - start.y)) : [];
  return (distances.at(-1) ?? 0) < MAX_LOOP_GAP_RATIO * (findQuantile(distances, 1) ?? 0);
}

export function convertToStrokes(points: readonly Point[]): Stroke[] {
  if (points.length > MAX_SHAPE_VERTEX_COUNT) return isLoop(points) ? [] : simplifyPolyline(points);
  return points.slice(1).map((end, index) => ({ start: points[index] ?? end, end }));
}

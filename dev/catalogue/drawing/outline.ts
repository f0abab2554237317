import {Path2D} from '@napi-rs/canvas';
import type {SKRSContext2D} from '@napi-rs/canvas';
import {cosDegrees, sinDegrees} from '../figure/vector';
import type {Vector} from '../figure/vector';

/** Centimetres in the picture plane, with y up. */
export type Point = readonly [x: number, y: number];
export type Projection = (vector: Vector) => Point;

/** Half-widths to the left and right of a bone, at a fraction of its length. */
type CrossSection = readonly [fraction: number, left: number, right: number];
export type BoneProfile = readonly CrossSection[];

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(
      `index ${index} is out of range for length ${items.length}`,
    );
  }
  return item;
}

export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

function getLength(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function movePoint(
  [x, y]: Point,
  angle: number,
  distance: number,
): Point {
  return [x + distance * cosDegrees(angle), y + distance * sinDegrees(angle)];
}

/** Maps `points` out of the coordinate system at `origin` whose x axis is at `angle` degrees. */
export function transformPoints(
  origin: Point,
  angle: number,
  points: readonly Point[],
): Point[] {
  return points.map(([x, y]) =>
    movePoint(movePoint(origin, angle, x), angle + 90, y),
  );
}

/** Parses the format of an SVG `points` attribute: "x,y x,y". */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

function getControlPoint(previous: Point, point: Point, next: Point): Point {
  const length = getLength(point, next);
  const scale = length / (getLength(previous, point) + length || 1) / 3;
  return [
    point[0] + (next[0] - previous[0]) * scale,
    point[1] + (next[1] - previous[1]) * scale,
  ];
}

/** A closed Catmull-Rom spline through `points`. */
export function createSpline(points: readonly Point[]): Path2D {
  const getPoint = (index: number) => getItem(points, index % points.length);
  const path = new Path2D();
  path.moveTo(...getPoint(0));
  for (const [index, start] of points.entries()) {
    const end = getPoint(index + 1);
    path.bezierCurveTo(
      ...getControlPoint(getPoint(index - 1), start, end),
      ...getControlPoint(getPoint(index + 2), end, start),
      ...end,
    );
  }
  path.closePath();
  return path;
}

/** The outline of a bone with round ends. `endRoundness` near 0 gives a flat hem. */
export function outlineBone(
  start: Point,
  end: Point,
  profile: BoneProfile,
  endRoundness = 1,
): Point[] {
  const length = getLength(start, end);
  const createCap = (
    [fraction, left, right]: CrossSection,
    scale: number,
  ): Point[] => {
    const radius = (scale * (left + right)) / 2;
    return [
      [fraction * length + radius * 0.7, left * 0.7],
      [fraction * length + radius, 0],
      [fraction * length + radius * 0.7, -right * 0.7],
    ];
  };
  return transformPoints(start, getAngle(start, end), [
    ...profile.map(([fraction, left]): Point => [fraction * length, left]),
    ...createCap(getItem(profile, -1), endRoundness),
    ...profile
      .map(([fraction, , right]): Point => [fraction * length, -right])
      .reverse(),
    ...createCap(getItem(profile, 0), -1).reverse(),
  ]);
}

export function fillSpline(
  context: SKRSContext2D,
  color: string,
  points: readonly Point[],
): void {
  context.fillStyle = color;
  context.fill(createSpline(points));
}

export function fillCircle(
  context: SKRSContext2D,
  color: string,
  center: Point,
  radius: number,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(...center, radius, 0, 2 * Math.PI);
  context.fill();
}

/** `points` are the start, control and end of a quadratic curve. */
export function strokeCurve(
  context: SKRSContext2D,
  color: string,
  width: number,
  points: readonly Point[],
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.beginPath();
  context.moveTo(...getItem(points, 0));
  context.quadraticCurveTo(...getItem(points, 1), ...getItem(points, 2));
  context.stroke();
}

/** Calls `draw` in the coordinate system at `origin` whose x axis is at `angle` degrees. */
export function drawRotated(
  context: SKRSContext2D,
  origin: Point,
  angle: number,
  draw: () => void,
): void {
  context.save();
  context.translate(...origin);
  context.rotate((angle * Math.PI) / 180);
  draw();
  context.restore();
}

import type {SKRSContext2D} from '@napi-rs/canvas';
import {clampNumber, cosDegrees, sinDegrees} from '../figure/vector';
import {COLORS} from './body';
import {fillCircle, fillSpline, parsePoints, strokeCurve} from './outline';
import type {Point} from './outline';

// Both heads are drawn upright, with the origin at their centre.

const PROFILE = {
  face: parsePoints(
    '0,10.4 6,8.4 8.6,4 8.8,1 9.5,-1 10.6,-2.9 9.1,-4 9.2,-5.6 8.5,-7 8,-9.3 5.4,-10.2 0,-7.8 -5,-5 -8.4,1 -6.4,8',
  ),
  hair: parsePoints(
    '8.5,5.8 6.6,9.6 0,11.8 -7,9.4 -9.8,2 -7.8,-4.4 -4.4,-6.2 -2.6,-2.6 -0.6,1 2,2.4 5,5.4',
  ),
  eye: parsePoints('4.6,0.5 5.9,-0.6 7.3,0.3'),
  brow: parsePoints('4.8,2.5 6.3,3.1 7.7,2.6'),
  mouth: parsePoints('6.8,-5.4 7.7,-6.1 8.8,-5.9'),
};

const FRONTAL = {
  face: parsePoints(
    '-1.2,7.4 3,5.4 6.4,3 7.6,0 7.1,-4 5,-8 0,-10.4 -5,-8 -7.1,-4 -7.6,0 -6.6,3.2 -4,5.4',
  ),
  hair: parsePoints(
    '0,11.6 6.2,9.4 8.7,3.4 8,-2 5.5,-6 0,-7 -5.5,-6 -8,-2 -8.7,3.4 -6.2,9.4',
  ),
  eye: parsePoints('1.9,0.2 3.3,-1.1 4.7,0.2'),
  brow: parsePoints('1.7,2.3 3.3,3 4.9,2.2'),
  nose: parsePoints('-1,-3.3 0,-4.2 1,-3.3'),
  mouth: parsePoints('-2,-5.8 0,-7.2 2,-5.8'),
};

const FACE_HALF_WIDTH = 7.6;
const FACE_HALF_HEIGHT = 12.5;

export function drawProfileHead(context: SKRSContext2D): void {
  fillSpline(context, COLORS.skin, PROFILE.face);
  fillSpline(context, COLORS.hair, PROFILE.hair);
  fillCircle(context, COLORS.hairBand, [-4.9, 11], 3.6);
  fillCircle(context, COLORS.hair, [-5.7, 13], 4.3);
  fillCircle(context, COLORS.skinShade, [-1, -1.2], 1.8);
  fillCircle(context, COLORS.cheek, [4.2, -3.2], 1.9);
  strokeCurve(context, COLORS.hair, 0.45, PROFILE.eye);
  strokeCurve(context, COLORS.brow, 0.35, PROFILE.brow);
  strokeCurve(context, COLORS.lips, 0.45, PROFILE.mouth);
}

/** Rotates a face point over an ellipsoid. A point that would pass behind it stops at its edge. */
function rotateFacePoint([x, y]: Point, turn: number, nod: number): Point {
  const radius = FACE_HALF_WIDTH * Math.sqrt(1 - (y / FACE_HALF_HEIGHT) ** 2);
  const azimuth = (Math.asin(clampNumber(x / radius, -1, 1)) * 180) / Math.PI;
  return [
    radius * sinDegrees(clampNumber(azimuth + turn, -90, 90)) +
      cosDegrees(azimuth) * sinDegrees(turn),
    y * cosDegrees(nod) - radius * cosDegrees(azimuth) * sinDegrees(nod),
  ];
}

/** `turn` is degrees towards +x, and `nod` is degrees downward. */
export function drawFrontalHead(
  context: SKRSContext2D,
  turn: number,
  nod: number,
): void {
  const rotatePoints = (points: Point[], sign = 1) =>
    points.map(([x, y]) => rotateFacePoint([sign * x, y], turn, nod));
  const bunX = -5.5 * sinDegrees(turn);
  fillCircle(context, COLORS.hair, [bunX, 13.8], 4.2);
  fillCircle(context, COLORS.hairBand, [bunX * 0.8, 9], 3.8);
  fillSpline(context, COLORS.hair, FRONTAL.hair);
  for (const sign of [-1, 1]) {
    const earX = sign * (FACE_HALF_WIDTH + 0.2) * cosDegrees(turn);
    fillCircle(context, COLORS.skinShade, [earX, -1.4], 1.7);
  }
  fillSpline(context, COLORS.skin, rotatePoints(FRONTAL.face));
  for (const sign of [-1, 1]) {
    const cheekRadius = 1.8 * cosDegrees(sign * 35 + turn);
    fillCircle(
      context,
      COLORS.cheek,
      rotateFacePoint([sign * 4.3, -3.4], turn, nod),
      cheekRadius,
    );
    strokeCurve(context, COLORS.hair, 0.45, rotatePoints(FRONTAL.eye, sign));
    strokeCurve(context, COLORS.brow, 0.35, rotatePoints(FRONTAL.brow, sign));
  }
  strokeCurve(context, COLORS.skinDark, 0.4, rotatePoints(FRONTAL.nose));
  strokeCurve(context, COLORS.lips, 0.5, rotatePoints(FRONTAL.mouth));
}

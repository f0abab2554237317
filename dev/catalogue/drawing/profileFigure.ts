import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Limb, Skeleton} from '../figure/skeleton';
import {
  addVector,
  clampNumber,
  cosDegrees,
  lerpNumber,
  rotateVector,
} from '../figure/vector';
import type {Vector} from '../figure/vector';
import {
  BARE_SHIN,
  COLORS,
  drawClothedTorso,
  drawNeck,
  FOREARM,
  HEM_ROUNDNESS,
  UPPER_ARM,
} from './body';
import {drawProfileHead} from './head';
import {
  drawRotated,
  fillSpline,
  getAngle,
  getItem,
  outlineBone,
  parsePoints,
  transformPoints,
} from './outline';
import type {BoneProfile, Point} from './outline';

const THIGH: BoneProfile = [
  [0, 9.3, 10],
  [0.3, 8.6, 8.6],
  [0.68, 6.8, 6.4],
  [1, 5.3, 5.2],
];
const CLOTHED_SHIN: BoneProfile = [
  [0, 5.2, 5.2],
  [0.3, 4.6, 6],
  [0.6, 3.8, 4.3],
  [0.82, 3.2, 3.3],
  [0.85, 3.1, 3.2],
];
const FLEXED_FOOT = parsePoints(
  '-1,3 4,2.6 10,1.2 16,1.2 18.6,0.8 18,-0.9 13,-2.7 6,-4.2 0,-7 -3,-5.6 -3.2,-1',
);
const POINTED_FOOT = parsePoints(
  '-1,2.8 4,3 10,3.2 16,3 19.5,2.4 19,0.6 13,-1.4 7,-2 1.5,-4.8 -2,-4.2 -3.4,-1',
);
const HAND = parsePoints(
  '-1,2 3,2 8,1.2 13,-0.1 15.6,-1.1 14.5,-2 8,-2.2 1,-2.5 -2,-1.3',
);

/** Torso depth behind and in front of each spine joint, and its increase on a full inhalation. */
const TORSO_SECTIONS = [
  {back: 11, front: 9.4, expansion: 0},
  {back: 8.8, front: 9, expansion: 1.1},
  {back: 7.6, front: 8.4, expansion: 1.8},
  {back: 8.8, front: 10.6, expansion: 1.5},
  {back: 9.2, front: 10.8, expansion: 1},
  {back: 6.4, front: 5.4, expansion: 0.3},
];

/** Looks at the figure's right side. Left limbs are sheared so that they show behind the right ones. */
export function projectSide([x, y, z]: Vector): Point {
  return [x + clampNumber(-z * 0.4, 0, 3.5), y];
}

/** Flattens an outline where it presses on the floor. */
function clampToFloor(points: Point[]): Point[] {
  return points.map(([x, y]) => [x, Math.max(0, y)]);
}

function projectLimb({root, middle, end, tipDirection}: Limb) {
  return {
    // The root is not sheared, so that it stays inside the torso.
    root: [root[0], root[1]] as const,
    middle: projectSide(middle),
    end: projectSide(end),
    tipAngle: getAngle([0, 0], [tipDirection[0], tipDirection[1]]),
  };
}

function drawLeg(
  context: SKRSContext2D,
  leg: Limb,
  skinColor: string,
  leggingsColor: string,
): void {
  const {root, middle, end, tipAngle} = projectLimb(leg);
  const pointedFraction = clampNumber(
    2 * cosDegrees(tipAngle - getAngle(middle, end)) - 1,
    0,
    1,
  );
  const foot = FLEXED_FOOT.map(([x, y], index): Point => {
    const [pointedX, pointedY] = getItem(POINTED_FOOT, index);
    return [
      lerpNumber(x, pointedX, pointedFraction),
      lerpNumber(y, pointedY, pointedFraction),
    ];
  });
  for (const outline of [
    outlineBone(middle, end, BARE_SHIN),
    transformPoints(end, tipAngle, foot),
  ]) {
    fillSpline(context, skinColor, clampToFloor(outline));
  }
  for (const outline of [
    outlineBone(middle, end, CLOTHED_SHIN, HEM_ROUNDNESS),
    outlineBone(root, middle, THIGH),
  ]) {
    fillSpline(context, leggingsColor, clampToFloor(outline));
  }
}

function drawArm(context: SKRSContext2D, arm: Limb, color: string): void {
  const {root, middle, end, tipAngle} = projectLimb(arm);
  for (const outline of [
    outlineBone(root, middle, UPPER_ARM),
    outlineBone(middle, end, FOREARM),
    transformPoints(end, tipAngle, HAND),
  ]) {
    fillSpline(context, color, clampToFloor(outline));
  }
}

function outlineTorso(
  {spine, pelvis, neckBase}: Skeleton,
  inhalation: number,
): Point[] {
  const back = spine.map(({position, forward}, index) =>
    addVector(position, forward, -getItem(TORSO_SECTIONS, index).back),
  );
  const front = spine.map(({position, forward}, index) => {
    const section = getItem(TORSO_SECTIONS, index);
    return addVector(
      position,
      forward,
      section.front + section.expansion * inhalation,
    );
  });
  const top = addVector(neckBase.position, neckBase.up, 2.4);
  const bottom = [-45, -90, -135].map(angle =>
    addVector(
      pelvis.position,
      rotateVector(pelvis.forward, pelvis.up, angle),
      10.2,
    ),
  );
  return clampToFloor(
    [...back, top, ...front.reverse(), ...bottom].map(projectSide),
  );
}

/** `inhalation` runs from 0 (empty lungs) to 1 (full). */
export function drawProfileFigure(
  context: SKRSContext2D,
  skeleton: Skeleton,
  inhalation: number,
): void {
  const head = projectSide(skeleton.head);
  drawArm(context, skeleton.arms.left, COLORS.skinDark);
  drawLeg(context, skeleton.legs.left, COLORS.skinDark, COLORS.leggingsDark);
  drawNeck(context, skeleton, projectSide);
  drawClothedTorso(
    context,
    skeleton,
    projectSide,
    outlineTorso(skeleton, inhalation),
  );
  drawRotated(
    context,
    head,
    getAngle(projectSide(skeleton.neckTop), head) - 90,
    () => drawProfileHead(context),
  );
  const {arms, legs} = skeleton;
  const isHandBehindLeg = arms.right.end[2] < 0;
  if (isHandBehindLeg) {
    drawArm(context, arms.right, COLORS.skin);
  }
  drawLeg(context, legs.right, COLORS.skin, COLORS.leggings);
  if (!isHandBehindLeg) {
    drawArm(context, arms.right, COLORS.skin);
  }
}

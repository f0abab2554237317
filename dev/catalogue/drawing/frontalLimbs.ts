import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Limb} from '../figure/skeleton';
import {addVector, lerpVector} from '../figure/vector';
import {BARE_SHIN, COLORS, FOREARM, HEM_ROUNDNESS, UPPER_ARM} from './body';
import {
  createSpline,
  fillSpline,
  getAngle,
  movePoint,
  outlineBone,
} from './outline';
import type {BoneProfile, Point, Projection} from './outline';

const THIGH: BoneProfile = [
  [0, 8.6, 8.6],
  [0.3, 8.3, 8.3],
  [0.68, 6.9, 6.9],
  [1, 5.6, 5.6],
];
const CLOTHED_SHIN: BoneProfile = [
  [0, 5.4, 5.4],
  [0.3, 5.3, 5.3],
  [0.6, 4.1, 4.1],
  [0.82, 3.3, 3.3],
  [0.85, 3.2, 3.2],
];
const FOOT: BoneProfile = [
  [0, 2.8, 2.8],
  [0.4, 3.3, 3.3],
  [0.8, 4, 4],
  [1, 3.7, 3.7],
];
const HAND: BoneProfile = [
  [0, 2.1, 2.1],
  [0.4, 3.3, 3.3],
  [0.75, 3, 3],
  [1, 2.1, 2.1],
];
const THUMB: BoneProfile = [
  [0, 1.7, 1.7],
  [0.5, 1.3, 1.3],
  [1, 0.9, 0.9],
];
const FOOT_LENGTH = 16;
const HAND_LENGTH = 13;

/** Fills `outlines` as one shape with a thin border, which separates it from skin behind it. */
function fillSkin(context: SKRSContext2D, outlines: Point[][]): void {
  context.strokeStyle = COLORS.skinShade;
  context.lineWidth = 0.6;
  outlines.forEach(outline => context.stroke(createSpline(outline)));
  outlines.forEach(outline => fillSpline(context, COLORS.skin, outline));
}

export function drawFrontalLeg(
  context: SKRSContext2D,
  leg: Limb,
  project: Projection,
): void {
  const hip = project(leg.root);
  const knee = project(leg.middle);
  const ankle = project(leg.end);
  const toes = project(addVector(leg.end, leg.tipDirection, FOOT_LENGTH));
  fillSkin(context, [
    outlineBone(knee, ankle, BARE_SHIN),
    outlineBone(ankle, toes, FOOT, 0.7),
  ]);
  fillSpline(
    context,
    COLORS.leggingsShade,
    outlineBone(knee, ankle, CLOTHED_SHIN, HEM_ROUNDNESS),
  );

  // A lighter knee shows that a foreshortened thigh points at the camera.
  const gradient = context.createLinearGradient(...hip, ...knee);
  gradient.addColorStop(0.2, COLORS.leggings);
  gradient.addColorStop(1, COLORS.leggingsLight);
  context.fillStyle = gradient;
  context.fill(createSpline(outlineBone(hip, knee, THIGH)));
}

/** `thumbAngle` is degrees anticlockwise from the fingers. */
export function drawFrontalArm(
  context: SKRSContext2D,
  arm: Limb,
  project: Projection,
  thumbAngle: number,
): void {
  const elbow = project(arm.middle);
  const wrist = project(arm.end);
  const fingertips = addVector(arm.end, arm.tipDirection, HAND_LENGTH);
  const thumbBase = project(lerpVector(arm.end, fingertips, 0.2));
  const thumbTip = movePoint(
    thumbBase,
    getAngle(wrist, project(fingertips)) + thumbAngle,
    6,
  );
  fillSkin(context, [
    outlineBone(project(arm.root), elbow, UPPER_ARM),
    outlineBone(elbow, wrist, FOREARM),
    outlineBone(wrist, project(fingertips), HAND),
    outlineBone(thumbBase, thumbTip, THUMB),
  ]);
}

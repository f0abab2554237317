import {SIDE_SIGNS} from './pose';
import type {Pose, Side} from './pose';
import {
  addVector,
  createDirection,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  lerpNumber,
  normalizeVector,
  rotateVector,
} from './vector';
import type {Vector} from './vector';

export const THIGH_LENGTH = 41;
const SHIN_LENGTH = 39;
const UPPER_ARM_LENGTH = 27;
const FOREARM_LENGTH = 24;
export const ARM_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH;
const SPINE_SEGMENT_LENGTH = 10;
const NECK_LENGTH = 8;
const HEAD_CENTER_OFFSET = 7;
const SHOULDER_DROP = 4.5;
const SHOULDER_HALF_WIDTH = 14.6;
const HIP_HALF_WIDTH = 8;

export interface SpineJoint {
  position: Vector;
  up: Vector;
  forward: Vector;
  right: Vector;
}

/** Shoulder, elbow and wrist, or hip, knee and ankle. */
export interface Limb {
  root: Vector;
  middle: Vector;
  end: Vector;
  /** Unit direction of the fingers or toes. */
  tipDirection: Vector;
}

export interface Skeleton {
  /** Six joints, from `pelvis` to `neckBase`. */
  spine: SpineJoint[];
  pelvis: SpineJoint;
  neckBase: SpineJoint;
  neckTop: Vector;
  head: Vector;
  arms: Record<Side, Limb>;
  legs: Record<Side, Limb>;
}

/** Two-bone inverse kinematics. The middle joint bends towards `pole`. */
function solveTwoBones(
  root: Vector,
  target: Vector,
  pole: Vector,
  [firstLength, secondLength]: [number, number],
) {
  const axis = getDirection(root, target);
  const reach = Math.min(
    getDistance(root, target),
    firstLength + secondLength - 0.01,
  );
  const axialOffset =
    (firstLength ** 2 + reach ** 2 - secondLength ** 2) / (2 * reach);
  const radialOffset = Math.sqrt(firstLength ** 2 - axialOffset ** 2);
  const radial = normalizeVector(
    addVector(pole, axis, -getDotProduct(pole, axis)),
  );
  return {
    root,
    middle: addVector(addVector(root, axis, axialOffset), radial, radialOffset),
    end: addVector(root, axis, reach),
  };
}

function createSpineJoint(
  position: Vector,
  pitch: number,
  lean: number,
  twist: number,
): SpineJoint {
  const up = createDirection(pitch, lean);
  const untwisted = createDirection(pitch - 90);
  const forward = rotateVector(
    untwisted,
    getCrossProduct(untwisted, up),
    twist,
  );
  return {position, up, forward, right: getCrossProduct(forward, up)};
}

function createArm(pose: Pose, neckBase: SpineJoint, side: Side): Limb {
  const {wrist, elbow, hand} = pose[`${side}Arm`];
  let shoulder = addVector(
    neckBase.position,
    neckBase.right,
    SIDE_SIGNS[side] * SHOULDER_HALF_WIDTH,
  );
  shoulder = addVector(
    shoulder,
    neckBase.up,
    pose.shoulderLift - SHOULDER_DROP,
  );
  shoulder = addVector(shoulder, neckBase.forward, pose.shoulderProtraction);
  const joints = solveTwoBones(shoulder, wrist, elbow, [
    UPPER_ARM_LENGTH,
    FOREARM_LENGTH,
  ]);
  const forearmWeight = Math.max(0, 1 - Math.hypot(...hand));
  const tipDirection = normalizeVector(
    addVector(hand, getDirection(joints.middle, joints.end), forearmWeight),
  );
  return {...joints, tipDirection};
}

function createLeg(pose: Pose, pelvis: SpineJoint, side: Side): Limb {
  const {ankle, swivel, foot} = pose[`${side}Leg`];
  const hip = addVector(
    pelvis.position,
    pelvis.right,
    SIDE_SIGNS[side] * HIP_HALF_WIDTH,
  );
  const axis = getDirection(hip, ankle);
  const forward = normalizeVector(getCrossProduct([0, 0, 1], axis));
  const pole = rotateVector(forward, getCrossProduct(axis, forward), swivel);
  return {
    ...solveTwoBones(hip, ankle, pole, [THIGH_LENGTH, SHIN_LENGTH]),
    tipDirection: normalizeVector(foot),
  };
}

/** Positions every joint, without the scene's contact constraints. */
export function createSkeleton(pose: Pose): Skeleton {
  const {spinePitches, sideBend, headTilt} = pose;
  const pelvis = createSpineJoint(
    pose.pelvis,
    spinePitches[0],
    0,
    pose.pelvisTwist,
  );
  const spine = [pelvis];
  let topJoint = pelvis;
  for (const [index, pitch] of spinePitches.entries()) {
    const fraction = (index + 1) / spinePitches.length;
    const lean = sideBend * fraction;
    topJoint = createSpineJoint(
      addVector(
        topJoint.position,
        createDirection(pitch, lean),
        SPINE_SEGMENT_LENGTH,
      ),
      (pitch + (spinePitches[index + 1] ?? pitch)) / 2,
      lean,
      lerpNumber(pose.pelvisTwist, pose.chestTwist, fraction),
    );
    spine.push(topJoint);
  }
  const neckTop = addVector(
    topJoint.position,
    createDirection(pose.neckPitch, sideBend + headTilt / 2),
    NECK_LENGTH,
  );
  return {
    spine,
    pelvis,
    neckBase: topJoint,
    neckTop,
    head: addVector(
      neckTop,
      createDirection(pose.headPitch, sideBend + headTilt),
      HEAD_CENTER_OFFSET,
    ),
    arms: {
      right: createArm(pose, topJoint, 'right'),
      left: createArm(pose, topJoint, 'left'),
    },
    legs: {
      right: createLeg(pose, pelvis, 'right'),
      left: createLeg(pose, pelvis, 'left'),
    },
  };
}

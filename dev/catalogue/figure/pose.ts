import {lerpNumber, lerpVector} from './vector';
import type {Vector} from './vector';

export const SIDES = ['right', 'left'] as const;
export const SIDE_SIGNS = {right: 1, left: -1};
export type Side = (typeof SIDES)[number];

export type SceneName =
  | 'allFours'
  | 'supine'
  | 'overhead'
  | 'overheadWithCushions'
  | 'chairSide'
  | 'chairSideCloseUp'
  | 'chairFront'
  | 'chairCloseUp';

export interface ArmPose {
  /** Inverse kinematics target. The arm straightens towards a target that is out of reach. */
  wrist: Vector;
  /** Direction in which the elbow points. */
  elbow: Vector;
  /** Direction of the fingers. The zero vector continues the forearm. */
  hand: Vector;
  contact?: 'floor' | 'leg' | 'seat';
}

export interface LegPose {
  /** Inverse kinematics target. */
  ankle: Vector;
  /** Rotation of the knee towards +z, about the line from hip to ankle. */
  swivel: number;
  /** Direction of the toes. */
  foot: Vector;
  contact?: 'floor';
}

/** Angles are degrees. A pitch is absolute (0 is +x, 90 is up); other angles are positive to the right. */
export interface Pose {
  scene: SceneName;
  pelvis: Vector;
  /** One pitch for each of the five spine segments, from the pelvis up. */
  spinePitches: readonly [number, number, number, number, number];
  neckPitch: number;
  headPitch: number;
  sideBend: number;
  pelvisTwist: number;
  chestTwist: number;
  headTilt: number;
  headTurn: number;
  /** Offsets of both shoulders in centimetres. */
  shoulderLift: number;
  shoulderProtraction: number;
  rightArm: ArmPose;
  leftArm: ArmPose;
  rightLeg: LegPose;
  leftLeg: LegPose;
}

export const STRAIGHT_WRIST: Vector = [0, 0, 0];

export const NEUTRAL_TORSO = {
  sideBend: 0,
  pelvisTwist: 0,
  chestTwist: 0,
  headTilt: 0,
  headTurn: 0,
  shoulderLift: 0,
  shoulderProtraction: 0,
};

export function getOppositeSide(side: Side): Side {
  return side === 'right' ? 'left' : 'right';
}

function lerpArm(from: ArmPose, to: ArmPose, fraction: number): ArmPose {
  return {
    wrist: lerpVector(from.wrist, to.wrist, fraction),
    elbow: lerpVector(from.elbow, to.elbow, fraction),
    hand: lerpVector(from.hand, to.hand, fraction),
    contact: from.contact === to.contact ? to.contact : undefined,
  };
}

function lerpLeg(from: LegPose, to: LegPose, fraction: number): LegPose {
  return {
    ankle: lerpVector(from.ankle, to.ankle, fraction),
    swivel: lerpNumber(from.swivel, to.swivel, fraction),
    foot: lerpVector(from.foot, to.foot, fraction),
    contact: from.contact === to.contact ? to.contact : undefined,
  };
}

/** Interpolates two poses of the same scene. */
function lerpPose(from: Pose, to: Pose, fraction: number): Pose {
  const lerpField = (
    field: keyof typeof NEUTRAL_TORSO | 'neckPitch' | 'headPitch',
  ) => lerpNumber(from[field], to[field], fraction);
  const lerpPitch = (index: 0 | 1 | 2 | 3 | 4) =>
    lerpNumber(from.spinePitches[index], to.spinePitches[index], fraction);
  return {
    scene: to.scene,
    pelvis: lerpVector(from.pelvis, to.pelvis, fraction),
    spinePitches: [
      lerpPitch(0),
      lerpPitch(1),
      lerpPitch(2),
      lerpPitch(3),
      lerpPitch(4),
    ],
    neckPitch: lerpField('neckPitch'),
    headPitch: lerpField('headPitch'),
    sideBend: lerpField('sideBend'),
    pelvisTwist: lerpField('pelvisTwist'),
    chestTwist: lerpField('chestTwist'),
    headTilt: lerpField('headTilt'),
    headTurn: lerpField('headTurn'),
    shoulderLift: lerpField('shoulderLift'),
    shoulderProtraction: lerpField('shoulderProtraction'),
    rightArm: lerpArm(from.rightArm, to.rightArm, fraction),
    leftArm: lerpArm(from.leftArm, to.leftArm, fraction),
    rightLeg: lerpLeg(from.rightLeg, to.rightLeg, fraction),
    leftLeg: lerpLeg(from.leftLeg, to.leftLeg, fraction),
  };
}

export interface Movement {
  to: Pose;
  /** The halfway pose of a curved movement. */
  via?: Pose;
}

export function interpolateMovement(
  from: Pose,
  {to, via}: Movement,
  fraction: number,
): Pose {
  if (!via) {
    return lerpPose(from, to, fraction);
  }
  // A quadratic Bézier curve whose control point makes it pass through `via`.
  const control = lerpPose(lerpPose(from, to, 0.5), via, 2);
  return lerpPose(
    lerpPose(from, control, fraction),
    lerpPose(control, to, fraction),
    fraction,
  );
}

import type {ArmPose, LegPose, Pose, Side} from './pose';
import type {Vector} from './vector';

function mirrorVector([x, y, z]: Vector): Vector {
  return [x, y, -z];
}

export function mirrorArm(arm: ArmPose): ArmPose {
  return {
    ...arm,
    wrist: mirrorVector(arm.wrist),
    elbow: mirrorVector(arm.elbow),
    hand: mirrorVector(arm.hand),
  };
}

export function mirrorLeg(leg: LegPose): LegPose {
  return {
    ...leg,
    ankle: mirrorVector(leg.ankle),
    swivel: -leg.swivel,
    foot: mirrorVector(leg.foot),
  };
}

export function createBothArms(
  rightArm: ArmPose,
): Pick<Pose, 'rightArm' | 'leftArm'> {
  return {rightArm, leftArm: mirrorArm(rightArm)};
}

export function createBothLegs(
  rightLeg: LegPose,
): Pick<Pose, 'rightLeg' | 'leftLeg'> {
  return {rightLeg, leftLeg: mirrorLeg(rightLeg)};
}

export function createBothSides(right: Pose): Record<Side, Pose> {
  const left: Pose = {
    ...right,
    pelvis: mirrorVector(right.pelvis),
    sideBend: -right.sideBend,
    pelvisTwist: -right.pelvisTwist,
    chestTwist: -right.chestTwist,
    headTilt: -right.headTilt,
    headTurn: -right.headTurn,
    rightArm: mirrorArm(right.leftArm),
    leftArm: mirrorArm(right.rightArm),
    rightLeg: mirrorLeg(right.leftLeg),
    leftLeg: mirrorLeg(right.rightLeg),
  };
  return {right, left};
}

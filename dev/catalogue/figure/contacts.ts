import type {Pose} from './pose';
import {ARM_LENGTH, createSkeleton, THIGH_LENGTH} from './skeleton';
import type {Skeleton} from './skeleton';
import {addVector, getDirection, getDistance} from './vector';
import type {Vector} from './vector';

const KNEELING_KNEE: Vector = [6, 5.2, 0];
const SUPINE_NECK_X = -50;
const MAX_CORRECTION_DEGREES = 25;
const BISECTION_STEPS = 20;

function pitchTorso(pose: Pose, angle: number): Pose {
  const [first, second, third, fourth, fifth] = pose.spinePitches;
  return {
    ...pose,
    spinePitches: [
      first + angle,
      second + angle,
      third + angle,
      fourth + angle,
      fifth + angle,
    ],
    neckPitch: pose.neckPitch + angle,
    headPitch: pose.headPitch + angle,
  };
}

/** Moves the pelvis onto the arc around the knees, so that they neither lift nor sink. */
function constrainKnees(pose: Pose): Pose {
  return {
    ...pose,
    pelvis: addVector(
      KNEELING_KNEE,
      getDirection(KNEELING_KNEE, pose.pelvis),
      THIGH_LENGTH,
    ),
  };
}

/** Pitches the torso until the supporting arm is straight and just reaches the floor. */
function constrainHands(pose: Pose): Pose {
  const side = pose.rightArm.contact === 'floor' ? 'right' : 'left';
  let low = -MAX_CORRECTION_DEGREES;
  let high = MAX_CORRECTION_DEGREES;
  for (let step = 0; step < BISECTION_STEPS; step++) {
    const angle = (low + high) / 2;
    const shoulder = createSkeleton(pitchTorso(pose, angle)).arms[side].root;
    if (getDistance(shoulder, pose[`${side}Arm`].wrist) > ARM_LENGTH - 0.15) {
      high = angle;
    } else {
      low = angle;
    }
  }
  return pitchTorso(pose, low);
}

/** Shifts the pelvis so that the shoulders do not slide along the mat as the spine curves. */
function constrainShoulders(pose: Pose): Pose {
  const [neckX] = createSkeleton(pose).neckBase.position;
  return {
    ...pose,
    pelvis: addVector(pose.pelvis, [SUPINE_NECK_X - neckX, 0, 0]),
  };
}

/** Runs on every frame, because interpolated poses do not preserve contacts. */
export function solvePose(pose: Pose): Skeleton {
  switch (pose.scene) {
    case 'allFours':
      return createSkeleton(constrainHands(constrainKnees(pose)));
    case 'supine':
    case 'overhead':
    case 'overheadWithCushions':
      return createSkeleton(constrainShoulders(pose));
    default:
      return createSkeleton(pose);
  }
}

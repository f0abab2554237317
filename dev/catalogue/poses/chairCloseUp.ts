import {createBothArms, createBothSides} from '../figure/mirror';
import {STRAIGHT_WRIST} from '../figure/pose';
import type {Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';
import {ARMS_HANGING, SEATED as FULL_VIEW} from './chairFront';

export const SEATED: Pose = {...FULL_VIEW, scene: 'chairCloseUp'};

export const HANDS_ON_CHEST_AND_BELLY: Pose = {
  ...SEATED,
  rightArm: {
    wrist: [14, 85, 8],
    elbow: [0, -1, 0.8],
    hand: createDirection(90, -58),
  },
  leftArm: {
    wrist: [13, 69, -7],
    elbow: [-0.3, 0, -1],
    hand: createDirection(-90, 80),
  },
};

export const HEAD_TURN = createBothSides({...SEATED, headTurn: 48});
export const HEAD_TILT = createBothSides({...SEATED, headTilt: 28});
export const HEAD_TILT_ARM_DOWN = createBothSides({
  ...HEAD_TILT.right,
  leftArm: ARMS_HANGING.leftArm,
});
export const DIAGONAL_NOD = createBothSides({
  ...SEATED,
  headTurn: 32,
  headTilt: 14,
  neckPitch: 62,
  headPitch: 64,
});
export const SHRUG: Pose = {...SEATED, shoulderLift: 4.5};

export const FOREARMS_FORWARD: Pose = {
  ...SEATED,
  ...createBothArms({
    wrist: [26, 70, 13],
    elbow: [-0.6, -1, 0.35],
    hand: STRAIGHT_WRIST,
  }),
};
export const FOREARMS_OUT: Pose = {
  ...SEATED,
  ...createBothArms({
    wrist: [13, 72, 41],
    elbow: [-0.3, -1, -0.5],
    hand: STRAIGHT_WRIST,
  }),
};

export const ARMS_WIDE: Pose = {
  ...SEATED,
  ...createBothArms({
    wrist: [10, 86, 61],
    elbow: [0, -1, 0],
    hand: STRAIGHT_WRIST,
  }),
};
export const HUG_HALFWAY: Pose = {
  ...SEATED,
  ...createBothArms({
    wrist: [40, 92, 26],
    elbow: [0, -1, 0.3],
    hand: STRAIGHT_WRIST,
  }),
};
export const HUG = createBothSides({
  ...SEATED,
  shoulderProtraction: 2,
  rightArm: {
    wrist: [17, 91, -8],
    elbow: [0.6, -1, 0.2],
    hand: createDirection(125, -42),
  },
  leftArm: {
    wrist: [13, 89, 8],
    elbow: [0.3, -1, -0.2],
    hand: createDirection(120, 45),
  },
});

import {createBothArms, createBothSides, mirrorArm} from '../figure/mirror';
import {STRAIGHT_WRIST} from '../figure/pose';
import type {ArmPose, Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';
import {SEATED as SIDE_VIEW} from './chairSide';

const HANGING_ARM: ArmPose = {
  wrist: [1, 46, 29],
  elbow: [-1, 0, 0.2],
  hand: STRAIGHT_WRIST,
};

export const SEATED: Pose = {...SIDE_VIEW, scene: 'chairFront', headPitch: 90};
export const ARMS_HANGING: Pose = {...SEATED, ...createBothArms(HANGING_ARM)};

export const SIDE_LEAN = createBothSides({
  ...SEATED,
  sideBend: 18,
  rightArm: {...HANGING_ARM, wrist: [1, 39, 33]},
  leftArm: mirrorArm({...HANGING_ARM, wrist: [1, 51, 25]}),
});

export const SIDE_REACH_HALFWAY = createBothSides({
  ...SEATED,
  sideBend: 7,
  rightArm: {...HANGING_ARM, wrist: [1, 42, 31]},
  leftArm: mirrorArm({...HANGING_ARM, wrist: [4, 108, 60]}),
});

export const SIDE_REACH = createBothSides({
  ...SIDE_LEAN.right,
  sideBend: 22,
  leftArm: {wrist: [4, 146, 12], elbow: [-0.4, 0.3, -1], hand: STRAIGHT_WRIST},
});

export const TWIST = createBothSides({
  ...SEATED,
  chestTwist: 34,
  headTurn: 12,
  rightArm: {
    wrist: [-7, 47.5, 20],
    elbow: [-1, 0, 0.6],
    hand: createDirection(-25, 5),
    contact: 'seat',
  },
  leftArm: {
    wrist: [27, 57, 5.5],
    elbow: [0, -1, -1],
    hand: createDirection(-25, 45),
    contact: 'leg',
  },
});

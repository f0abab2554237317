import {
  createBothArms,
  createBothLegs,
  createBothSides,
} from '../figure/mirror';
import {NEUTRAL_TORSO, STRAIGHT_WRIST} from '../figure/pose';
import type {ArmPose, Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';

const SUPPORTING_ARM: ArmPose = {
  wrist: [53, 2.5, 16],
  elbow: [-1, -1, 0],
  hand: createDirection(-2),
  contact: 'floor',
};

export const TABLE: Pose = {
  ...NEUTRAL_TORSO,
  scene: 'allFours',
  pelvis: [6, 46.2, 0],
  spinePitches: [4, 7, 10, 9, 6],
  neckPitch: 10,
  headPitch: 4,
  ...createBothArms(SUPPORTING_ARM),
  ...createBothLegs({
    ankle: [-33, 3.8, 8],
    swivel: 0,
    foot: createDirection(183),
    contact: 'floor',
  }),
};

export const CAT: Pose = {
  ...TABLE,
  pelvis: [8, 46.2, 0],
  spinePitches: [46, 28, 8, -10, -24],
  neckPitch: -26,
  headPitch: -44,
};
export const COW: Pose = {
  ...TABLE,
  spinePitches: [-16, -7, 8, 22, 32],
  neckPitch: 36,
  headPitch: 42,
};
export const ROCKED_BACK: Pose = {...TABLE, pelvis: [-17, 39, 0]};
export const CHILD: Pose = {
  ...TABLE,
  pelvis: [-30.7, 23.5, 0],
  spinePitches: [25, 9, -7, -23, -33],
  neckPitch: -30,
  headPitch: -24,
  ...createBothArms({...SUPPORTING_ARM, wrist: [59, 2.5, 16]}),
};

export const LEG_BACK = createBothSides({
  ...TABLE,
  rightLeg: {ankle: [-64.4, 8.6, 8], swivel: 0, foot: createDirection(200)},
});

export const BIRD_DOG = createBothSides({
  ...TABLE,
  rightLeg: {ankle: [-74, 44, 8], swivel: 0, foot: createDirection(200)},
  leftArm: {
    ...TABLE.leftArm,
    wrist: [104, 56, -16],
    hand: STRAIGHT_WRIST,
    contact: undefined,
  },
});

export const BIRD_DOG_HALFWAY = createBothSides({
  ...TABLE,
  rightLeg: {...BIRD_DOG.right.rightLeg, ankle: [-62, 20, 8]},
  leftArm: {...BIRD_DOG.right.leftArm, wrist: [88, 18, -16], hand: [0.5, 0, 0]},
});

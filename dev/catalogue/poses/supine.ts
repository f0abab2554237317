import {
  createBothArms,
  createBothLegs,
  createBothSides,
  mirrorLeg,
} from '../figure/mirror';
import {NEUTRAL_TORSO, STRAIGHT_WRIST} from '../figure/pose';
import type {ArmPose, LegPose, Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';

export const BENT_LEG: LegPose = {
  ankle: [41, 6.4, 9],
  swivel: 0,
  foot: createDirection(-14),
  contact: 'floor',
};
export const LONG_LEG: LegPose = {
  ankle: [79.7, 4.8, 9],
  swivel: 0,
  foot: createDirection(58),
  contact: 'floor',
};
const RESTING_ARM: ArmPose = {
  wrist: [4, 2.5, 22],
  elbow: [0, -0.15, 1],
  hand: createDirection(-2),
  contact: 'floor',
};
const VERTICAL_ARM: ArmPose = {
  wrist: [-45, 74, 17],
  elbow: [0, 0, 1],
  hand: STRAIGHT_WRIST,
};
const OVERHEAD_ARM: ArmPose = {
  wrist: [-93, 30, 20],
  elbow: [0, 0, 1],
  hand: STRAIGHT_WRIST,
};

function createRibHold(height: number): Pick<Pose, 'rightArm' | 'leftArm'> {
  return createBothArms({
    wrist: [-30, height, 12],
    elbow: [0, -0.7, 1],
    hand: createDirection(-4, -50),
  });
}

function createRaisedLeg(x: number, y: number, footPitch: number): LegPose {
  return {ankle: [x, y, 9], swivel: 0, foot: createDirection(footPitch)};
}

/** Both hands on the right leg, one on each side of it. */
function createLegHold(
  x: number,
  y: number,
  handPitch: number,
): Pick<Pose, 'rightArm' | 'leftArm'> {
  const hand = createDirection(handPitch);
  return {
    rightArm: {wrist: [x, y, 16], elbow: [0.5, -1, 0.8], hand, contact: 'leg'},
    leftArm: {wrist: [x, y, 1], elbow: [0.5, -1, -0.8], hand, contact: 'leg'},
  };
}

export const KNEES_BENT: Pose = {
  ...NEUTRAL_TORSO,
  scene: 'supine',
  pelvis: [0, 10.4, 0],
  spinePitches: [181, 181, 180, 181, 184],
  neckPitch: 175,
  headPitch: 178,
  ...createBothArms(RESTING_ARM),
  ...createBothLegs(BENT_LEG),
};

export const HANDS_ON_BELLY: Pose = {
  ...KNEES_BENT,
  ...createBothArms({
    wrist: [-20, 20.5, 13],
    elbow: [0, -0.8, 1],
    hand: createDirection(4, -40),
  }),
};

/** Hands on the ribs keep the arms from hiding the lower back. */
export const HANDS_ON_RIBS: Pose = {
  ...KNEES_BENT,
  ...createRibHold(21.5),
};
export const PELVIS_ARCHED: Pose = {
  ...KNEES_BENT,
  ...createRibHold(24),
  spinePitches: [160, 174, 190, 193, 190],
};
export const PELVIS_TUCKED: Pose = {
  ...KNEES_BENT,
  ...createRibHold(19.8),
  pelvis: [0, 11.4, 0],
  spinePitches: [199, 186, 173, 176, 179],
};

export const LOW_BRIDGE: Pose = {
  ...KNEES_BENT,
  pelvis: [0, 20, 0],
  spinePitches: [197, 196, 194, 192, 190],
  neckPitch: 170,
};
export const BRIDGE: Pose = {
  ...KNEES_BENT,
  pelvis: [0, 31, 0],
  spinePitches: [202, 206, 210, 213, 213],
  neckPitch: 165,
  headPitch: 176,
};

export const HEEL_SLIDE = createBothSides({...KNEES_BENT, rightLeg: LONG_LEG});
export const KNEE_LIFT = createBothSides({
  ...KNEES_BENT,
  rightLeg: createRaisedLeg(39, 49, 45),
});

const HUGGED_LEG = createRaisedLeg(15, 37, 25);
const SHIN_HOLD = createLegHold(-22, 40, 38);
export const KNEE_HUG = createBothSides({
  ...KNEES_BENT,
  ...SHIN_HOLD,
  rightLeg: HUGGED_LEG,
});
export const KNEE_HUG_LONG = createBothSides({
  ...KNEE_HUG.right,
  leftLeg: mirrorLeg(LONG_LEG),
});
export const BOTH_KNEES_IN: Pose = {
  ...KNEES_BENT,
  ...createBothArms(SHIN_HOLD.rightArm),
  ...createBothLegs(HUGGED_LEG),
};
export const BOTH_KNEES_AWAY: Pose = {
  ...KNEES_BENT,
  ...createBothArms(createLegHold(-11, 46, 38).rightArm),
  ...createBothLegs(createRaisedLeg(29, 40, 20)),
};

const THIGH_HOLD_ARMS = createLegHold(-7, 33, 20);
export const THIGH_HOLD = createBothSides({
  ...KNEES_BENT,
  ...THIGH_HOLD_ARMS,
  rightLeg: createRaisedLeg(34, 48, 40),
});
export const LEG_HALF_RAISED = createBothSides({
  ...THIGH_HOLD.right,
  rightLeg: createRaisedLeg(27.5, 72.5, 95),
});
export const LEG_RAISED = createBothSides({
  ...THIGH_HOLD.right,
  rightLeg: createRaisedLeg(7, 88, 155),
});
export const TOES_POINTED = createBothSides({
  ...THIGH_HOLD.right,
  rightLeg: createRaisedLeg(7, 88, 92),
});

export const ARMS_VERTICAL: Pose = {
  ...KNEES_BENT,
  ...createBothArms(VERTICAL_ARM),
};
export const ARMS_OVERHEAD: Pose = {
  ...KNEES_BENT,
  ...createBothArms(OVERHEAD_ARM),
};

export const REST: Pose = {...KNEES_BENT, ...createBothLegs(LONG_LEG)};

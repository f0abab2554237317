import {
  createBothArms,
  createBothLegs,
  createBothSides,
  mirrorLeg,
} from '../figure/mirror';
import type {LegPose, Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';
import type {Vector} from '../figure/vector';
import {BENT_LEG, KNEES_BENT as SIDE_VIEW, LONG_LEG} from './supine';

export const KNEES_BENT: Pose = {
  ...SIDE_VIEW,
  scene: 'overhead',
  neckPitch: 180,
  headPitch: 180,
  ...createBothArms({
    wrist: [2, 2.5, 31],
    elbow: [0, -0.4, 1],
    hand: createDirection(0, 16),
    contact: 'floor',
  }),
};

/** Both knees lean right. `footZ` is each ankle's distance from the midline. */
function createSway(footZ: number, swivel: number, pelvisTwist: number): Pose {
  const leg: LegPose = {...BENT_LEG, ankle: [41, 6.4, footZ]};
  return {
    ...KNEES_BENT,
    pelvisTwist,
    rightLeg: {...leg, swivel},
    leftLeg: {...mirrorLeg(leg), swivel},
  };
}

export const SWAY = createBothSides(createSway(9, 28, 8));
export const TWIST = createBothSides({...createSway(9, 60, 28), headTurn: -25});
export const FEET_WIDE = createSway(25, 0, 0);
export const WIDE_SWAY = createBothSides(createSway(25, 48, 12));

export const KNEE_OPEN = createBothSides({
  ...KNEES_BENT,
  rightLeg: {...BENT_LEG, swivel: 52, foot: createDirection(-14, 18)},
});
export const FEET_TOGETHER: Pose = {
  ...KNEES_BENT,
  scene: 'overheadWithCushions',
  ...createBothLegs({...BENT_LEG, ankle: [41, 6.4, 4.5]}),
};
export const BUTTERFLY: Pose = {
  ...FEET_TOGETHER,
  ...createBothLegs({
    ...BENT_LEG,
    ankle: [41, 5, 4.5],
    swivel: 56,
    foot: createDirection(-6),
  }),
};

export const FIGURE_FOUR = createBothSides({
  ...KNEES_BENT,
  rightLeg: {ankle: [13, 45, -9], swivel: 82, foot: createDirection(60, -55)},
});

function createKneeCircle(ankle: Vector, swivel: number) {
  return createBothSides({
    ...KNEES_BENT,
    rightLeg: {ankle, swivel, foot: createDirection(25)},
  });
}

export const CIRCLE_NEAR = createKneeCircle([24, 42, 9], 0);
export const CIRCLE_OUT = createKneeCircle([37, 38, 17], 26);
export const CIRCLE_FAR = createKneeCircle([50, 34, 9], 0);
export const CIRCLE_IN = createKneeCircle([37, 40, 5], -12);

function createLongLeg(ankle: Vector, roll: number): LegPose {
  return {...LONG_LEG, ankle, swivel: roll, foot: createDirection(55, roll)};
}

export const LEGS_LONG: Pose = {
  ...KNEES_BENT,
  ...createBothLegs(createLongLeg([79.1, 4.8, 17], 8)),
};
export const LEGS_ROLLED_OUT: Pose = {
  ...KNEES_BENT,
  ...createBothLegs(createLongLeg([79.1, 4.8, 17], 52)),
};
export const LEGS_ROLLED_IN: Pose = {
  ...KNEES_BENT,
  ...createBothLegs(createLongLeg([79.1, 4.8, 17], -35)),
};
export const LEG_OUT = createBothSides({
  ...LEGS_LONG,
  rightLeg: createLongLeg([75, 4.8, 35], 20),
});

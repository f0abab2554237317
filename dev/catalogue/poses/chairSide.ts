import {createBothArms, createBothLegs} from '../figure/mirror';
import {NEUTRAL_TORSO, STRAIGHT_WRIST} from '../figure/pose';
import type {ArmPose, Pose} from '../figure/pose';
import {createDirection} from '../figure/vector';

const ARM_ON_THIGH: ArmPose = {
  wrist: [20, 58.2, 13],
  elbow: [-1, -0.3, 0.45],
  hand: createDirection(-13),
  contact: 'leg',
};

export const SEATED: Pose = {
  ...NEUTRAL_TORSO,
  scene: 'chairSide',
  pelvis: [0, 50.5, 0],
  spinePitches: [87, 89, 93, 92, 87],
  neckPitch: 80,
  headPitch: 88,
  ...createBothArms(ARM_ON_THIGH),
  ...createBothLegs({
    ankle: [42, 6.4, 11],
    swivel: 4,
    foot: createDirection(-14, 6),
    contact: 'floor',
  }),
};

export const ROUNDED: Pose = {
  ...SEATED,
  spinePitches: [106, 97, 83, 69, 58],
  neckPitch: 52,
  headPitch: 50,
  shoulderProtraction: 2,
  ...createBothArms({...ARM_ON_THIGH, wrist: [28, 56, 13]}),
};
export const ARCHED: Pose = {
  ...SEATED,
  spinePitches: [72, 80, 93, 103, 104],
  neckPitch: 92,
  headPitch: 102,
  shoulderProtraction: -2,
  ...createBothArms({...ARM_ON_THIGH, wrist: [14, 59, 12]}),
};

export const ARMS_FORWARD: Pose = {
  ...SEATED,
  shoulderProtraction: 3,
  ...createBothArms({
    wrist: [53.5, 88, 16],
    elbow: [-0.3, -1, 0.2],
    hand: STRAIGHT_WRIST,
  }),
};
export const ELBOWS_BACK: Pose = {
  ...SEATED,
  shoulderProtraction: -3,
  ...createBothArms({
    wrist: [9, 73, 22],
    elbow: [-1, -0.6, 0.35],
    hand: STRAIGHT_WRIST,
  }),
};
export const ARMS_RAISED: Pose = {
  ...SEATED,
  shoulderLift: 1.5,
  ...createBothArms({
    wrist: [41, 131, 18],
    elbow: [0.5, -1, 0.2],
    hand: STRAIGHT_WRIST,
  }),
};

export const RECLINED: Pose = {
  ...SEATED,
  pelvis: [-1.5, 50.5, 0],
  spinePitches: [98, 100, 101, 97, 90],
  neckPitch: 80,
  headPitch: 86,
  ...createBothArms({...ARM_ON_THIGH, wrist: [14, 59, 12]}),
};

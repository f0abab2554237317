import type {Pose} from '../figure/pose';
import {SEATED as FULL_VIEW} from './chairSide';

export const SEATED: Pose = {...FULL_VIEW, scene: 'chairSideCloseUp'};

export const CHIN_BACK: Pose = {...SEATED, neckPitch: 102, headPitch: 84};
export const CHIN_DOWN: Pose = {...SEATED, neckPitch: 62, headPitch: 52};
export const SHOULDERS_FORWARD: Pose = {
  ...SEATED,
  shoulderLift: 2.5,
  shoulderProtraction: 5,
};
export const SHOULDERS_UP: Pose = {...SEATED, shoulderLift: 5};
export const SHOULDERS_BACK: Pose = {
  ...SEATED,
  shoulderLift: 2.5,
  shoulderProtraction: -4.5,
};

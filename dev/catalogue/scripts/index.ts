import type {Script, VideoScript} from '../script';
import {BREATHING_3} from './breathing3';
import {HARD_DAY_BACK} from './hardDayBack';
import {HARD_DAY_NECK} from './hardDayNeck';
import {HIPS} from './hips';
import {LOWER_BACK} from './lowerBack';
import {MEDITATION_10} from './meditation10';
import {MEDITATION_5} from './meditation5';
import {NECK_AND_SHOULDERS} from './neckAndShoulders';
import {NIDRA_10} from './nidra10';
import {NIDRA_20} from './nidra20';
import {NIDRA_30} from './nidra30';
import {TECHNIQUES} from './techniques';

export const VIDEO_SCRIPTS: VideoScript[] = [
  HARD_DAY_BACK,
  HARD_DAY_NECK,
  NECK_AND_SHOULDERS,
  LOWER_BACK,
  HIPS,
];

export const SCRIPTS: Script[] = [
  ...TECHNIQUES,
  BREATHING_3,
  MEDITATION_5,
  MEDITATION_10,
  NIDRA_10,
  NIDRA_20,
  NIDRA_30,
  ...VIDEO_SCRIPTS,
];

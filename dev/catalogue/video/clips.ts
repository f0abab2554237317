import type {Movement, Pose} from '../figure/pose';
import {BEAT_SEC} from '../script';
import type {Timeline} from '../timeline';

/** One movement away from `pose`, or one breath in it. */
export interface Clip {
  pose: Pose;
  movement?: Movement;
  durationSec: number;
}

export const FULL_BREATH_SEC = 2 * BEAT_SEC;

function createBreathClips(pose: Pose, holdSec: number): Clip[] {
  return Array.from(
    {length: Math.ceil(holdSec / FULL_BREATH_SEC)},
    (_, index) => ({
      pose,
      durationSec: Math.min(FULL_BREATH_SEC, holdSec - index * FULL_BREATH_SEC),
    }),
  );
}

/** Covers the whole timeline with consecutive clips. */
export function planClips(
  initialPose: Pose,
  timeline: Pick<Timeline, 'movements' | 'durationSec'>,
): Clip[] {
  const clips: Clip[] = [];
  let pose = initialPose;
  let plannedSec = 0;
  for (const {startSec, ...movement} of timeline.movements) {
    clips.push(...createBreathClips(pose, startSec - plannedSec), {
      pose,
      movement,
      durationSec: BEAT_SEC,
    });
    pose = movement.to;
    plannedSec = startSec + BEAT_SEC;
  }
  return [
    ...clips,
    ...createBreathClips(pose, timeline.durationSec - plannedSec),
  ];
}

import {createCanvas} from '@napi-rs/canvas';
import {drawScene} from '../drawing/scenes';
import {interpolateMovement} from '../figure/pose';
import type {Pose} from '../figure/pose';
import {lerpNumber} from '../figure/vector';
import {FULL_BREATH_SEC} from './clips';
import type {Clip} from './clips';

export const FRAME_WIDTH = 960;
export const FRAME_HEIGHT = 540;

const context = createCanvas(FRAME_WIDTH, FRAME_HEIGHT).getContext('2d');

function renderPose(pose: Pose, inhalation = 0): Uint8Array {
  context.reset();
  drawScene(context, pose, {inhalation});
  return new Uint8Array(
    context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT).data.buffer,
  );
}

/** Rises from 0 to 1 as `fraction` does, and returns to 0 at 2. */
function easeSine(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Returns the RGBA pixels at `fraction` of the clip's duration. */
export function renderFrame(
  {pose, movement, durationSec}: Clip,
  fraction: number,
): Uint8Array {
  if (!movement) {
    return renderPose(
      pose,
      (easeSine(2 * fraction) * durationSec) / FULL_BREATH_SEC,
    );
  }
  if (movement.to.scene === pose.scene) {
    return renderPose(interpolateMovement(pose, movement, easeSine(fraction)));
  }
  // Poses in different scenes cannot be interpolated, so the first third of the clip is a dissolve.
  const target = renderPose(movement.to);
  const opacity = easeSine(Math.min(1, 3 * fraction));
  return opacity === 1
    ? target
    : renderPose(pose).map((value, index) =>
        lerpNumber(value, target[index] ?? value, opacity),
      );
}

import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Skeleton} from '../figure/skeleton';
import {addVector} from '../figure/vector';
import {
  createSpline,
  drawRotated,
  fillSpline,
  getAngle,
  getItem,
  outlineBone,
} from './outline';
import type {BoneProfile, Point, Projection} from './outline';

export const COLORS = {
  skin: '#e3ab86',
  skinShade: '#d39a78',
  skinDark: '#b9836a',
  leggingsLight: '#e58a70',
  leggings: '#d9785f',
  leggingsShade: '#c4664f',
  leggingsDark: '#a5584f',
  top: '#f1e7d7',
  topShade: '#e2d5c3',
  hair: '#4a2c2a',
  hairBand: '#e9c079',
  brow: '#7a4c3e',
  lips: '#b5604f',
  cheek: '#d9785f40',
};

export const UPPER_ARM: BoneProfile = [
  [0, 4.5, 4.5],
  [0.25, 4.5, 4.3],
  [0.7, 3.5, 3.6],
  [1, 3.1, 3.1],
];
export const FOREARM: BoneProfile = [
  [0, 3.1, 3.1],
  [0.28, 3.4, 3.3],
  [0.75, 2.3, 2.3],
  [1, 2.1, 2.1],
];
export const BARE_SHIN: BoneProfile = [
  [0, 4, 4],
  [0.8, 2.8, 2.8],
  [1, 2.8, 2.9],
];
export const HEM_ROUNDNESS = 0.08;
const NECK: BoneProfile = [
  [0, 5, 5],
  [0.5, 4.1, 4.1],
  [1, 4.1, 4.1],
];

export function drawNeck(
  context: SKRSContext2D,
  {neckBase, neckTop}: Skeleton,
  project: Projection,
): void {
  const start = project(addVector(neckBase.position, neckBase.up, -2));
  fillSpline(
    context,
    COLORS.skinShade,
    outlineBone(start, project(neckTop), NECK),
  );
}

/** Fills the torso's `outline` with the top, the waistband and the leggings. */
export function drawClothedTorso(
  context: SKRSContext2D,
  {spine}: Skeleton,
  project: Projection,
  outline: Point[],
): void {
  const {position, up} = getItem(spine, 1);
  const waist = project(position);
  context.save();
  context.clip(createSpline(outline));
  drawRotated(
    context,
    waist,
    getAngle(waist, project(addVector(position, up))),
    () => {
      context.fillStyle = COLORS.top;
      context.fillRect(1, -70, 90, 140);
      context.fillStyle = COLORS.leggings;
      context.fillRect(-40, -70, 42, 140);
      context.fillStyle = COLORS.leggingsShade;
      context.fillRect(0.4, -70, 3.2, 140);
    },
  );
  context.restore();
}

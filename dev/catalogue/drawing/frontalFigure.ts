import type {SKRSContext2D} from '@napi-rs/canvas';
import {SIDE_SIGNS, SIDES} from '../figure/pose';
import type {Pose, Side} from '../figure/pose';
import type {Skeleton} from '../figure/skeleton';
import {addVector, createDirection, getDotProduct} from '../figure/vector';
import type {Vector} from '../figure/vector';
import {COLORS, drawClothedTorso, drawNeck} from './body';
import {drawFrontalArm, drawFrontalLeg} from './frontalLimbs';
import {drawFrontalHead} from './head';
import {
  drawRotated,
  fillSpline,
  getAngle,
  getItem,
  movePoint,
  parsePoints,
} from './outline';
import type {Point, Projection} from './outline';

export interface FrontalCamera {
  project: Projection;
  /** Spine pitch at which the chest faces the camera. */
  facingPitch: number;
  /** 1 if the figure's right is on the viewer's right when its head is up, as in a mirror. */
  rightSign: 1 | -1;
}

/** Torso half-width and half-depth at the lower five spine joints, and the increase on a full inhalation. */
const TORSO_SECTIONS = [
  {width: 16.4, depth: 11, expansion: 0},
  {width: 12.8, depth: 9, expansion: 0.3},
  {width: 11.2, depth: 8, expansion: 1},
  {width: 12.8, depth: 10, expansion: 1.1},
  {width: 13.6, depth: 10, expansion: 0.5},
];
const NECKLINE = parsePoints(
  '0,2.6 4.6,2.9 6.6,1.8 5.4,-3.4 0,-6.6 -5.4,-3.4 -6.6,1.8 -4.6,2.9',
);
const THUMB_ANGLES = {right: -42, left: 42};

function getViewAxis(camera: FrontalCamera): Vector {
  return createDirection(camera.facingPitch - 90);
}

/** One side of the torso, from the base of the pelvis to the neck. */
function outlineTorsoSide(
  skeleton: Skeleton,
  camera: FrontalCamera,
  side: Side,
  inhalation: number,
): Point[] {
  const {spine, pelvis, neckBase, arms} = skeleton;
  const {project} = camera;
  const moveOutward = (position: Vector, up: Vector, distance: number) => {
    const upAngle = getAngle(
      project(position),
      project(addVector(position, up)),
    );
    return movePoint(
      project(position),
      upAngle - 90 * SIDE_SIGNS[side] * camera.rightSign,
      distance,
    );
  };
  return [
    moveOutward(addVector(pelvis.position, pelvis.up, -8.5), pelvis.up, 11),
    ...TORSO_SECTIONS.map(({width, depth, expansion}, index) => {
      const {position, up, forward, right} = getItem(spine, index);
      const silhouetteWidth = Math.hypot(
        width * getDotProduct(forward, getViewAxis(camera)),
        depth * getDotProduct(right, getViewAxis(camera)),
      );
      return moveOutward(
        position,
        up,
        silhouetteWidth + expansion * inhalation,
      );
    }),
    project(arms[side].root),
    moveOutward(addVector(arms[side].root, neckBase.up, 4.4), neckBase.up, -1),
    moveOutward(addVector(neckBase.position, neckBase.up, 2.4), neckBase.up, 5),
  ];
}

function drawTorsoAndHead(
  context: SKRSContext2D,
  pose: Pose,
  skeleton: Skeleton,
  camera: FrontalCamera,
  inhalation: number,
): void {
  const {project} = camera;
  const {position, up} = skeleton.neckBase;
  drawClothedTorso(context, skeleton, project, [
    ...outlineTorsoSide(skeleton, camera, 'right', inhalation),
    ...outlineTorsoSide(skeleton, camera, 'left', inhalation).reverse(),
  ]);
  const chestAngle = getAngle(
    project(position),
    project(addVector(position, up)),
  );
  drawRotated(context, project(position), chestAngle - 90, () =>
    fillSpline(context, COLORS.skinShade, NECKLINE),
  );
  drawNeck(context, skeleton, project);
  const head = project(skeleton.head);
  drawRotated(
    context,
    head,
    getAngle(project(skeleton.neckTop), head) - 90,
    () =>
      drawFrontalHead(
        context,
        (pose.chestTwist + pose.headTurn) * camera.rightSign,
        camera.facingPitch - pose.headPitch,
      ),
  );
}

/** `inhalation` runs from 0 (empty lungs) to 1 (full). */
export function drawFrontalFigure(
  context: SKRSContext2D,
  pose: Pose,
  skeleton: Skeleton,
  camera: FrontalCamera,
  inhalation: number,
): void {
  drawTorsoAndHead(context, pose, skeleton, camera, inhalation);
  const limbs = SIDES.flatMap(side => {
    const arm = skeleton.arms[side];
    const leg = skeleton.legs[side];
    return [
      {
        height: leg.middle[1] + leg.end[1],
        draw: () => drawFrontalLeg(context, leg, camera.project),
      },
      {
        height: arm.middle[1] + arm.end[1],
        draw: () =>
          drawFrontalArm(context, arm, camera.project, THUMB_ANGLES[side]),
      },
    ];
  });
  // Both frontal cameras look down, so a higher limb covers a lower one.
  for (const limb of limbs.sort(
    (first, second) => first.height - second.height,
  )) {
    limb.draw();
  }
}

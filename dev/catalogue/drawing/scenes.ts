import type {SKRSContext2D} from '@napi-rs/canvas';
import {drawShapes, fillGradient} from '../artwork/drawIllustration';
import type {Shape} from '../artwork/shapes';
import {solvePose} from '../figure/contacts';
import type {Pose, SceneName} from '../figure/pose';
import type {Skeleton} from '../figure/skeleton';
import {addVector, lerpVector} from '../figure/vector';
import {
  CHAIR_FROM_FRONT,
  CHAIR_FROM_SIDE,
  MAT_FROM_ABOVE,
  MAT_FROM_SIDE,
  MAT_WITH_BLANKET,
  MAT_WITH_CUSHIONS,
  WALL_GRADIENT,
} from './backdrops';
import {drawFrontalFigure} from './frontalFigure';
import type {FrontalCamera} from './frontalFigure';
import type {Point} from './outline';
import {drawProfileFigure, projectSide} from './profileFigure';

/** The visible part of the picture plane. */
export interface Framing {
  center: Point;
  width: number;
}

interface DrawOptions {
  /** From 0 (empty lungs) to 1 (full). */
  inhalation?: number;
  /** Defaults to the scene's framing. */
  framing?: Framing;
}

interface Scene extends Framing {
  backdrop: Shape[];
  shadowRadii: Point;
  /** The figure is drawn in profile unless this is set. */
  camera?: FrontalCamera;
}

/** A mirror image from slightly above: the figure's right is on the viewer's right. */
const MIRROR_CAMERA: FrontalCamera = {
  project: ([x, y, z]) => [z, y - x * 0.22],
  facingPitch: 90,
  rightSign: 1,
};

/** Straight down. A tilted camera would make upright knees appear to lean. */
const OVERHEAD_CAMERA: FrontalCamera = {
  project: ([x, , z]) => [x, -z],
  facingPitch: 180,
  rightSign: -1,
};

const OVERHEAD_SCENE: Scene = {
  backdrop: MAT_FROM_ABOVE,
  center: [2, -2],
  width: 250,
  shadowRadii: [17, 12],
  camera: OVERHEAD_CAMERA,
};

// Framing leaves the top corners and the bottom edge free for the Player's text and controls.
const SCENES: Record<SceneName, Scene> = {
  allFours: {
    backdrop: MAT_WITH_BLANKET,
    center: [-4, 45],
    width: 284,
    shadowRadii: [22, 3.8],
  },
  supine: {
    backdrop: MAT_FROM_SIDE,
    center: [-4, 45],
    width: 284,
    shadowRadii: [22, 3.8],
  },
  overhead: OVERHEAD_SCENE,
  overheadWithCushions: {...OVERHEAD_SCENE, backdrop: MAT_WITH_CUSHIONS},
  chairSide: {
    backdrop: CHAIR_FROM_SIDE,
    center: [14, 68],
    width: 344,
    shadowRadii: [20, 3.8],
  },
  chairSideCloseUp: {
    backdrop: CHAIR_FROM_SIDE,
    center: [10, 90],
    width: 216,
    shadowRadii: [20, 3.8],
  },
  chairFront: {
    backdrop: CHAIR_FROM_FRONT,
    center: [0, 68],
    width: 380,
    shadowRadii: [14, 6],
    camera: MIRROR_CAMERA,
  },
  chairCloseUp: {
    backdrop: CHAIR_FROM_FRONT,
    center: [0, 86],
    width: 236,
    shadowRadii: [14, 6],
    camera: MIRROR_CAMERA,
  },
};

/** Draws a soft ellipse under each body part, darker the nearer it is to the floor. */
function drawShadow(
  context: SKRSContext2D,
  {spine, head, arms, legs}: Skeleton,
  scene: Scene,
): void {
  const project = scene.camera?.project ?? projectSide;
  const limbPositions = [arms.right, arms.left, legs.right, legs.left].flatMap(
    ({root, middle, end, tipDirection}) => [
      lerpVector(root, middle, 0.5),
      middle,
      lerpVector(middle, end, 0.5),
      addVector(end, tipDirection, 5),
    ],
  );
  for (const [x, y, z] of [
    ...spine.map(joint => joint.position),
    head,
    ...limbPositions,
  ]) {
    const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
    gradient.addColorStop(
      0,
      `rgba(5,28,42,${(0.23 / (1 + (y / 22) ** 2)).toFixed(3)})`,
    );
    gradient.addColorStop(1, 'rgba(5,28,42,0)');
    context.save();
    context.translate(...project([x, -0.6, z]));
    context.scale(...scene.shadowRadii);
    context.fillStyle = gradient;
    context.fillRect(-1, -1, 2, 2);
    context.restore();
  }
}

/** Fills a 16:9 canvas with `pose` in its scene. */
export function drawScene(
  context: SKRSContext2D,
  pose: Pose,
  {inhalation = 0, framing = SCENES[pose.scene]}: DrawOptions = {},
): void {
  const {width, height} = context.canvas;
  const scene = SCENES[pose.scene];
  const skeleton = solvePose(pose);
  fillGradient(context, WALL_GRADIENT);
  context.save();
  context.translate(width / 2, height / 2);
  context.scale(width / framing.width, -width / framing.width);
  context.translate(-framing.center[0], -framing.center[1]);
  drawShapes(context, scene.backdrop);
  drawShadow(context, skeleton, scene);
  if (scene.camera) {
    drawFrontalFigure(context, pose, skeleton, scene.camera, inhalation);
  } else {
    drawProfileFigure(context, skeleton, inhalation);
  }
  context.restore();
}

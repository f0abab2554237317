import {createCanvas, Path2D, type SKRSContext2D} from '@napi-rs/canvas';
import {Sprout} from 'lucide';
import {PNG} from 'pngjs';
import {colors, gradients} from '../../src/theme/tokens';

/** Lucide draws on a grid of 24 units. */
const SPROUT_GRID_SIZE = 24;
const GLOW_RADIUS = 1.28;
const PNG_COLOR_TYPE_RGB = 2;

/** Draws around the origin, in units of the ring's radius. */
type DrawMark = (context: SKRSContext2D) => void;

export interface IconDesign {
  drawMark: DrawMark;
  /** The ring's diameter as a fraction of the image's width. */
  ringRatio: number;
  background?: 'square' | 'circle';
}

function createCircle(radius: number): Path2D {
  const circle = new Path2D();
  circle.arc(0, 0, radius, 0, 2 * Math.PI);
  return circle;
}

function drawRing(context: SKRSContext2D, lineWidth: number): void {
  context.strokeStyle = colors.text;
  context.lineWidth = lineWidth;
  context.stroke(createCircle(1));
}

function drawSprout(context: SKRSContext2D, size: number, color: string): void {
  context.save();
  context.scale(size / SPROUT_GRID_SIZE, size / SPROUT_GRID_SIZE);
  context.translate(-SPROUT_GRID_SIZE / 2, -SPROUT_GRID_SIZE / 2);
  context.strokeStyle = color;
  context.lineWidth = 1.9;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const [, attributes] of Sprout) {
    context.stroke(new Path2D(String(attributes.d)));
  }
  context.restore();
}

export function drawColorMark(context: SKRSContext2D): void {
  const glow = context.createRadialGradient(0, 0, 0.99, 0, 0, GLOW_RADIUS);
  glow.addColorStop(0, `${colors.glow}00`);
  glow.addColorStop(0.03, `${colors.glow}55`);
  glow.addColorStop(0.45, `${colors.glow}16`);
  glow.addColorStop(1, `${colors.glow}00`);
  context.fillStyle = glow;
  context.fill(createCircle(GLOW_RADIUS));
  drawRing(context, 0.055);
  context.fillStyle = colors.control;
  context.fill(createCircle(0.72));
  drawSprout(context, 0.95, colors.accent);
}

/** Android keeps only the alpha channel of themed icons and notification icons. */
export function drawSilhouette(context: SKRSContext2D): void {
  drawRing(context, 0.11);
  drawSprout(context, 1.35, colors.text);
}

export function renderPng(
  {drawMark, ringRatio, background}: IconDesign,
  sizePx: number,
): Buffer {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.setTransform(sizePx / 2, 0, 0, sizePx / 2, sizePx / 2, sizePx / 2);

  const gradient = context.createLinearGradient(0, -1, 0, 1);
  gradients.day.forEach((color, index) =>
    gradient.addColorStop(index / (gradients.day.length - 1), color),
  );
  context.fillStyle = gradient;
  if (background === 'square') {
    context.fillRect(-1, -1, 2, 2);
  } else if (background === 'circle') {
    context.fill(createCircle(0.92));
  }

  context.scale(ringRatio, ringRatio);
  drawMark(context);
  const png = canvas.toBuffer('image/png');
  // The App Store rejects an icon that has an alpha channel.
  return background === 'square'
    ? PNG.sync.write(PNG.sync.read(png), {colorType: PNG_COLOR_TYPE_RGB})
    : png;
}

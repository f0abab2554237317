import {Path2D} from '@napi-rs/canvas';
import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Illustration, Shape} from './shapes';

export function drawShapes(context: SKRSContext2D, shapes: Shape[]): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const {path, color, strokeWidth} of shapes) {
    if (strokeWidth) {
      context.strokeStyle = color;
      context.lineWidth = strokeWidth;
      context.stroke(new Path2D(path));
    } else {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
  }
}

/** Fills the canvas with `colors`, evenly spaced from top to bottom. */
export function fillGradient(context: SKRSContext2D, colors: string[]): void {
  const {width, height} = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

export function drawIllustration(
  context: SKRSContext2D,
  {gradient, shapes}: Illustration,
): void {
  fillGradient(context, gradient);
  drawShapes(context, shapes);
}

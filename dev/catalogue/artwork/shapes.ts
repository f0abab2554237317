/** Illustration coordinates are pixels. A 4:3 crop keeps x from 160 to 1120. */
export const ARTWORK_WIDTH = 1280;
export const ARTWORK_HEIGHT = 720;
export const CENTER_X = ARTWORK_WIDTH / 2;
export const SAND = '#f3d9ae';

export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** The path is filled unless this is set. */
  strokeWidth?: number;
}

export interface Illustration {
  /** Background gradient stops, top to bottom. */
  gradient: string[];
  /** Back to front. */
  shapes: Shape[];
}

export function createFill(color: string, path: string): Shape {
  return {path, color};
}

export function createStroke(
  color: string,
  strokeWidth: number,
  path: string,
): Shape {
  return {path, color, strokeWidth};
}

export function createEllipse(
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return createFill(
    color,
    `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`,
  );
}

export function createHalo(y: number, innerRadius: number): Shape[] {
  return [0, 70, 140].map(offset =>
    createEllipse('#f3e6cf0d', CENTER_X, y, innerRadius + offset),
  );
}

export function createRipples(y: number, radii: number[]): Shape[] {
  return radii.map(radius => ({
    ...createEllipse('#d9f3ee38', CENTER_X, y, radius, radius / 5.5),
    strokeWidth: 3,
  }));
}

/** Positions come from a quadratic sequence, so they look random and are reproducible. */
export function createStars(count: number, maxY: number): Shape[] {
  return Array.from({length: count}, (_, index) =>
    createEllipse(
      index % 3 === 0 ? '#ffffffcc' : '#ffffff66',
      ((index * 0.618 + 0.07) % 1) * ARTWORK_WIDTH,
      ((index ** 2 * 0.4142 + 0.2) % 1) * maxY,
      1.4 + (index % 4) * 0.5,
    ),
  );
}

/** Centimetres. x runs along the mat, y is height above the floor, and z points to the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

export function sinDegrees(angle: number): number {
  return Math.sin((angle * Math.PI) / 180);
}

export function cosDegrees(angle: number): number {
  return Math.cos((angle * Math.PI) / 180);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function lerpNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function addVector(origin: Vector, offset: Vector, scale = 1): Vector {
  return [
    origin[0] + offset[0] * scale,
    origin[1] + offset[1] * scale,
    origin[2] + offset[2] * scale,
  ];
}

function subtractVector(left: Vector, right: Vector): Vector {
  return addVector(left, right, -1);
}

function scaleVector(vector: Vector, scale: number): Vector {
  return addVector([0, 0, 0], vector, scale);
}

export function lerpVector(from: Vector, to: Vector, fraction: number): Vector {
  return addVector(from, subtractVector(to, from), fraction);
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(...subtractVector(to, from));
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

export function getDirection(from: Vector, to: Vector): Vector {
  return normalizeVector(subtractVector(to, from));
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function getCrossProduct(left: Vector, right: Vector): Vector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

/** Rotates `vector` by `angle` degrees towards `perpendicular`, which has the same length. */
export function rotateVector(
  vector: Vector,
  perpendicular: Vector,
  angle: number,
): Vector {
  return addVector(
    scaleVector(vector, cosDegrees(angle)),
    perpendicular,
    sinDegrees(angle),
  );
}

/** A unit vector `pitch` degrees anticlockwise from +x, leaning `lean` degrees towards +z. */
export function createDirection(pitch: number, lean = 0): Vector {
  return rotateVector(
    [cosDegrees(pitch), sinDegrees(pitch), 0],
    [0, 0, 1],
    lean,
  );
}

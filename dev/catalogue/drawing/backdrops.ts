import {createEllipse, createFill, createStroke} from '../artwork/shapes';
import type {Shape} from '../artwork/shapes';
import {transformPoints} from './outline';

// Backdrops use the figure's picture plane: centimetres, with y up.

export const SEAT_HEIGHT = 41;
export const WALL_GRADIENT = [
  '#0d1b3a',
  '#12334c',
  '#164c5e',
  '#1b6470',
  '#1b6470',
];

const FLOOR = '#11434f';
const MAT = '#5fb0a6';
const MAT_EDGE = '#3c8585';
const BLANKET = '#e9d3a8';
const WOOD = '#d2ab74';
const WOOD_SHADE = '#9c7c55';
const POT = '#0e3044';
const LEAVES = [
  {angle: 122, length: 30, color: '#25787a'},
  {angle: 62, length: 32, color: '#25787a'},
  {angle: 106, length: 42, color: '#318e86'},
  {angle: 78, length: 44, color: '#2b8380'},
  {angle: 92, length: 52, color: '#3b9b8e'},
];

function createRoundedFill(
  color: string,
  radius: number,
  path: string,
): Shape[] {
  return [createFill(color, path), createStroke(color, radius * 2, path)];
}

function createPlant(x: number, y: number): Shape[] {
  const leaves = LEAVES.map(({angle, length, color}) => {
    const [base, left, tip, right] = transformPoints([x, y + 10], angle, [
      [0, 0],
      [length * 0.55, 6.5],
      [length, 0],
      [length * 0.55, -6.5],
    ]);
    return createFill(color, `M${base}Q${left} ${tip}Q${right} ${base}Z`);
  });
  return [
    ...leaves,
    ...createRoundedFill(POT, 2, `M${x - 4.5} ${y + 2}h9l1 10h-11Z`),
  ];
}

function createRoom(centerX: number, haloY: number, floorY: number): Shape[] {
  return [
    ...[92, 76, 60].map(radius =>
      createEllipse('#96dcd70e', centerX, haloY, radius),
    ),
    createFill(FLOOR, `M-250 ${floorY}H250V-100H-250Z`),
  ];
}

export const MAT_FROM_SIDE: Shape[] = [
  ...createRoom(0, 22, 11),
  ...createPlant(-122, 7),
  createStroke(MAT_EDGE, 3, 'M-117.5 -7.9H113.5'),
  ...createRoundedFill(MAT, 1, 'M-118 -6.6H114L105 5H-109Z'),
];

export const MAT_WITH_BLANKET: Shape[] = [
  ...MAT_FROM_SIDE,
  createStroke(WOOD, 2, 'M-14 -5H25'),
  ...createRoundedFill(BLANKET, 1, 'M-14 -3.8H25L23 3H-12.5Z'),
];

export const MAT_FROM_ABOVE: Shape[] = [
  createFill(FLOOR, 'M-250 -150H250V150H-250Z'),
  ...[130, 110, 90].map(radius =>
    createEllipse('#96dcd70a', 4, 0, radius, radius * 0.85),
  ),
  ...createRoundedFill(MAT_EDGE, 3, 'M-92 -41H100V30H-92Z'),
  ...createRoundedFill(MAT, 3, 'M-92 -39.5H100V39.5H-92Z'),
];

export const MAT_WITH_CUSHIONS: Shape[] = [
  ...MAT_FROM_ABOVE,
  ...createRoundedFill(
    BLANKET,
    6,
    'M14 24L30 15L40 33L24 42ZM14 -24L30 -15L40 -33L24 -42Z',
  ),
];

export const CHAIR_FROM_SIDE: Shape[] = [
  ...createRoom(14, 62, 14),
  ...createPlant(-84, 8),
  createEllipse(MAT_EDGE, 18, -1.5, 76, 9),
  createEllipse(MAT, 18, 0, 76, 9),
  createStroke(WOOD_SHADE, 3.2, 'M-14 4L-11 38M27 4L25 38'),
  createStroke(WOOD, 3.6, 'M-19 0L-15.5 39L-20 86M23 0L21 38'),
  createStroke(WOOD, 5.5, 'M-17.4 66L-19.4 86'),
  createStroke(WOOD, 4, `M-15 ${SEAT_HEIGHT - 2}H26`),
];

export const CHAIR_FROM_FRONT: Shape[] = [
  ...createRoom(0, 66, 22),
  ...createPlant(-100, 12),
  createEllipse(MAT_EDGE, 0, -6.5, 70, 17),
  createEllipse(MAT, 0, -5, 70, 17),
  createStroke(WOOD_SHADE, 3.4, 'M-20 6V88M20 6V88'),
  ...createRoundedFill(WOOD_SHADE, 2, 'M-20 74H20V88H-20Z'),
  createStroke(WOOD_SHADE, 3.8, 'M-23 -5L-22 33H22L23 -5'),
  ...createRoundedFill(WOOD, 2, `M-21 ${SEAT_HEIGHT + 3}H21l4 -8.5H-25Z`),
];

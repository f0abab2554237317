import {
  CENTER_X,
  createEllipse,
  createFill,
  createHalo,
  createRipples,
  createStroke,
  SAND,
} from './shapes';
import type {Illustration, Shape} from './shapes';

export const STACKED_STONES: Illustration = {
  gradient: ['#17304f', '#256672', '#5fa89f'],
  shapes: [
    ...createHalo(390, 230),
    createFill('#154c58', 'M0 520H1280V720H0Z'),
    ...createRipples(585, [240, 330]),
    createEllipse('#0d3543', CENTER_X, 590, 180, 24),
    createEllipse('#7fa9a8', CENTER_X, 530, 175, 62),
    createEllipse('#d9785f', 630, 422, 132, 50),
    createEllipse('#f4ebdc', 648, 335, 96, 40),
    createEllipse('#e9c079', 638, 266, 58, 31),
  ],
};

export const WATER_LILY: Illustration = {
  gradient: ['#17213f', '#10495d', '#0b6870'],
  shapes: [
    ...createHalo(380, 220),
    ...createRipples(505, [330, 440, 560]),
    createEllipse('#318e86', CENTER_X, 505, 250, 44),
    createFill(
      '#d9785f',
      'M640 495Q480 520 395 405Q550 380 640 495Q730 380 885 405Q800 520 640 495Z',
    ),
    createFill(
      '#e8a78b',
      'M640 495Q480 460 465 295Q610 335 640 495Q670 335 815 295Q800 460 640 495Z',
    ),
    createFill(
      SAND,
      'M640 495Q520 400 555 245Q660 330 640 495Q620 330 725 245Q760 400 640 495Z',
    ),
    createFill('#faf2e4', 'M640 497Q520 370 640 205Q760 370 640 497Z'),
  ],
};

/** A dandelion seed whose stalk starts at (x, y). `angle` is in radians. */
function createSeed(
  x: number,
  y: number,
  angle: number,
  length: number,
): Shape {
  const getOffset = (direction: number, distance: number) =>
    `${(Math.cos(direction) * distance).toFixed(1)} ${(Math.sin(direction) * distance).toFixed(1)}`;
  const stalk = getOffset(angle, length);
  const bristles = [-1.1, -0.55, 0, 0.55, 1.1].map(
    spread => `M${x} ${y}m${stalk}l${getOffset(angle + spread, 28)}`,
  );
  return createStroke(
    '#faf2e4cc',
    2.5,
    `M${x} ${y}l${stalk}${bristles.join('')}`,
  );
}

export const DANDELION: Illustration = {
  gradient: ['#23305c', '#35648a', '#6fb0ae'],
  shapes: [
    ...createHalo(330, 220),
    createStroke('#16505a', 11, 'M610 330Q570 500 600 720'),
    ...Array.from({length: 17}, (_, index) =>
      createSeed(610, 330, 0.3 + index * 0.31, 135),
    ),
    ...Array.from({length: 9}, (_, index) =>
      createSeed(610, 330, 0.45 + index * 0.62, 80),
    ),
    createEllipse('#e9c079', 610, 330, 22),
    createSeed(760, 290, -0.7, 55),
    createSeed(830, 215, -1, 52),
    createSeed(885, 305, -0.5, 52),
    createSeed(960, 205, -0.8, 46),
    createFill('#1d666b', 'M0 650Q300 590 640 660T1280 630V720H0Z'),
  ],
};

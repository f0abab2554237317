import {
  CENTER_X,
  createEllipse,
  createHalo,
  createStroke,
  SAND,
} from './shapes';
import type {Illustration} from './shapes';

/** `curve` plots lung volume over one cycle. */
function createDiagram(gradient: string[], curve: string): Illustration {
  return {
    gradient,
    shapes: [
      ...createHalo(360, 240),
      {...createEllipse('#ffffffdd', CENTER_X, 360, 240), strokeWidth: 6},
      createStroke(SAND, 16, curve),
    ],
  };
}

export const BOX_DIAGRAM = createDiagram(
  ['#17213f', '#0b6870'],
  'M480 420L560 285H640L720 420H800',
);
export const FOUR_SEVEN_EIGHT_DIAGRAM = createDiagram(
  ['#12163a', '#4c4680'],
  'M480 420L547 285H665L800 420',
);
export const SIGH_DIAGRAM = createDiagram(
  ['#15335a', '#3f86a0'],
  'M480 425L540 325H565L595 270Q670 405 800 425',
);

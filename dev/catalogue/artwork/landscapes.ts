import {
  CENTER_X,
  createEllipse,
  createFill,
  createHalo,
  createRipples,
  createStars,
  createStroke,
  SAND,
} from './shapes';
import type {Illustration} from './shapes';

export const TREE_ON_HILL: Illustration = {
  gradient: ['#1f4468', '#4f8f98', '#efcb9c', '#efcb9c'],
  shapes: [
    ...createHalo(360, 250),
    createEllipse('#f8e4bd', CENTER_X, 360, 190),
    createFill('#5f9f98', 'M0 450Q190 370 430 470T900 470T1280 420V720H0Z'),
    createFill('#2f7b7c', 'M0 600Q330 560 500 515T800 515T1280 580V720H0Z'),
    createFill('#123f4d', 'M618 505Q634 440 626 370H654Q648 440 664 505Z'),
    createEllipse('#17565f', 565, 360, 70, 52),
    createEllipse('#17565f', 715, 356, 72, 54),
    createEllipse('#1d666b', 640, 315, 100, 82),
    createFill('#154f5b', 'M0 620Q260 570 620 650T1280 630V720H0Z'),
  ],
};

export const BOAT_AT_DUSK: Illustration = {
  gradient: ['#191d48', '#5b4c7e', '#e5a088', '#e5a088'],
  shapes: [
    ...createStars(26, 190),
    ...createHalo(410, 170),
    createEllipse(SAND, CENTER_X, 410, 105),
    createFill(
      '#514a78',
      'M0 300Q130 230 290 340T600 432H700Q880 410 1010 330T1280 310V440H0Z',
    ),
    createFill(
      '#30365f',
      'M0 380Q200 350 470 434H850Q1100 360 1280 390V440H0Z',
    ),
    createFill('#1f3a5c', 'M0 432H1280V720H0Z'),
    ...[96, 72, 46].map((halfWidth, index) =>
      createEllipse('#f3d9ae88', CENTER_X, 448 + index * 18, halfWidth, 3.5),
    ),
    ...createRipples(598, [220, 320, 430]),
    createEllipse('#142843', CENTER_X, 606, 150, 16),
    createFill('#8f4d48', 'M460 520Q640 505 812 530Q640 590 460 520Z'),
    createFill(
      '#d9785f',
      'M460 520Q640 566 812 530Q800 585 760 600Q640 612 540 600Q480 575 460 520Z',
    ),
    createStroke('#f4ebdc', 7, 'M460 520Q640 566 812 530'),
  ],
};

export const COTTAGE_AT_NIGHT: Illustration = {
  gradient: ['#070b1a', '#10214a', '#1b5266'],
  shapes: [
    ...createStars(70, 480),
    ...createHalo(250, 150),
    createFill(SAND, 'M650 150A100 100 0 1 0 738 275A82 82 0 0 1 650 150Z'),
    createFill('#143b55', 'M0 500Q200 410 440 510T900 510T1280 460V720H0Z'),
    createFill('#0d2a40', 'M0 620Q340 570 640 575T1280 600V720H0Z'),
    createFill(
      '#071626',
      'M570 590V525H552L640 455L680 487V465H700V503L728 525H710V590Z',
    ),
    createFill(
      '#f0c27f',
      'M620 526h18v18h-18ZM642 526h18v18h-18ZM620 548h18v18h-18ZM642 548h18v18h-18Z',
    ),
    createFill('#081b2c', 'M0 650Q300 620 640 670T1280 650V720H0Z'),
  ],
};

import {
  BOX_DIAGRAM,
  FOUR_SEVEN_EIGHT_DIAGRAM,
  SIGH_DIAGRAM,
} from '../artwork/breathDiagrams';
import type {AnimatedScript} from '../script';

const COMMON_FIELDS = {
  category: 'breathing',
  mediaType: 'animated',
  durationSec: 60,
  caution: 'Keep it easy, and stop if you feel dizzy.',
} as const;

export const TECHNIQUES: AnimatedScript[] = [
  {
    ...COMMON_FIELDS,
    slug: 'technique-box',
    id: 'a41d7c90-52e3-4f6b-8a17-0c9e3b5d2f12',
    techniqueId: 'box',
    title: 'Box breathing',
    description:
      'In, hold, out and hold, for four counts each. An even rhythm that may help when your thoughts are racing.',
    focusTags: ['stress', 'anxiety'],
    publishedAt: '2026-09-01T09:00:00.000Z',
    illustration: BOX_DIAGRAM,
  },
  {
    ...COMMON_FIELDS,
    slug: 'technique-4-7-8',
    id: '5e82b6f4-9d01-4c3a-b7e5-6f4a1d8c0e13',
    techniqueId: '4-7-8',
    title: '4-7-8 breathing',
    description:
      'In for four, hold for seven and out for eight. A slow pattern for the end of the day.',
    focusTags: ['sleep', 'anxiety'],
    publishedAt: '2026-09-02T09:00:00.000Z',
    illustration: FOUR_SEVEN_EIGHT_DIAGRAM,
  },
  {
    ...COMMON_FIELDS,
    slug: 'technique-sigh',
    id: 'd7093e1b-46ac-4825-9f60-b2c8e7a51d14',
    techniqueId: 'sigh',
    title: 'Physiological sigh',
    description:
      'A breath in, a little more, and a long breath out. There is nothing to hold, so it is an easy one to start with.',
    focusTags: ['anxiety', 'stress'],
    publishedAt: '2026-09-03T09:00:00.000Z',
    illustration: SIGH_DIAGRAM,
  },
];

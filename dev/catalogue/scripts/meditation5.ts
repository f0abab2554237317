import {STACKED_STONES} from '../artwork/stillLifes';
import {sayText} from '../script';
import type {AudioScript} from '../script';
import {LISTENING_CAUTION} from './cautions';

export const MEDITATION_5: AudioScript = {
  slug: 'meditation-5',
  id: 'f6a01b83-5c2d-4e47-b9a8-0d3c7e15f209',
  title: 'Back on solid ground',
  category: 'meditation',
  mediaType: 'audio',
  description:
    'An eyes-open meditation for anxious moments, using what you can feel, see and hear. It does not ask you to watch your breath, and you can do it anywhere.',
  caution: LISTENING_CAUTION,
  focusTags: ['anxiety', 'stress'],
  publishedAt: '2026-09-15T09:00:00.000Z',
  illustration: STACKED_STONES,
  chapters: [
    {
      title: 'Feeling',
      durationSec: 100,
      cues: [
        sayText(
          'You can do this wherever you are, sitting or standing, with your eyes open. Nobody needs to know.',
          4,
        ),
        sayText(
          'Start with your feet. Press them down a little, and feel the floor press back.',
          9,
        ),
        sayText('Ease off, and notice that the floor is still there.', 9),
        sayText(
          'Now touch something within reach. A sleeve, or the edge of your seat. Is it rough, or smooth? Warm, or cool?',
          14,
        ),
        sayText(
          'Your thoughts may still be going fast. They can do that, while your fingers go slowly.',
          16,
        ),
      ],
    },
    {
      title: 'Seeing',
      durationSec: 80,
      cues: [
        sayText(
          'Let your eyes wander, and let your head turn with them. Find something blue, or nearly blue.',
          11,
        ),
        sayText('Find something with a curved edge.', 11),
        sayText('Find something that is keeping perfectly still.', 10),
        sayText(
          'Stay with that one. Look at it as though you were going to draw it. See where the light falls, and where the shadow begins.',
          20,
        ),
      ],
    },
    {
      title: 'Hearing',
      durationSec: 55,
      cues: [
        sayText('Now listen. Pick out one sound that is near you.', 12),
        sayText('And one that is further away.', 12),
        sayText(
          'Let sounds arrive by themselves. You do not have to go and fetch them.',
          18,
        ),
      ],
    },
    {
      title: 'Closing',
      durationSec: 65,
      cues: [
        sayText(
          'Feel your feet once more. Tell yourself, silently, where you are, and what day it is.',
          12,
        ),
        sayText(
          'You may feel a little steadier, or much the same. Either way, you have kept yourself company.',
          9,
        ),
        sayText(
          'Choose one small thing to do next. Just one. The ground will come with you.',
          9,
        ),
      ],
    },
  ],
};

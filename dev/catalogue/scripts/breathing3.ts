import {DANDELION} from '../artwork/stillLifes';
import {paceBreath, sayText} from '../script';
import type {AudioScript, Cue} from '../script';

const INHALE_SEC = 4;

function createBreath(
  inhaleText: string,
  exhaleText: string,
  exhaleSec: number,
): Cue[] {
  return [
    paceBreath(inhaleText, INHALE_SEC),
    paceBreath(exhaleText, exhaleSec),
  ];
}

export const BREATHING_3: AudioScript = {
  slug: 'breathing-3',
  id: '3a59c7e2-80f4-4d1b-97e6-c4b2a8d0f311',
  title: 'A longer breath out',
  category: 'breathing',
  mediaType: 'audio',
  description:
    'A voice paces your breath, and slowly lengthens the out-breath from four seconds to six. There is no holding, and no need to look at the screen.',
  caution:
    'Keep it easy, and stop if you feel dizzy. Not for listening while you drive.',
  focusTags: ['anxiety', 'stress', 'sleep'],
  publishedAt: '2026-09-08T09:00:00.000Z',
  illustration: DANDELION,
  chapters: [
    {
      title: 'Settling',
      durationSec: 24,
      cues: [
        sayText(
          'Let your shoulders drop. We will breathe slowly together, with small, quiet breaths.',
          2,
        ),
        sayText(
          'If my pace does not suit you, or you feel dizzy, go back to your own.',
          2,
        ),
        sayText('Begin by breathing out.', 3),
      ],
    },
    {
      title: 'Slowing down',
      durationSec: 132,
      cues: [
        ...createBreath(
          'Breathe in, through your nose if you can.',
          'And breathe out.',
          4,
        ),
        ...createBreath('Breathe in.', 'Breathe out.', 4),
        ...createBreath('Breathe in.', 'Breathe out.', 4),
        ...createBreath('In, just the same.', 'Out, a little longer.', 5),
        ...createBreath('Breathe in.', 'Out, through softly rounded lips.', 5),
        ...createBreath('Breathe in.', 'Out, a little longer still.', 6),
        ...createBreath(
          'In, and picture a dandelion.',
          'Out, so gently that only one seed lifts.',
          6,
        ),
        ...createBreath('Breathe in.', 'Out, and watch it drift.', 6),
        ...createBreath('Breathe in.', 'Breathe out.', 6),
        ...createBreath('In, low and easy.', 'Out, and another seed goes.', 6),
        ...createBreath('Breathe in.', 'Breathe out.', 6),
        ...createBreath('Breathe in.', 'Out, with nothing to hurry for.', 6),
        ...createBreath('One more breath in.', 'And all the way out.', 6),
        sayText('Now let your breath find its own pace.', 7),
      ],
    },
    {
      title: 'Closing',
      durationSec: 24,
      cues: [
        sayText(
          'Notice your hands, your face, and the place where you are.',
          8,
        ),
        sayText(
          'One long breath out is there for you, whenever you want it.',
          5,
        ),
      ],
    },
  ],
};

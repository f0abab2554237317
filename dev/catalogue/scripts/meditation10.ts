import {WATER_LILY} from '../artwork/stillLifes';
import {sayText} from '../script';
import type {AudioScript} from '../script';
import {LISTENING_CAUTION} from './cautions';

export const MEDITATION_10: AudioScript = {
  slug: 'meditation-10',
  id: '92c4f0a7-1b68-4e5d-a3c9-7d20e6b84f10',
  title: 'Room around discomfort',
  category: 'meditation',
  mediaType: 'audio',
  description:
    'Find one place in your body that feels all right, and use it as a home to return to while you make a little room for pain or worry.',
  caution: LISTENING_CAUTION,
  focusTags: ['pain', 'anxiety', 'stress'],
  publishedAt: '2026-09-22T09:00:00.000Z',
  illustration: WATER_LILY,
  chapters: [
    {
      title: 'Settling',
      durationSec: 100,
      cues: [
        sayText(
          'Welcome. This is a meditation for days when something hurts, or something is on your mind.',
          4,
        ),
        sayText(
          'Sit or lie down in whichever way asks the least of you. You can change position as often as you need.',
          10,
        ),
        sayText(
          'Let your eyes close, or rest them on one plain spot in front of you.',
          7,
        ),
        sayText(
          'Notice what is holding you up. Feel where it meets your legs, and where it meets your back.',
          12,
        ),
        sayText(
          'Let there be a little space between your teeth. Let your hands be heavy.',
          10,
        ),
        sayText(
          'You do not have to feel calm to do this. However you have arrived is a fine place to begin.',
          10,
        ),
      ],
    },
    {
      title: 'An easy place',
      durationSec: 140,
      cues: [
        sayText(
          'Look through your body for one place that feels all right. It need not feel wonderful. Ordinary will do.',
          9,
        ),
        sayText(
          'It might be the palm of one hand, the sole of a foot, or the tip of your nose.',
          12,
        ),
        sayText(
          'When you have found somewhere, let your attention settle there.',
          14,
        ),
        sayText(
          'Is it warm, or cool? Is it touching cloth, or skin, or air?',
          16,
        ),
        sayText(
          'This place was here all day, quietly getting on with things. For the next few minutes, it can be your home.',
          18,
        ),
        sayText(
          'When you find that you have wandered off into thinking, that is the practice working. You noticed. Come home again.',
          22,
        ),
      ],
    },
    {
      title: 'Making room',
      durationSec: 200,
      cues: [
        sayText(
          'If you feel willing, notice a place that is less comfortable. Choose something small. You are also welcome to stay where it feels easy.',
          10,
        ),
        sayText(
          'There is no need to go to the middle of it. Find its outer edge, where it fades into ordinary feeling.',
          14,
        ),
        sayText(
          'You might give it one plain word. Tight, perhaps. Or warm, or dull, or restless.',
          12,
        ),
        sayText(
          'Now leave it, and go to a place that feels easy. Stay for two or three breaths.',
          18,
        ),
        sayText(
          'When you are ready, visit the edge again. See whether it is just as it was, or has shifted a little. Either is fine.',
          15,
        ),
        sayText(
          'Notice whether the muscles nearby are bracing. They have been trying to help. They might be able to do a little less.',
          16,
        ),
        sayText(
          'As you breathe in, imagine some space opening around the feeling. As you breathe out, leave the space there.',
          22,
        ),
        sayText(
          'And go back to the easy place. You can always choose where to look.',
          18,
        ),
      ],
    },
    {
      title: 'The whole picture',
      durationSec: 100,
      cues: [
        sayText(
          'Let your attention grow wide enough to hold your whole body. The easy places, the difficult ones, and all the places in between.',
          16,
        ),
        sayText(
          'Include the sounds in the room, and the air on your face.',
          16,
        ),
        sayText(
          'Whatever is hard today is one part of this picture. There are other parts too.',
          14,
        ),
        sayText(
          'If you like, say something to yourself that you would say to a friend. This is not easy, and I can go gently.',
          20,
        ),
      ],
    },
    {
      title: 'Closing',
      durationSec: 60,
      cues: [
        sayText(
          'Feel the support underneath you again. Take one slightly fuller breath.',
          9,
        ),
        sayText(
          'Move your fingers and your feet. Let your eyes open, and look slowly around you.',
          12,
        ),
        sayText(
          'You can look for an easy place at any time today, even for a single breath.',
          7,
        ),
        sayText('Thank you for taking this time.', 5),
      ],
    },
  ],
};

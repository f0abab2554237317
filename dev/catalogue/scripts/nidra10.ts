import {TREE_ON_HILL} from '../artwork/landscapes';
import {sayList, sayText} from '../script';
import type {AudioScript} from '../script';
import {LISTENING_CAUTION} from './cautions';

export const NIDRA_10: AudioScript = {
  slug: 'nidra-10',
  id: '7d2c68e0-4a5b-41f9-9c73-f1e0b8a36d04',
  title: 'A pause in the day',
  category: 'nidra',
  mediaType: 'audio',
  description:
    'A short yoga nidra for a tired afternoon. Settle, travel once around the body, follow ten breaths, and come back ready for what is next.',
  props: 'somewhere to lie or sit',
  caution: LISTENING_CAUTION,
  focusTags: ['stress', 'anxiety'],
  publishedAt: '2026-10-06T09:00:00.000Z',
  illustration: TREE_ON_HILL,
  chapters: [
    {
      title: 'Settling',
      durationSec: 85,
      cues: [
        sayText(
          'Welcome to a short yoga nidra. The day can manage without you for ten minutes.',
          3,
        ),
        sayText(
          'Lie on your back, or on your side, or lean back in a chair with your feet on the floor.',
          10,
        ),
        sayText(
          'You are free to move, or to stop, whenever you want. If you fall asleep, you probably needed to.',
          6,
        ),
        sayText(
          'Let your eyes close, or lower your gaze. Take one full breath, and let it out with a sigh.',
          10,
        ),
        sayText(
          'Whatever sounds there are can carry on. None of them is for you just now.',
          12,
        ),
      ],
    },
    {
      title: 'Intention',
      durationSec: 45,
      cues: [
        sayText(
          'Choose one word for how you would like to meet the rest of today. Steady, perhaps. Or patient, or light.',
          12,
        ),
        sayText(
          'Say it to yourself three times, and then let it sink out of sight.',
          15,
        ),
      ],
    },
    {
      title: 'Around the body',
      durationSec: 225,
      cues: [
        sayText(
          'Let your attention touch each place I name, like a patch of sun moving across a room. Skip anywhere you would rather leave alone.',
          4,
        ),
        ...sayList(
          'The right hand. The wrist. The elbow. The shoulder. The right side of the ribs. The hip. The knee. The ankle. The right foot, and all its toes.',
          4,
        ),
        ...sayList(
          'The left hand. The wrist. The elbow. The shoulder. The left side of the ribs. The hip. The knee. The ankle. The left foot, and all its toes.',
          4,
        ),
        ...sayList(
          'The lower back. Both shoulder blades. The back of the head. The forehead. Both eyes. The jaw. The throat. The middle of the chest. The belly.',
          4,
        ),
        ...sayList(
          'Everything that touches the surface beneath you. Everything that touches the air.',
          10,
        ),
        sayText('The whole body, in the sun at once.', 20),
      ],
    },
    {
      title: 'Breath',
      durationSec: 135,
      cues: [
        sayText(
          'Find the place where your breath is easiest to feel. If you would rather not follow the breath, listen to the sounds around you instead.',
          10,
        ),
        sayText(
          'Count ten breaths, backward, one number each time you breathe out. Begin with ten.',
          30,
        ),
        sayText(
          'If the numbers slip away, pick up any one of them, and go on.',
          28,
        ),
        sayText('Now stop counting. For a few moments, do nothing at all.', 32),
      ],
    },
    {
      title: 'Intention again',
      durationSec: 35,
      cues: [
        sayText(
          'Let a word for the rest of today come to mind. The one you chose, or a new one.',
          8,
        ),
        sayText('Imagine how it would feel, if it were already so.', 15),
      ],
    },
    {
      title: 'Coming back',
      kind: 'return',
      durationSec: 75,
      cues: [
        sayText(
          'It is time to come back. Remember where you are, and roughly what time it is.',
          7,
        ),
        sayText(
          'Breathe in a little more deeply. Curl your fingers and toes, and spread them wide.',
          9,
        ),
        sayText(
          'Stretch in any way you like. Open your eyes, and let them get used to the light.',
          12,
        ),
        sayText(
          'Sit for a moment before you stand. This yoga nidra is complete, and the next thing can begin slowly.',
          6,
        ),
      ],
    },
  ],
};

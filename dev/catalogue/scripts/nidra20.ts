import {BOAT_AT_DUSK} from '../artwork/landscapes';
import {sayText} from '../script';
import type {AudioScript} from '../script';
import {
  createBackRotation,
  createFrontRotation,
  createSideRotation,
} from './bodyRotation';
import {LISTENING_CAUTION} from './cautions';

export const NIDRA_20: AudioScript = {
  slug: 'nidra-20',
  id: '25f8a4d1-b03e-4769-8d12-4c7e9f60ab05',
  title: 'Rest for an aching body',
  category: 'nidra',
  mediaType: 'audio',
  description:
    'A yoga nidra for days when pain has worn you out. Nothing has to relax or go away. It ends beside a still lake at dusk.',
  props: 'a blanket and a few cushions',
  caution: LISTENING_CAUTION,
  focusTags: ['pain', 'sleep', 'stress'],
  publishedAt: '2026-10-13T09:00:00.000Z',
  illustration: BOAT_AT_DUSK,
  chapters: [
    {
      title: 'Settling',
      durationSec: 135,
      cues: [
        sayText(
          'Welcome. This yoga nidra is for a body that is tired, or aching. You do not have to be free of pain in order to rest.',
          4,
        ),
        sayText(
          'Choose the position that bothers you least. On your back, on your side, or in a chair.',
          10,
        ),
        sayText(
          'Wherever there is a gap, fill it with a cushion. Under the knees, between them, or beneath an arm.',
          14,
        ),
        sayText(
          'There is no prize for keeping still. Move when you need to, stop if you want to, and sleep if sleep comes.',
          8,
        ),
        sayText('Let your eyes close, if that feels all right.', 8),
        sayText(
          'Beneath you is the floor, and beneath the floor, the ground. It goes down a very long way, and it does not get tired of holding you.',
          20,
        ),
      ],
    },
    {
      title: 'Intention',
      durationSec: 60,
      cues: [
        sayText(
          'Ask yourself what you would most like to hear just now. Make it one short sentence.',
          8,
        ),
        sayText(
          'It could be, I am on my own side. Or simply, I am allowed to rest.',
          10,
        ),
        sayText('Repeat it inwardly, three times, in a friendly voice.', 18),
      ],
    },
    {
      title: 'Around the body',
      durationSec: 360,
      cues: [
        sayText(
          'Pain tends to take all the attention. Now every part of you gets a turn, and each turn is the same length. You can pass over any place you like.',
          5,
        ),
        ...createSideRotation('right', 3),
        ...createSideRotation('left', 3),
        ...createBackRotation(3),
        ...createFrontRotation(3),
        sayText(
          'All of you, together. The loud places, and the many quiet ones.',
          14,
        ),
      ],
    },
    {
      title: 'Breath',
      durationSec: 155,
      cues: [
        sayText(
          'Notice the breath, without improving it. If that is not restful for you, feel the weight of your body instead.',
          12,
        ),
        sayText(
          'Imagine that the breath comes in through the soles of your feet, and travels up to the top of your head.',
          8,
        ),
        sayText(
          'And that it leaves the same way, washing down, and out through the feet.',
          22,
        ),
        sayText(
          'Where it meets a sore place, it does not push. It flows around, as water goes around a stone.',
          28,
        ),
        sayText('Up through the body, and down again.', 26),
        sayText('Now let the breath go back to its own business.', 10),
      ],
    },
    {
      title: 'Opposites',
      durationSec: 155,
      cues: [
        sayText(
          'Find the part of you that feels heaviest. Let that heaviness spread, like sand settling.',
          18,
        ),
        sayText(
          'Now find the part that feels lightest. An eyelid, or a fingertip. Let that lightness spread.',
          18,
        ),
        sayText('Heavy and light, both here at the same time.', 15),
        sayText(
          'If you are willing, notice somewhere that is working hard. Just for one breath.',
          7,
        ),
        sayText(
          'Now notice somewhere that is at ease, however small. Stay here longer.',
          18,
        ),
        sayText(
          'Effort and ease, side by side. You are large enough for both.',
          22,
        ),
      ],
    },
    {
      title: 'Imagery',
      durationSec: 175,
      cues: [
        sayText(
          'Imagine that you are resting on the shore of a lake, at dusk, warmly wrapped. If another place suits you better, go there.',
          12,
        ),
        sayText(
          'The sun is low, between two hills. The sky is the shade of a ripe peach.',
          14,
        ),
        sayText(
          'Near the shore, a small wooden boat is tied up. It has finished its work for the day.',
          14,
        ),
        sayText(
          'The water holds every part of it, evenly. The boat does nothing at all to stay afloat.',
          20,
        ),
        sayText(
          'A ripple arrives. The boat lifts, lets it pass underneath, and settles.',
          20,
        ),
        sayText(
          'The ripples grow wider, and further apart. The first star appears in the water.',
          18,
        ),
        sayText('Let yourself be held, in just that way.', 24),
      ],
    },
    {
      title: 'Intention again',
      durationSec: 50,
      cues: [
        sayText(
          'Into this quiet, bring one kind sentence. Your own, or this one. I am allowed to rest.',
          8,
        ),
        sayText('Hear it three times, and let it stay with you.', 26),
      ],
    },
    {
      title: 'Coming back',
      kind: 'return',
      durationSec: 110,
      cues: [
        sayText(
          'Slowly, we will come back. Feel what you are resting on, and hear the sounds of the room.',
          10,
        ),
        sayText(
          'A body can be stiff after keeping still, so start small. One finger. Then a hand. Then a foot.',
          14,
        ),
        sayText('Let the movement grow, in whatever way feels good.', 14),
        sayText(
          'Open your eyes. If you are lying down, come up by way of your side, a little at a time.',
          20,
        ),
        sayText(
          'This yoga nidra is complete. However it went, you gave yourself some rest.',
          6,
        ),
      ],
    },
  ],
};

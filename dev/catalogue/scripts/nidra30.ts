import {COTTAGE_AT_NIGHT} from '../artwork/landscapes';
import {sayList, sayText} from '../script';
import type {AudioScript} from '../script';
import {
  createBackRotation,
  createFrontRotation,
  createSideRotation,
} from './bodyRotation';
import {LISTENING_CAUTION} from './cautions';

export const NIDRA_30: AudioScript = {
  slug: 'nidra-30',
  id: '6b1e9d35-c7f2-4a80-95d4-e83a0c27b606',
  title: 'Drifting towards sleep',
  category: 'nidra',
  mediaType: 'audio',
  description:
    'A long, slow yoga nidra for bedtime or a wakeful night. Travel around the body, count the breath down, and walk to a quiet cottage under the stars. Falling asleep on the way is welcome.',
  props: 'a pillow and a blanket',
  caution: LISTENING_CAUTION,
  focusTags: ['sleep', 'anxiety', 'stress'],
  publishedAt: '2026-10-20T09:00:00.000Z',
  illustration: COTTAGE_AT_NIGHT,
  chapters: [
    {
      title: 'Settling',
      durationSec: 210,
      cues: [
        sayText(
          'Welcome to yoga nidra. For the next half hour, all you need to do is rest, and half listen.',
          4,
        ),
        sayText(
          'Lie on your back, perhaps with a pillow under your knees. Or lie on your side, with the pillow between them. If lying down is not comfortable, a chair is just as good.',
          14,
        ),
        sayText(
          'Pull a blanket over you. The body cools as it grows still.',
          10,
        ),
        sayText(
          'See whether one small change would make you more comfortable. A fold in the pillow, or a different place for one hand.',
          12,
        ),
        sayText(
          'You can move whenever you need to. You can open your eyes, or stop, at any time. And if sleep comes, let it. You will not have missed anything.',
          8,
        ),
        sayText(
          'Let your eyes close, or leave them a little open, resting on nothing in particular.',
          10,
        ),
        sayText(
          'Listen for the most distant sound you can hear. There is no need to name it.',
          14,
        ),
        sayText(
          'Now a sound that is nearer, somewhere in the building, or in this room.',
          14,
        ),
        sayText('And nearer still, the small sound of your own breathing.', 14),
        sayText(
          'Feel the places where your body is held. Each time you breathe out, let them take a little more of your weight.',
          18,
        ),
      ],
    },
    {
      title: 'Intention',
      durationSec: 90,
      cues: [
        sayText(
          'This is a moment to choose an intention. A few kind words to take with you into the night.',
          6,
        ),
        sayText(
          'It might be, I have done enough for today. Or, I let myself be held. Or some words of your own.',
          16,
        ),
        sayText(
          'When you have your words, say them silently, three times, as slowly as you like.',
          22,
        ),
        sayText(
          'If no words came, resting is intention enough. Set it down now, somewhere near you.',
          10,
        ),
      ],
    },
    {
      title: 'Around the body',
      durationSec: 480,
      cues: [
        sayText(
          'We will travel around the body. As I name each place, notice it lightly, and then move on. Nothing needs to move, or even to relax.',
          4,
        ),
        sayText(
          'If a place is sore, or you would rather not visit it, pass it by. If you feel nothing there, that is fine too.',
          6,
        ),
        ...createSideRotation('right', 4),
        ...createSideRotation('left', 4),
        ...createBackRotation(4),
        ...createFrontRotation(4),
        ...sayList('Both legs together. Both arms together.', 6),
        sayText('The whole body, all at once, resting here.', 18),
      ],
    },
    {
      title: 'Breath',
      durationSec: 250,
      cues: [
        sayText(
          'Notice that your body is breathing. It has been doing this all along, without your help.',
          10,
        ),
        sayText(
          'If watching the breath makes you uneasy, rest your attention in your hands instead, and let my words go by.',
          8,
        ),
        sayText(
          'Feel the belly rise a little, and fall a little. Leave it just the size it is.',
          18,
        ),
        sayText(
          'At the end of each breath out, there may be a short, quiet gap. The next breath comes when it is ready.',
          20,
        ),
        sayText(
          'Begin to count the breaths backward, from twenty one. Rising, twenty one. Falling, twenty one.',
          3,
        ),
        sayText(
          'Rising, twenty. Falling, twenty. Carry on silently, at your own pace.',
          34,
        ),
        sayText(
          'If you lose your place, begin again from any number you like. There is no need to reach the end.',
          34,
        ),
        sayText(
          'Rising, and falling. Each number a little quieter than the last.',
          30,
        ),
        sayText(
          'Now let the counting go. The breath carries on by itself.',
          14,
        ),
      ],
    },
    {
      title: 'Opposites',
      durationSec: 240,
      cues: [
        sayText(
          'Invite a feeling of heaviness. The pleasant kind, that comes after a long day outdoors.',
          8,
        ),
        ...sayList(
          'The heels are heavy, and the legs. The hips are heavy. The shoulders, the arms, and the head.',
          7,
        ),
        sayText(
          'The whole body, making its own shape in the surface beneath it.',
          16,
        ),
        sayText(
          'Now invite lightness. The fingers are light, as though they were made of paper.',
          8,
        ),
        sayText(
          'The arms and legs are light. The whole body hardly presses down at all.',
          16,
        ),
        sayText(
          'See whether both can be here together. Heavy underneath, and light on top.',
          20,
        ),
        sayText(
          'Now find somewhere cool. Perhaps the air at your nostrils, or on your forehead. Let that coolness spread across your face.',
          16,
        ),
        sayText(
          'And find somewhere warm. Under your back, or inside your hands. Let that warmth spread, slowly, as far as it likes.',
          16,
        ),
        sayText(
          'Cool air, and a warm body. Both at once, with nothing to choose between them.',
          22,
        ),
      ],
    },
    {
      title: 'Imagery',
      durationSec: 260,
      cues: [
        sayText(
          'I will describe a place. You may see it, or only have a sense of it. Change anything you like, or go somewhere you like better.',
          7,
        ),
        sayText(
          'It is the end of a mild evening. You are on a level path through a meadow, and moving is easy.',
          12,
        ),
        sayText('The grass on either side still smells of the sun.', 13),
        sayText(
          'Above the hills, there is a thin moon. One star, and then, as you look, several more.',
          16,
        ),
        sayText(
          'A little way ahead is a small cottage, with a lamp in the window. It is yours for as long as you want it.',
          13,
        ),
        sayText(
          'By the door there is a wooden bench. Whatever you have been carrying today, you can leave it here. It will keep until morning.',
          18,
        ),
        sayText(
          'Inside, the room is warm. There is a rug under your feet, and a bed, already turned down.',
          14,
        ),
        sayText(
          'You lie down, and it fits you exactly. The cover has just the right weight.',
          18,
        ),
        sayText(
          'Through the window, the stars are moving, too slowly to see.',
          20,
        ),
        sayText('The lamp burns low. Nobody needs anything from you.', 28),
      ],
    },
    {
      title: 'Intention again',
      durationSec: 90,
      cues: [
        sayText(
          'If you chose some words at the start, let them drift back to you. Or borrow these. I have done enough for today.',
          8,
        ),
        sayText('Say them silently, three more times.', 22),
        sayText(
          'Now let even those words go. There is nothing left to follow.',
          14,
        ),
        sayText('Only resting.', 24),
      ],
    },
    {
      title: 'Coming back',
      kind: 'return',
      durationSec: 180,
      cues: [
        sayText(
          'If you would like to sleep, stay just as you are. Otherwise, we will begin, slowly, to come back.',
          10,
        ),
        sayText('Notice your breathing, and let it grow a little deeper.', 14),
        sayText(
          'Feel the surface under you, and the cloth against your skin. Remember the room, where the door is, and where the window is.',
          14,
        ),
        sayText('Move your thumbs across your fingertips. Move your toes.', 12),
        sayText(
          'Let your head roll a little, one way and then the other. Stretch, or yawn, if you want to.',
          16,
        ),
        sayText(
          'If you are lying down, bend your knees, and rest on one side for a few breaths.',
          20,
        ),
        sayText(
          'Let your eyes open. When you are ready, use your hands to help you sit up, and wait a moment before you stand.',
          18,
        ),
        sayText('This yoga nidra is complete. Go gently.', 6),
      ],
    },
  ],
};

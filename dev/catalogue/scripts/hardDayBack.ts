import * as overhead from '../poses/overhead';
import * as supine from '../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../script';
import type {VideoScript} from '../script';
import {MOVEMENT_CAUTION} from './cautions';

export const HARD_DAY_BACK: VideoScript = {
  slug: 'hard-day-back',
  id: '1f7a3c86-e095-4d21-8b4e-59c6d0a2f707',
  title: 'When your back is sore',
  category: 'hardday',
  mediaType: 'video',
  description:
    'Three very small movements and a rest, all lying down. You can do it on the floor or in bed.',
  props: 'a mat or your bed',
  caution: MOVEMENT_CAUTION,
  focusTags: ['back', 'pain'],
  publishedAt: '2026-11-03T09:00:00.000Z',
  poster: {pose: supine.KNEE_HUG.right, center: [-12, 28], width: 214},
  initialPose: supine.KNEES_BENT,
  chapters: [
    {
      title: 'Arriving',
      durationSec: 48,
      cues: [
        sayText(
          'On a sore day, a little is plenty. Lie on your back, on the floor or in bed, with your knees bent and your feet flat.',
          5,
        ),
        sayText(
          'If any movement makes things worse, leave it out, and just breathe.',
          3,
        ),
        holdPose(
          supine.HANDS_ON_BELLY,
          'Rest your hands on your belly. Let it be soft, and let one long breath go.',
          12,
        ),
      ],
    },
    {
      title: 'Tiny rocks',
      loads: ['back'],
      durationSec: 56,
      cues: [
        holdPose(
          supine.HANDS_ON_RIBS,
          'Lay your hands on your ribs, knees bent. We will rock the pelvis, so slightly that it hardly shows.',
          2,
        ),
        passPose(
          supine.PELVIS_TUCKED,
          'Breathe out, and let your lower back sink.',
        ),
        passPose(supine.HANDS_ON_RIBS, 'Breathe in, and let it go.'),
        passPose(supine.PELVIS_TUCKED, 'Out, and sink.'),
        passPose(supine.HANDS_ON_RIBS, 'In, and release.'),
        passPose(supine.PELVIS_TUCKED, 'Three more, in your own time.'),
        ...repeatPoses(2, supine.HANDS_ON_RIBS, supine.PELVIS_TUCKED),
        holdPose(supine.KNEES_BENT, 'And rest, with your arms beside you.', 5),
      ],
    },
    {
      title: 'One knee in',
      loads: ['hips'],
      durationSec: 76,
      cues: [
        holdPose(
          supine.KNEE_HUG.right,
          'Bring your right knee toward you, and hold it loosely. If that is too far today, leave the foot down.',
          7,
        ),
        sayText(
          'There is no need to pull. Breathe toward the back of your waist.',
          10,
        ),
        passPose(supine.KNEES_BENT, 'Set the foot down softly.'),
        holdPose(
          supine.KNEE_HUG.left,
          'Now bring in the left knee. It may want to stop in a different place.',
          8,
        ),
        sayText('Let your shoulders be heavy, and your jaw loose.', 10),
        holdPose(supine.KNEES_BENT, 'And set that foot down.', 4),
      ],
    },
    {
      title: 'Knee sway',
      loads: ['back'],
      durationSec: 52,
      cues: [
        holdPose(
          overhead.KNEES_BENT,
          'Here is the view from above. Your knees are bent, and your arms are a little way out.',
          2,
        ),
        passPose(
          overhead.SWAY.right,
          'Let both knees lean a little to the right.',
        ),
        passPose(overhead.KNEES_BENT, 'Back to the middle.'),
        passPose(overhead.SWAY.left, 'And a little to the left.'),
        passPose(
          overhead.SWAY.right,
          'Keep swaying, like a boat at its mooring.',
        ),
        ...repeatPoses(2, overhead.SWAY.left, overhead.SWAY.right),
        passPose(overhead.SWAY.left, 'Once more to the left.'),
        holdPose(overhead.KNEES_BENT, 'And come to the middle.', 5),
      ],
    },
    {
      title: 'Closing rest',
      kind: 'rest',
      durationSec: 68,
      cues: [
        holdPose(
          supine.HANDS_ON_BELLY,
          'Rest with your knees bent and your hands on your belly, or in any position that is kinder.',
          10,
        ),
        sayText('Your back has nothing to hold up just now.', 18),
        sayText(
          'Stay as long as you like. When you do get up, roll to your side first, and let your arms help. That was enough for today.',
          8,
        ),
      ],
    },
  ],
};

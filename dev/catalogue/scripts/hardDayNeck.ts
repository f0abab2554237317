import * as closeUp from '../poses/chairCloseUp';
import * as front from '../poses/chairFront';
import {holdPose, passPose, repeatPoses, sayText} from '../script';
import type {VideoScript} from '../script';
import {NECK_CAUTION} from './cautions';

export const HARD_DAY_NECK: VideoScript = {
  slug: 'hard-day-neck',
  id: 'c85d2e49-7f13-4b96-a0d8-3e1b74f9c508',
  title: 'When your neck is tight',
  category: 'hardday',
  mediaType: 'video',
  description:
    'Let your shoulders down and find a little easy movement, without stretching anything. Any chair will do, even the one at your desk.',
  props: 'a chair',
  caution: NECK_CAUTION,
  focusTags: ['neck', 'shoulders', 'pain', 'stress'],
  publishedAt: '2026-10-27T09:00:00.000Z',
  poster: {pose: closeUp.HANDS_ON_CHEST_AND_BELLY, center: [0, 97], width: 168},
  initialPose: front.SEATED,
  chapters: [
    {
      title: 'Arriving',
      durationSec: 52,
      cues: [
        sayText(
          'Sit with both feet on the floor, and your hands on your thighs. The figure moves like your reflection in a mirror.',
          4,
        ),
        sayText(
          'We will not stretch anything today. Stay where it feels easy, and stop if you feel dizzy.',
          4,
        ),
        holdPose(
          closeUp.SEATED,
          'Let your teeth come apart, and your tongue lie wide. Breathe out slowly, as though you were cooling a drink.',
          14,
        ),
      ],
    },
    {
      title: 'Lift and melt',
      loads: ['shoulders'],
      durationSec: 56,
      cues: [
        passPose(
          closeUp.SHRUG,
          'Breathe in, and lift your shoulders a little.',
        ),
        holdPose(closeUp.SEATED, 'Breathe out, and let them melt down.', 5),
        passPose(closeUp.SHRUG, 'Again, lift.'),
        holdPose(
          closeUp.SEATED,
          'And lower, more slowly than you think you need to.',
          4,
        ),
        passPose(closeUp.SHRUG, 'Twice more, with your breath.'),
        ...repeatPoses(1, closeUp.SEATED, closeUp.SHRUG),
        holdPose(
          closeUp.SEATED,
          'And let them stay down. Feel the weight of your elbows.',
          12,
        ),
      ],
    },
    {
      title: 'Small turns',
      loads: ['neck'],
      durationSec: 72,
      cues: [
        sayText(
          'Next, the head turns, only half as far as it could. If that is too much, move just your eyes.',
          3,
        ),
        holdPose(
          closeUp.HEAD_TURN.right,
          'Look to the right, and let your nose follow.',
          4,
        ),
        passPose(closeUp.SEATED, 'Come back to the middle.'),
        holdPose(
          closeUp.HEAD_TURN.left,
          'Look to the left, stopping before it pulls.',
          4,
        ),
        passPose(closeUp.SEATED, 'And back.'),
        passPose(
          closeUp.HEAD_TURN.right,
          'Twice more each way, nice and smooth.',
        ),
        ...repeatPoses(
          1,
          closeUp.SEATED,
          closeUp.HEAD_TURN.left,
          closeUp.SEATED,
          closeUp.HEAD_TURN.right,
          closeUp.SEATED,
          closeUp.HEAD_TURN.left,
        ),
        holdPose(closeUp.SEATED, 'Rest in the middle.', 6),
      ],
    },
    {
      title: 'Opening out',
      loads: ['shoulders'],
      durationSec: 56,
      cues: [
        holdPose(
          closeUp.FOREARMS_FORWARD,
          'Bend your elbows, as though you were carrying a tray. Keep them near your waist.',
          3,
        ),
        passPose(
          closeUp.FOREARMS_OUT,
          'Breathe in, and let your hands drift apart.',
        ),
        passPose(closeUp.FOREARMS_FORWARD, 'Breathe out, and bring them back.'),
        passPose(closeUp.FOREARMS_OUT, 'Carry on, widening across the chest.'),
        ...repeatPoses(2, closeUp.FOREARMS_FORWARD, closeUp.FOREARMS_OUT),
        passPose(closeUp.FOREARMS_FORWARD),
        holdPose(closeUp.SEATED, 'Let your hands come down.', 8),
      ],
    },
    {
      title: 'Closing rest',
      kind: 'rest',
      durationSec: 64,
      cues: [
        holdPose(
          closeUp.HANDS_ON_CHEST_AND_BELLY,
          'Rest one hand on your chest, and one on your belly. Let the breath go to the lower hand, so your neck has less to do.',
          22,
        ),
        holdPose(closeUp.SEATED, 'Let your hands return to your thighs.', 8),
        sayText(
          'Even one slow breath, with the shoulders dropping, is worth taking later on. Go gently.',
          8,
        ),
      ],
    },
  ],
};

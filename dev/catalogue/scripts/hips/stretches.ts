import type {Side} from '../../figure/pose';
import * as overhead from '../../poses/overhead';
import * as supine from '../../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript, Cue} from '../../script';

function createLegStretch(side: Side, holdText: string): Cue[] {
  const extension = {
    to: supine.LEG_RAISED[side],
    via: supine.LEG_HALF_RAISED[side],
  };
  const flexion = {
    to: supine.THIGH_HOLD[side],
    via: supine.LEG_HALF_RAISED[side],
  };
  return [
    holdPose(
      supine.THIGH_HOLD[side],
      `Lift your ${side} knee, and hold behind the thigh.`,
      4,
    ),
    passPose(extension, 'Send your heel up toward the ceiling.'),
    passPose(flexion, 'Let the knee bend, and do that once more.'),
    ...repeatPoses(1, extension, flexion),
    holdPose(extension, `Now lengthen, and stay. ${holdText}`, 12),
    passPose(supine.TOES_POINTED[side], 'Slowly point your toes.'),
    passPose(supine.LEG_RAISED[side], 'And draw them back toward you.'),
    passPose(supine.TOES_POINTED[side], 'Point.'),
    passPose(supine.LEG_RAISED[side], 'And draw back.'),
    passPose(flexion, 'Bend the knee.'),
  ];
}

export const STRETCHES: ChapterScript[] = [
  {
    title: 'Leg stretch',
    loads: ['hips', 'back'],
    durationSec: 180,
    cues: [
      sayText(
        'Start with both knees bent. This one is for the backs of the legs. If you feel tingling, or a thin, electric pull, bend the knee until it goes.',
        3,
      ),
      ...createLegStretch(
        'right',
        'The knee can be as bent as it likes. Look for a mild feeling, in the middle of the thigh.',
      ),
      holdPose(supine.KNEES_BENT, 'Lower the foot, and rest your arms.', 8),
      ...createLegStretch(
        'left',
        'Keep your head and shoulders heavy. This leg may have its own idea of how far to go.',
      ),
      holdPose(
        supine.KNEES_BENT,
        'Lower the foot, and feel both soles on the mat.',
        10,
      ),
    ],
  },
  {
    title: 'Figure four',
    loads: ['hips'],
    durationSec: 188,
    cues: [
      holdPose(
        overhead.KNEES_BENT,
        'Lie with your knees bent, for the outer hips. If you have been told not to cross your legs, rest here instead.',
        3,
      ),
      holdPose(
        overhead.FIGURE_FOUR.right,
        'Lay your right ankle on your left thigh, near the knee. Let the right knee fall open, under its own weight.',
        7,
      ),
      sayText(
        'To make it easier, have your left foot further away. If you feel it in the knee rather than the hip, come out.',
        14,
      ),
      sayText(
        'There is no need to press. Each time you breathe out, imagine the right buttock spreading on the mat.',
        20,
      ),
      holdPose(
        overhead.KNEES_BENT,
        'Uncross, and put the foot down. Notice what has changed, if anything.',
        9,
      ),
      holdPose(
        overhead.FIGURE_FOUR.left,
        'Lay your left ankle on your right thigh. Keep that foot gently awake, with the toes drawn back.',
        8,
      ),
      sayText(
        'Hips are rarely a matching pair. Let this one begin from where it is, and choose its own distance.',
        14,
      ),
      sayText(
        'Soften your belly, your hands, and the space between your eyebrows. Three more slow breaths.',
        20,
      ),
      holdPose(
        overhead.KNEES_BENT,
        'Uncross, and stand both feet on the mat.',
        10,
      ),
    ],
  },
];

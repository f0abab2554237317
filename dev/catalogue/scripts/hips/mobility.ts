import type {Side} from '../../figure/pose';
import * as overhead from '../../poses/overhead';
import * as supine from '../../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript, Cue} from '../../script';

function createHipCircles(side: Side): Cue[] {
  const near = overhead.CIRCLE_NEAR[side];
  const far = overhead.CIRCLE_FAR[side];
  const outward = overhead.CIRCLE_OUT[side];
  const inward = overhead.CIRCLE_IN[side];
  return [
    passPose(near, `Lift your ${side} knee over your hip.`),
    passPose({to: far, via: outward}, 'Circle it out to the side, and away.'),
    passPose(
      {to: near, via: inward},
      'Then in, and toward you, and keep going.',
    ),
    ...repeatPoses(2, {to: far, via: outward}, {to: near, via: inward}),
    passPose({to: far, via: inward}, 'Now circle the other way.'),
    passPose({to: near, via: outward}, 'Let the lower leg be loose.'),
    ...repeatPoses(2, {to: far, via: inward}, {to: near, via: outward}),
  ];
}

export const MOBILITY: ChapterScript[] = [
  {
    title: 'Hip circles',
    loads: ['hips'],
    durationSec: 152,
    cues: [
      holdPose(
        overhead.KNEES_BENT,
        'From above again, with both knees bent. One knee will draw circles, about the size of a dinner plate. If the leg feels heavy, steady it with a hand.',
        3,
      ),
      ...createHipCircles('right'),
      holdPose(
        overhead.KNEES_BENT,
        'Set the foot down. Most circles have a corner or two. Going slower is often all they need.',
        6,
      ),
      ...createHipCircles('left'),
      holdPose(
        overhead.KNEES_BENT,
        'Set the foot down, and notice any warmth, deep in the hips.',
        10,
      ),
    ],
  },
  {
    title: 'Knee openings',
    loads: ['hips'],
    durationSec: 108,
    cues: [
      sayText(
        'Have your knees bent, and your feet flat. One knee will open like the cover of a book, while the other keeps pointing at the ceiling.',
        3,
      ),
      passPose(
        overhead.KNEE_OPEN.right,
        'Breathe in, and let the right knee open.',
      ),
      passPose(overhead.KNEES_BENT, 'Breathe out, and bring it up.'),
      passPose(overhead.KNEE_OPEN.left, 'Breathe in, and open the left.'),
      passPose(overhead.KNEES_BENT, 'Breathe out, and up.'),
      sayText(
        'Stop at the point where your pelvis wants to roll along too. That may be quite soon.',
        2,
      ),
      passPose(overhead.KNEE_OPEN.right, 'Right knee.'),
      passPose(overhead.KNEES_BENT, 'Feel the inner thigh bring it back.'),
      passPose(overhead.KNEE_OPEN.left, 'Left knee.'),
      passPose(overhead.KNEES_BENT, 'And carry on, from side to side.'),
      ...repeatPoses(
        2,
        overhead.KNEE_OPEN.right,
        overhead.KNEES_BENT,
        overhead.KNEE_OPEN.left,
        overhead.KNEES_BENT,
      ),
      sayText(
        'Rest with both knees up. Check that your jaw has not been helping.',
        12,
      ),
    ],
  },
  {
    title: 'Side to side',
    loads: ['hips', 'back'],
    durationSec: 140,
    cues: [
      holdPose(
        overhead.FEET_WIDE,
        'With your knees bent, take your feet wide, toward the edges of the mat. If you feel this next one inside a knee, bring them nearer again.',
        3,
      ),
      passPose(overhead.WIDE_SWAY.right, 'Let both knees tip to the right.'),
      passPose(overhead.FEET_WIDE, 'Up through the middle.'),
      passPose(overhead.WIDE_SWAY.left, 'And over to the left.'),
      passPose(overhead.FEET_WIDE, 'Keep going, like tall grass in a breeze.'),
      ...repeatPoses(
        2,
        overhead.WIDE_SWAY.right,
        overhead.FEET_WIDE,
        overhead.WIDE_SWAY.left,
        overhead.FEET_WIDE,
      ),
      holdPose(
        overhead.WIDE_SWAY.right,
        'Tip to the right, and stay. Imagine your left knee reaching gently away from your left shoulder.',
        18,
      ),
      passPose(overhead.FEET_WIDE, 'Come up.'),
      holdPose(
        overhead.WIDE_SWAY.left,
        'Tip to the left, and stay. Breathe along your right side, from the ribs to the thigh.',
        18,
      ),
      passPose(overhead.FEET_WIDE, 'Come up again.'),
      holdPose(
        overhead.KNEES_BENT,
        'And bring your feet back in line with your hips.',
        6,
      ),
    ],
  },
  {
    title: 'Low bridges',
    loads: ['hips', 'back'],
    durationSec: 100,
    cues: [
      holdPose(
        supine.KNEES_BENT,
        'Hips like a little work, as well as a stretch. Have your knees bent, and take any cushion from under your head.',
        4,
      ),
      sayText(
        'We will lift just high enough to slide a book underneath. For an easier version, press your feet down, without lifting at all.',
        2,
      ),
      passPose(supine.LOW_BRIDGE, 'Press into your heels, and lift your hips.'),
      passPose(supine.KNEES_BENT, 'Lower slowly.'),
      passPose(supine.LOW_BRIDGE, 'Lift, and feel your buttocks do the work.'),
      passPose(supine.KNEES_BENT, 'Lower, and try three more.'),
      ...repeatPoses(3, supine.LOW_BRIDGE, supine.KNEES_BENT),
      holdPose(
        supine.LOW_BRIDGE,
        'If you have one more, lift and stay for two breaths. Share the weight evenly between your feet.',
        7,
      ),
      holdPose(
        supine.KNEES_BENT,
        'Come down, and let all the effort drain away.',
        12,
      ),
    ],
  },
];

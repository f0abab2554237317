import {getOppositeSide} from '../../figure/pose';
import type {Side} from '../../figure/pose';
import * as closeUp from '../../poses/chairCloseUp';
import * as front from '../../poses/chairFront';
import * as profile from '../../poses/chairSide';
import {holdPose, passPose, sayText} from '../../script';
import type {ChapterScript, Cue} from '../../script';

function createSideReach(side: Side, holdText: string): Cue[] {
  const via = front.SIDE_REACH_HALFWAY[side];
  return [
    holdPose(
      {to: front.SIDE_REACH[side], via},
      `Sweep your ${getOppositeSide(side)} arm up, and lean to the ${side}. ${holdText}`,
      11,
    ),
    holdPose(
      {to: front.ARMS_HANGING, via},
      'Come upright, and let the arm down.',
      4,
    ),
  ];
}

export const COOL_DOWN: ChapterScript[] = [
  {
    title: 'Side bends',
    loads: ['shoulders', 'back'],
    durationSec: 96,
    cues: [
      holdPose(
        front.ARMS_HANGING,
        'Let both arms hang beside the chair, and plant your feet.',
        3,
      ),
      passPose(front.SIDE_LEAN.right, 'Lean right, reaching toward the floor.'),
      passPose(front.ARMS_HANGING, 'Come up.'),
      passPose(front.SIDE_LEAN.left, 'Lean to the left.'),
      holdPose(
        front.ARMS_HANGING,
        'And up. Next we add an arm. If your shoulder would rather not, keep the arm low.',
        2,
      ),
      ...createSideReach('right', 'Breathe into the gaps between your ribs.'),
      ...createSideReach('left', 'Keep both hips heavy on the chair.'),
      holdPose(front.SEATED, 'Bring your hands to your thighs.', 7),
    ],
  },
  {
    title: 'Seated twist',
    loads: ['back', 'neck'],
    durationSec: 92,
    cues: [
      sayText(
        'Sit with both feet flat, and your knees pointing forward. Breathe in, and grow a little taller.',
        2,
      ),
      holdPose(
        front.TWIST.right,
        'Turn your chest to the right. Your left hand goes to your right thigh, and your right hand to the seat.',
        5,
      ),
      sayText('Let the ribs do the turning. Your head just comes along.', 11),
      holdPose(front.SEATED, 'Come back to the front.', 6),
      holdPose(
        front.TWIST.left,
        'Turn your chest to the left. Your right hand goes to your left thigh, and your left hand to the seat.',
        5,
      ),
      sayText('The hands only rest. If it is hard to breathe, turn less.', 11),
      holdPose(front.SEATED, 'And return to the front.', 7),
    ],
  },
  {
    title: 'Open and hug',
    loads: ['shoulders'],
    durationSec: 80,
    cues: [
      holdPose(
        closeUp.SEATED,
        'One last movement, for the place between your shoulder blades.',
        2,
      ),
      passPose(closeUp.ARMS_WIDE, 'Breathe in, and open your arms wide.'),
      holdPose(
        {to: closeUp.HUG.right, via: closeUp.HUG_HALFWAY},
        'Wrap them around you, with the right arm on top. Hold your shoulders, or your elbows, and breathe into your upper back.',
        16,
      ),
      passPose(
        {to: closeUp.ARMS_WIDE, via: closeUp.HUG_HALFWAY},
        'Open wide again.',
      ),
      holdPose(
        {to: closeUp.HUG.left, via: closeUp.HUG_HALFWAY},
        'And wrap, with the left arm on top. Hold yourself the way you would hold someone who has had a long day.',
        17,
      ),
      holdPose(closeUp.SEATED, 'Let your hands slide down to your lap.', 6),
    ],
  },
  {
    title: 'Closing rest',
    kind: 'rest',
    durationSec: 168,
    cues: [
      holdPose(
        profile.SEATED,
        'It is time to rest. Bring your head to the middle, and your hands to your thighs.',
        3,
      ),
      holdPose(
        profile.RECLINED,
        'Lean back, and let the chair hold you. Let your eyes close, if you like.',
        12,
      ),
      sayText(
        'Soften your forehead. The hinge of your jaw. The root of your tongue.',
        12,
      ),
      sayText(
        'Imagine a warm towel, laid across your shoulders. We will sit quietly under it for a while.',
        48,
      ),
      sayText(
        'Feel your feet on the floor. Notice how far your shoulders are from your ears.',
        9,
      ),
      holdPose(
        profile.SEATED,
        'Sit up gently, and when you are ready, look at something far away.',
        7,
      ),
      sayText(
        'Any one of these movements can be done by itself, in the middle of a busy day. Thank you for being here.',
        6,
      ),
    ],
  },
];

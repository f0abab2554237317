import {getOppositeSide} from '../../figure/pose';
import type {Side} from '../../figure/pose';
import {
  BIRD_DOG,
  BIRD_DOG_HALFWAY,
  CAT,
  CHILD,
  COW,
  LEG_BACK,
  ROCKED_BACK,
  TABLE,
} from '../../poses/allFours';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript, Cue} from '../../script';

function createReach(legSide: Side, holdText: string): Cue[] {
  const via = BIRD_DOG_HALFWAY[legSide];
  return [
    holdPose(
      {to: BIRD_DOG[legSide], via},
      `Reach your ${legSide} leg back, and your ${getOppositeSide(legSide)} arm forward. ${holdText}`,
      4,
    ),
    passPose({to: TABLE, via}, 'Bring the hand and the knee down.'),
  ];
}

export const KNEELING: ChapterScript[] = [
  {
    title: 'Cat and cow',
    loads: ['knees', 'back'],
    durationSec: 152,
    cues: [
      holdPose(
        TABLE,
        'Next we are on hands and knees. Roll to your side, and press yourself up, with no hurry. Put the blanket under your knees.',
        20,
      ),
      sayText(
        'Have your hands under your shoulders, and your knees under your hips. If kneeling does not suit you, sit on a chair, with your hands on your thighs.',
        8,
      ),
      holdPose(
        CAT,
        'Tuck your tail under, and let your back round up, with your head hanging.',
        3,
      ),
      holdPose(
        COW,
        'Now lift your tail, let your belly lower, and look a little way ahead.',
        3,
      ),
      passPose(CAT, 'Breathe out, and round.'),
      passPose(COW, 'Breathe in, and lengthen.'),
      passPose(CAT, 'Let the movement start at the tail.'),
      passPose(COW, 'The head is the last to hear about it.'),
      ...repeatPoses(3, CAT, COW),
      passPose(CAT, 'Press the floor away as you round.'),
      passPose(COW, 'Keep this half small, if it pinches.'),
      ...repeatPoses(2, CAT, COW),
      holdPose(
        TABLE,
        'Come back to a level spine, and take an ordinary breath.',
        7,
      ),
    ],
  },
  {
    title: 'Slow reaches',
    loads: ['knees', 'shoulders', 'back'],
    durationSec: 140,
    cues: [
      sayText(
        'Be on your hands and knees, with your fingers spread. If your wrists are tired, make soft fists. Imagine a cup of tea, standing on your lower back.',
        6,
      ),
      passPose(LEG_BACK.right, 'Slide your right foot back along the mat.'),
      passPose(TABLE, 'And bring the knee in.'),
      passPose(LEG_BACK.left, 'Slide your left foot back.'),
      passPose(TABLE, 'And in, then once more on each side.'),
      ...repeatPoses(1, LEG_BACK.right, TABLE, LEG_BACK.left, TABLE),
      sayText(
        'You can stay with those slides. Or, if you feel steady, try lifting the leg, along with the opposite arm.',
        3,
      ),
      ...createReach('right', 'Think long, rather than high.'),
      ...createReach('left', 'Keep looking at the floor.'),
      ...createReach('right', 'A wobble is just your body learning.'),
      ...createReach('left', 'Let the breath keep moving.'),
      sayText(
        'That was the hardest part. Take a full breath, and let it go.',
        5,
      ),
    ],
  },
  {
    title: 'Child’s pose',
    loads: ['knees', 'hips'],
    durationSec: 136,
    cues: [
      sayText(
        'From hands and knees, we will ease back toward the heels. Your knees can be as wide as your belly needs.',
        5,
      ),
      passPose(ROCKED_BACK, 'Breathe out, and rock your hips halfway back.'),
      passPose(TABLE, 'Breathe in, and come forward.'),
      passPose(ROCKED_BACK, 'Twice more, keeping your back long.'),
      ...repeatPoses(1, TABLE, ROCKED_BACK, TABLE),
      holdPose(
        CHILD,
        'Now sink back as far as is comfortable, and let your head come down. It can rest on the mat, or on your stacked hands.',
        8,
      ),
      sayText(
        'Your hips need not reach your heels. If your knees complain, lie curled on your side. It is the same shape.',
        16,
      ),
      sayText(
        'Feel the breath widen the back of your waist, and then let it settle.',
        24,
      ),
      holdPose(TABLE, 'Slowly, come back up to hands and knees.', 5),
    ],
  },
];

import * as overhead from '../../poses/overhead';
import * as supine from '../../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript} from '../../script';

export const WARM_UP: ChapterScript[] = [
  {
    title: 'Arriving',
    durationSec: 132,
    cues: [
      sayText(
        'Welcome. This whole practice is done lying on your back, with no kneeling. Have two cushions within reach.',
        4,
      ),
      sayText(
        'Bend your knees, and stand your feet on the mat, about as wide as your hips. If your chin tips up, put a cushion under your head.',
        10,
      ),
      sayText(
        'A mild, broad stretch is fine today. A pinch in the groin, or anything sharp, is a sign to make the movement smaller, or to leave it out.',
        6,
      ),
      holdPose(
        supine.HANDS_ON_BELLY,
        'Bring your hands to your belly. Feel it rise into them, and fall away.',
        16,
      ),
      sayText(
        'Notice the back of your pelvis on the mat. Does one side press down more than the other? There is nothing to correct.',
        14,
      ),
      sayText(
        'Picture each hip, a smooth ball in a deep cup. For the next half hour, they do not have to carry you anywhere.',
        14,
      ),
    ],
  },
  {
    title: 'Leg rolls',
    loads: ['hips'],
    durationSec: 140,
    cues: [
      holdPose(
        supine.REST,
        'Slide both legs out long, arms by your sides. If your back is not happy, put a cushion under your knees.',
        5,
      ),
      holdPose(
        overhead.LEGS_LONG,
        'Seen from above, your feet are a little wider than your hips.',
        3,
      ),
      passPose(overhead.LEGS_ROLLED_OUT, 'Let both legs roll outward.'),
      passPose(
        overhead.LEGS_ROLLED_IN,
        'Then roll them in, toes toward each other.',
      ),
      passPose(
        overhead.LEGS_ROLLED_OUT,
        'Out, from the very top of the thigh.',
      ),
      passPose(overhead.LEGS_ROLLED_IN, 'And in.'),
      passPose(overhead.LEGS_ROLLED_OUT, 'Keep going, like two rolling pins.'),
      ...repeatPoses(3, overhead.LEGS_ROLLED_IN, overhead.LEGS_ROLLED_OUT),
      holdPose(
        overhead.LEGS_LONG,
        'Pause with your toes pointing up. Next, one heel slides sideways, while the pelvis stays still.',
        3,
      ),
      passPose(overhead.LEG_OUT.right, 'Slide your right leg out to the side.'),
      passPose(overhead.LEGS_LONG, 'And draw it back.'),
      passPose(overhead.LEG_OUT.left, 'Slide your left leg out.'),
      passPose(overhead.LEGS_LONG, 'And back, then twice more on each side.'),
      ...repeatPoses(
        2,
        overhead.LEG_OUT.right,
        overhead.LEGS_LONG,
        overhead.LEG_OUT.left,
        overhead.LEGS_LONG,
      ),
      holdPose(
        overhead.LEGS_ROLLED_OUT,
        'Let your feet fall open, and rest.',
        10,
      ),
    ],
  },
  {
    title: 'Heel slides',
    loads: ['hips'],
    durationSec: 104,
    cues: [
      holdPose(
        supine.KNEES_BENT,
        'Lie with both knees bent, and your feet flat. Imagine a full bowl of water, balanced just below your navel.',
        5,
      ),
      passPose(
        supine.HEEL_SLIDE.right,
        'Breathe in, and slide your right heel away.',
      ),
      passPose(supine.KNEES_BENT, 'Breathe out, and draw it home.'),
      passPose(
        supine.HEEL_SLIDE.left,
        'Breathe in, and slide the left heel away.',
      ),
      passPose(supine.KNEES_BENT, 'Breathe out, and home.'),
      sayText(
        'See whether you can do that without spilling a drop. A stiff knee does not need to straighten all the way.',
        2,
      ),
      passPose(supine.HEEL_SLIDE.right, 'The right leg lengthens.'),
      passPose(supine.KNEES_BENT, 'And bends.'),
      passPose(supine.HEEL_SLIDE.left, 'Then the left.'),
      passPose(supine.KNEES_BENT, 'Two more rounds, with your own breath.'),
      ...repeatPoses(
        2,
        supine.HEEL_SLIDE.right,
        supine.KNEES_BENT,
        supine.HEEL_SLIDE.left,
        supine.KNEES_BENT,
      ),
      sayText('Pause with both feet down, and let your belly soften.', 10),
    ],
  },
  {
    title: 'Knee to chest',
    loads: ['hips'],
    durationSec: 176,
    cues: [
      sayText('Begin with both knees bent, and your feet on the mat.', 3),
      holdPose(
        supine.KNEE_HUG.right,
        'Draw your right knee in, and hold the shin. If the knee is tender, hold behind the thigh instead.',
        8,
      ),
      sayText(
        'If it pinches at the front, aim the knee a little wider, toward your shoulder.',
        10,
      ),
      holdPose(
        supine.KNEE_HUG_LONG.right,
        'If you like, slide your left leg long. You may feel the front of the left hip, which spends so much of the day folded.',
        20,
      ),
      passPose(supine.KNEE_HUG.right, 'Bend your left knee again.'),
      holdPose(
        supine.KNEES_BENT,
        'Lower your right foot. Take a moment to compare the two sides.',
        8,
      ),
      holdPose(
        supine.KNEE_HUG.left,
        'Draw your left knee in. Let your arms do the holding, so that the leg can be a passenger.',
        8,
      ),
      sayText(
        'The knee drifts away a little as you breathe in, and nearer as you breathe out.',
        10,
      ),
      holdPose(
        supine.KNEE_HUG_LONG.left,
        'Slide your right leg long, if that suited you before. Let the back of that thigh grow heavy, whether or not it reaches the mat.',
        20,
      ),
      passPose(supine.KNEE_HUG.left, 'Bend your right knee.'),
      holdPose(supine.KNEES_BENT, 'And lower your left foot.', 8),
    ],
  },
];

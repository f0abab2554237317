import * as supine from '../../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript} from '../../script';

const ARM_RAISE = {to: supine.ARMS_OVERHEAD, via: supine.ARMS_VERTICAL};
const ARM_RETURN = {to: supine.KNEES_BENT, via: supine.ARMS_VERTICAL};

export const WARM_UP: ChapterScript[] = [
  {
    title: 'Arriving',
    durationSec: 136,
    cues: [
      sayText(
        'Welcome. Lie on your back with your knees bent, and your feet flat, a little apart. Keep a folded blanket nearby.',
        10,
      ),
      sayText(
        'Everything here is an invitation. Move about two thirds as far as you could. If pain turns sharp, or travels down a leg, stop, and rest in this position.',
        7,
      ),
      sayText(
        'Notice which parts of your back touch the mat. The shoulder blades, the ribs, the back of the pelvis.',
        10,
      ),
      sayText(
        'There may be a small gap behind your waist. It belongs there.',
        9,
      ),
      holdPose(
        supine.HANDS_ON_BELLY,
        'Rest your hands on your belly. When a back is sore, the belly often holds on. See whether it can let the breath in.',
        16,
      ),
      sayText('Let each breath out be unhurried, all the way to its end.', 16),
    ],
  },
  {
    title: 'Pelvic rocking',
    loads: ['back'],
    durationSec: 112,
    cues: [
      holdPose(
        supine.HANDS_ON_RIBS,
        'With your knees bent, lay your hands on your ribs. We will rock the pelvis, and it stays on the mat the whole time.',
        3,
      ),
      holdPose(
        supine.PELVIS_ARCHED,
        'Tip your pelvis toward your feet, so that the gap behind your waist grows.',
        3,
      ),
      holdPose(
        supine.PELVIS_TUCKED,
        'Now tip it toward your head, so that your lower back meets the mat.',
        3,
      ),
      passPose(supine.PELVIS_ARCHED, 'Breathe in, and arch a little.'),
      passPose(supine.PELVIS_TUCKED, 'Breathe out, and flatten.'),
      passPose(supine.PELVIS_ARCHED, 'Carry on, with your own breath.'),
      ...repeatPoses(2, supine.PELVIS_TUCKED, supine.PELVIS_ARCHED),
      holdPose(
        supine.HANDS_ON_RIBS,
        'Pause a moment. One direction may feel kinder than the other. You can do more of that one, and less of the other.',
        2,
      ),
      passPose(supine.PELVIS_ARCHED, 'Begin again, with half the effort.'),
      ...repeatPoses(2, supine.PELVIS_TUCKED, supine.PELVIS_ARCHED),
      passPose(supine.PELVIS_TUCKED, 'Last one.'),
      holdPose(
        supine.KNEES_BENT,
        'Settle halfway between the two, and let your arms come down.',
        10,
      ),
    ],
  },
  {
    title: 'Knees to chest',
    loads: ['back', 'hips'],
    durationSec: 152,
    cues: [
      holdPose(
        supine.KNEE_HUG.right,
        'Bring your right knee toward your chest. Hold the shin, or the back of the thigh, and leave your left foot standing.',
        9,
      ),
      sayText(
        'Let your head stay heavy. Imagine breathing into the right side of your lower back.',
        14,
      ),
      holdPose(supine.KNEES_BENT, 'Put the foot back on the mat.', 4),
      holdPose(
        supine.KNEE_HUG.left,
        'Bring your left knee in. Hold it as lightly as you would hold a sleeping cat, with your shoulders soft.',
        9,
      ),
      sayText(
        'Now the breath goes to the left side, between the ribs and the pelvis.',
        15,
      ),
      holdPose(
        supine.BOTH_KNEES_IN,
        'Let the right knee join it, with a hand on each. If both is too much, carry on with one at a time.',
        3,
      ),
      passPose(
        supine.BOTH_KNEES_AWAY,
        'Breathe in, and let the knees drift away.',
      ),
      passPose(supine.BOTH_KNEES_IN, 'Breathe out, and draw them nearer.'),
      passPose(supine.BOTH_KNEES_AWAY, 'Away and back, like a slow tide.'),
      ...repeatPoses(2, supine.BOTH_KNEES_IN, supine.BOTH_KNEES_AWAY),
      passPose(supine.BOTH_KNEES_IN),
      passPose(supine.KNEE_HUG.right, 'Lower your left foot.'),
      holdPose(supine.KNEES_BENT, 'And then your right.', 9),
    ],
  },
  {
    title: 'Steady middle',
    loads: ['back', 'shoulders'],
    durationSec: 120,
    cues: [
      sayText(
        'Have your knees bent, and your arms down. Now the limbs move, while the back stays quiet. Firm your lower belly a little, as if doing up a snug button.',
        3,
      ),
      passPose(
        supine.KNEE_LIFT.right,
        'Breathe out, and float your right knee up.',
      ),
      passPose(supine.KNEES_BENT, 'Breathe in, and land without a sound.'),
      passPose(
        supine.KNEE_LIFT.left,
        'Breathe out, and float the left knee up.',
      ),
      holdPose(
        supine.KNEES_BENT,
        'And land. If your back arches, or you hold your breath, lift only the heel.',
        2,
      ),
      passPose(supine.KNEE_LIFT.right, 'Right leg, and keep changing sides.'),
      ...repeatPoses(
        1,
        supine.KNEES_BENT,
        supine.KNEE_LIFT.left,
        supine.KNEES_BENT,
        supine.KNEE_LIFT.right,
        supine.KNEES_BENT,
        supine.KNEE_LIFT.left,
      ),
      holdPose(
        supine.KNEES_BENT,
        'Both feet down. Now the arms, only as far as your shoulders enjoy.',
        3,
      ),
      passPose(ARM_RAISE, 'Breathe in, and sweep them up and over.'),
      passPose(ARM_RETURN, 'Breathe out, and bring them back.'),
      passPose(ARM_RAISE, 'Again, keeping your ribs on the mat.'),
      passPose(ARM_RETURN, 'And back, then twice more.'),
      ...repeatPoses(2, ARM_RAISE, ARM_RETURN),
      sayText('Rest, and let your belly go completely soft.', 8),
    ],
  },
];

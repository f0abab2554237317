import * as overhead from '../../poses/overhead';
import * as supine from '../../poses/supine';
import {holdPose, sayText} from '../../script';
import type {ChapterScript} from '../../script';

export const COOL_DOWN: ChapterScript[] = [
  {
    title: 'Butterfly',
    loads: ['hips'],
    durationSec: 140,
    cues: [
      holdPose(
        overhead.FEET_TOGETHER,
        'With your knees bent, bring your feet together. Put a cushion beside each hip, ready to catch your thighs.',
        12,
      ),
      holdPose(
        overhead.BUTTERFLY,
        'Let both knees open, and the soles of your feet meet. The cushions should take the weight, so that nothing is left hanging.',
        14,
      ),
      sayText(
        'If the stretch is strong, move your feet further away, or bring your knees back up.',
        18,
      ),
      sayText(
        'Let each breath travel all the way down, into the bowl of the pelvis.',
        28,
      ),
      holdPose(
        overhead.FEET_TOGETHER,
        'Slowly bring your knees together. Your hands can help, if you like.',
        10,
      ),
    ],
  },
  {
    title: 'Closing rest',
    kind: 'rest',
    durationSec: 240,
    cues: [
      holdPose(
        supine.KNEES_BENT,
        'It is time to rest. Come out of whatever you were doing, slowly, and lie on your back.',
        5,
      ),
      holdPose(
        supine.REST,
        'Let your legs slide long, or keep them bent. Cushions under the knees can feel very good here.',
        16,
      ),
      sayText(
        'Let your feet fall where they fall. Let the thigh bones sink toward the floor.',
        20,
      ),
      sayText(
        'Feel the back of your pelvis. Perhaps it lies a little wider now. Perhaps it is just the same.',
        16,
      ),
      sayText(
        'I will be quiet for a minute, and I will tell you when it is time to move.',
        46,
      ),
      sayText('Let your breath deepen. Move your toes, and your fingers.', 10),
      holdPose(
        supine.KNEES_BENT,
        'Bend your knees, and find the mat with your feet.',
        10,
      ),
      sayText(
        'When you want to get up, roll to one side first, and take your time. Notice how your first few steps feel. Thank you for being here.',
        8,
      ),
    ],
  },
];

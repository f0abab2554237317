import * as overhead from '../../poses/overhead';
import * as supine from '../../poses/supine';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript} from '../../script';

export const COOL_DOWN: ChapterScript[] = [
  {
    title: 'Slow bridges',
    loads: ['back', 'hips', 'neck'],
    durationSec: 152,
    cues: [
      holdPose(
        supine.KNEES_BENT,
        'Make your way onto your back, taking all the time you need. Bend your knees, with your feet flat, and nothing under your head.',
        20,
      ),
      passPose(
        supine.LOW_BRIDGE,
        'Press your feet down, and lift your hips a little.',
      ),
      passPose(supine.KNEES_BENT, 'And lower them.'),
      passPose(supine.LOW_BRIDGE, 'Breathe in, and lift.'),
      passPose(supine.KNEES_BENT, 'Breathe out, and lower.'),
      sayText(
        'That height is plenty, and you can keep to it. If you go higher, keep the weight on your shoulder blades, and your face toward the ceiling.',
        3,
      ),
      passPose(supine.BRIDGE, 'Press down, and let the hips float up.'),
      passPose(supine.KNEES_BENT, 'Roll down, ribs first and tail last.'),
      passPose(supine.BRIDGE, 'Up, sending your knees toward your toes.'),
      passPose(supine.KNEES_BENT, 'And down, then three more if you like.'),
      ...repeatPoses(3, supine.BRIDGE, supine.KNEES_BENT),
      holdPose(
        supine.BRIDGE,
        'Lift one last time, and stay for two breaths. Let your legs do the work.',
        9,
      ),
      holdPose(
        supine.KNEES_BENT,
        'Come down softly. Wait until you feel the muscles let go.',
        16,
      ),
    ],
  },
  {
    title: 'Easy twist',
    loads: ['back', 'hips'],
    durationSec: 160,
    cues: [
      holdPose(
        overhead.KNEES_BENT,
        'Now we look from above. Lie on your back with your knees bent, and your arms a little away from your sides.',
        5,
      ),
      passPose(overhead.SWAY.right, 'Sway both knees a little to the right.'),
      passPose(overhead.SWAY.left, 'And across to the left.'),
      passPose(
        overhead.SWAY.right,
        'Let the floor rub the back of your pelvis.',
      ),
      ...repeatPoses(
        1,
        overhead.SWAY.left,
        overhead.SWAY.right,
        overhead.SWAY.left,
      ),
      holdPose(
        overhead.KNEES_BENT,
        'Come to the middle. You can go on swaying, or try a longer stay.',
        2,
      ),
      holdPose(
        overhead.TWIST.right,
        'Lower your knees to the right, and let your head roll a little to the left. The blanket can go under your knees, to bring the floor nearer.',
        10,
      ),
      sayText('Keep both shoulders down, and breathe into your left ribs.', 16),
      holdPose(
        overhead.KNEES_BENT,
        'Breathe out, and bring your knees and head back.',
        5,
      ),
      holdPose(
        overhead.TWIST.left,
        'Lower your knees to the left, and let your head roll a little to the right. Give this side the same support, even if it goes further.',
        10,
      ),
      sayText('Let the right side of your waist fill, and empty.', 16),
      holdPose(
        overhead.KNEES_BENT,
        'Come back to the middle, and let your spine find its line.',
        7,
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
        'Now we rest. From wherever you are, come gently onto your back, or onto your side if that is kinder.',
        15,
      ),
      holdPose(
        supine.REST,
        'Lengthen your legs, if your back is happy to. You could roll the blanket under your knees, or spread it over you.',
        18,
      ),
      sayText(
        'Let the mat have your heels, and your calves. Your pelvis. Your ribs. The weight of your head.',
        24,
      ),
      sayText(
        'The long muscles on either side of your spine are off duty. I will leave you in quiet for about a minute.',
        47,
      ),
      sayText(
        'Notice the room again. Notice how your back feels now, without needing it to be any particular way.',
        10,
      ),
      holdPose(
        supine.KNEES_BENT,
        'Slide your feet in, and let your knees bend.',
        9,
      ),
      sayText(
        'If one movement felt especially good, remember it for a harder day. Get up by way of your side, whenever you are ready. Thank you for taking this time.',
        8,
      ),
    ],
  },
];

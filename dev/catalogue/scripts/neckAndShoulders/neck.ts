import * as closeUp from '../../poses/chairCloseUp';
import * as profileCloseUp from '../../poses/chairSideCloseUp';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript} from '../../script';

export const NECK: ChapterScript[] = [
  {
    title: 'Chin glides',
    loads: ['neck'],
    durationSec: 88,
    cues: [
      holdPose(
        profileCloseUp.SEATED,
        'Sit tall, and look straight ahead. This movement is very small.',
        2,
      ),
      holdPose(
        profileCloseUp.CHIN_BACK,
        'Glide your head straight back, like a drawer closing, to make a slight double chin.',
        2,
      ),
      passPose(profileCloseUp.SEATED, 'And let it go.'),
      passPose(profileCloseUp.CHIN_BACK, 'Glide back, with your jaw loose.'),
      passPose(profileCloseUp.SEATED, 'Release, and try three more.'),
      ...repeatPoses(3, profileCloseUp.CHIN_BACK, profileCloseUp.SEATED),
      holdPose(
        profileCloseUp.CHIN_DOWN,
        'Now nod, and let your chin lower toward your chest. Halfway is fine. Take two breaths into the back of your neck.',
        12,
      ),
      holdPose(profileCloseUp.SEATED, 'Slowly bring your head up.', 7),
    ],
  },
  {
    title: 'Head turns',
    loads: ['neck'],
    durationSec: 108,
    cues: [
      holdPose(
        closeUp.SEATED,
        'Face forward, with your chin level. Imagine a wide horizon, and take in all of it as you turn.',
        2,
      ),
      passPose(closeUp.HEAD_TURN.right, 'Breathe out, and turn to the right.'),
      passPose(closeUp.SEATED, 'Breathe in, to the middle.'),
      passPose(closeUp.HEAD_TURN.left, 'Breathe out, and turn to the left.'),
      passPose(closeUp.SEATED, 'Back to the middle, and carry on.'),
      ...repeatPoses(
        2,
        closeUp.HEAD_TURN.right,
        closeUp.SEATED,
        closeUp.HEAD_TURN.left,
        closeUp.SEATED,
      ),
      holdPose(
        closeUp.HEAD_TURN.right,
        'Turn to the right, and stay, a little short of your limit. Leave your left shoulder behind.',
        9,
      ),
      passPose(closeUp.SEATED, 'Come back.'),
      holdPose(
        closeUp.HEAD_TURN.left,
        'Turn to the left, and stay. It is quite usual for one side to go further than the other.',
        9,
      ),
      holdPose(closeUp.SEATED, 'And come back to the middle.', 7),
    ],
  },
  {
    title: 'Ear to shoulder',
    loads: ['neck'],
    durationSec: 180,
    cues: [
      sayText(
        'Sit facing forward. The weight of your head is all the stretch you need here, so there is no pulling.',
        2,
      ),
      holdPose(
        closeUp.HEAD_TILT.right,
        'Let your right ear tip toward your right shoulder. Keep your nose pointing ahead.',
        9,
      ),
      holdPose(
        closeUp.HEAD_TILT_ARM_DOWN.right,
        'For a little more, let your left arm hang. If the fingers tingle, bring the hand back to your lap.',
        15,
      ),
      holdPose(
        closeUp.SEATED,
        'Bring your hand back, and float your head up.',
        7,
      ),
      holdPose(
        closeUp.HEAD_TILT.left,
        'Let your left ear tip toward your left shoulder. The shoulder need not come up to meet it.',
        9,
      ),
      holdPose(
        closeUp.HEAD_TILT_ARM_DOWN.left,
        'If you like, let your right arm hang. Breathe along the slope, from your ear to your shoulder.',
        15,
      ),
      holdPose(closeUp.SEATED, 'Bring the hand back, and the head up.', 7),
      holdPose(
        closeUp.DIAGONAL_NOD.right,
        'Turn a little to the right, and look down, as if into a shirt pocket. You may feel this behind the left side of your neck.',
        14,
      ),
      holdPose(closeUp.SEATED, 'Come up slowly.', 4),
      holdPose(
        closeUp.DIAGONAL_NOD.left,
        'Turn a little to the left, and look down into the other pocket. Let your right shoulder blade slide down your back.',
        14,
      ),
      holdPose(
        closeUp.SEATED,
        'Come up, and notice the space on both sides of your neck.',
        9,
      ),
    ],
  },
];

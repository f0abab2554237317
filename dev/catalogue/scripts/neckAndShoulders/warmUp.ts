import * as closeUp from '../../poses/chairCloseUp';
import * as profile from '../../poses/chairSide';
import * as profileCloseUp from '../../poses/chairSideCloseUp';
import {holdPose, passPose, repeatPoses, sayText} from '../../script';
import type {ChapterScript} from '../../script';

const FORWARD_AND_UP = {
  to: profileCloseUp.SHOULDERS_UP,
  via: profileCloseUp.SHOULDERS_FORWARD,
};
const BACK_AND_DOWN = {
  to: profileCloseUp.SEATED,
  via: profileCloseUp.SHOULDERS_BACK,
};
const BACK_AND_UP = {
  to: profileCloseUp.SHOULDERS_UP,
  via: profileCloseUp.SHOULDERS_BACK,
};
const FORWARD_AND_DOWN = {
  to: profileCloseUp.SEATED,
  via: profileCloseUp.SHOULDERS_FORWARD,
};
const ARM_RAISE = {to: profile.ARMS_RAISED, via: profile.ARMS_FORWARD};
const ARM_RETURN = {to: profile.SEATED, via: profile.ARMS_FORWARD};

export const WARM_UP: ChapterScript[] = [
  {
    title: 'Arriving',
    durationSec: 104,
    cues: [
      sayText(
        'Welcome. Sit a little way forward on your chair, with your feet flat, and your hands on your thighs.',
        6,
      ),
      sayText(
        'Feel the two bones you are sitting on. Let your spine grow up from there, and your head balance on top.',
        8,
      ),
      sayText(
        'Necks prefer to be asked, rather than told. Keep every movement easy. If you feel dizzy, or anything travels down an arm, stop and rest.',
        4,
      ),
      holdPose(
        closeUp.SEATED,
        'When the figure faces you, follow it as you would a mirror.',
        3,
      ),
      holdPose(
        closeUp.HANDS_ON_CHEST_AND_BELLY,
        'Put one hand on your chest, and one on your belly. Notice which moves more.',
        10,
      ),
      sayText(
        'Invite the breath down toward the lower hand, so that your shoulders need not lift it.',
        15,
      ),
      holdPose(closeUp.SEATED, 'Let your hands come back to your thighs.', 4),
    ],
  },
  {
    title: 'Shoulder rolls',
    loads: ['shoulders'],
    durationSec: 92,
    cues: [
      passPose(closeUp.SHRUG, 'Breathe in, and lift both shoulders.'),
      passPose(closeUp.SEATED, 'Sigh out, and let them down.'),
      passPose(closeUp.SHRUG, 'Once more, up toward your ears.'),
      holdPose(
        closeUp.SEATED,
        'And down, like putting down two bags of shopping.',
        4,
      ),
      holdPose(
        profileCloseUp.SEATED,
        'Now we make it a circle. It can be as small as a coin.',
        2,
      ),
      passPose(FORWARD_AND_UP, 'Roll your shoulders forward and up.'),
      passPose(BACK_AND_DOWN, 'Then back and down, and keep circling.'),
      ...repeatPoses(2, FORWARD_AND_UP, BACK_AND_DOWN),
      passPose(BACK_AND_UP, 'Change direction, back and up.'),
      passPose(FORWARD_AND_DOWN, 'Forward and down.'),
      ...repeatPoses(2, BACK_AND_UP, FORWARD_AND_DOWN),
      sayText('Let them come to rest, wherever they land.', 10),
    ],
  },
  {
    title: 'Upper back',
    loads: ['back', 'neck'],
    durationSec: 88,
    cues: [
      holdPose(
        profile.SEATED,
        'Sit with your hands on your thighs. A neck has an easier time when the back below it joins in.',
        2,
      ),
      holdPose(
        profile.ROUNDED,
        'Slide your hands toward your knees, round your back, and look at your lap.',
        3,
      ),
      holdPose(
        profile.ARCHED,
        'Slide them back, and lift your chest, with the back of your neck long.',
        3,
      ),
      passPose(profile.ROUNDED, 'Breathe out, and round.'),
      passPose(profile.ARCHED, 'Breathe in, and lift.'),
      passPose(profile.ROUNDED, 'Feel the shoulder blades slide apart.'),
      passPose(profile.ARCHED, 'Your head can stay level, if you prefer.'),
      ...repeatPoses(3, profile.ROUNDED, profile.ARCHED),
      holdPose(
        profile.SEATED,
        'Find the place in between, where sitting takes the least effort.',
        12,
      ),
    ],
  },
  {
    title: 'Arm reaches',
    loads: ['shoulders'],
    durationSec: 104,
    cues: [
      holdPose(
        profile.ARMS_FORWARD,
        'Reach both arms forward, a little below your shoulders.',
        3,
      ),
      passPose(profile.ELBOWS_BACK, 'Draw your elbows back, past your waist.'),
      passPose(profile.ARMS_FORWARD, 'Breathe out, and reach.'),
      passPose(
        profile.ELBOWS_BACK,
        'Breathe in, and draw back, shoulders low.',
      ),
      ...repeatPoses(3, profile.ARMS_FORWARD, profile.ELBOWS_BACK),
      holdPose(
        profile.SEATED,
        'Rest your hands. Next the arms go higher. If a shoulder catches, stay below that point.',
        4,
      ),
      passPose(ARM_RAISE, 'Breathe in, and float your arms up.'),
      passPose(ARM_RETURN, 'Breathe out, and let them sink.'),
      passPose(ARM_RAISE, 'Up, as though through warm water.'),
      passPose(ARM_RETURN, 'And down, then twice more.'),
      ...repeatPoses(2, ARM_RAISE, ARM_RETURN),
      sayText('Let your thighs take the whole weight of your arms.', 10),
    ],
  },
];

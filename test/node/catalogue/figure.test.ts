import {SEAT_HEIGHT} from '../../../dev/catalogue/drawing/backdrops';
import {solvePose} from '../../../dev/catalogue/figure/contacts';
import {createBothSides} from '../../../dev/catalogue/figure/mirror';
import {interpolateMovement, SIDES} from '../../../dev/catalogue/figure/pose';
import {
  addVector,
  getDistance,
  lerpVector,
} from '../../../dev/catalogue/figure/vector';
import {hashValue} from '../../../dev/catalogue/files';
import {HANDS_ON_CHEST_AND_BELLY} from '../../../dev/catalogue/poses/chairCloseUp';
import {VIDEO_SCRIPTS} from '../../../dev/catalogue/scripts';
import {listTransitions} from './support';

// Heights of joint centres in centimetres, when the body part rests on a surface.
const WRIST_HEIGHT = 2.5;
const KNEE_HEIGHT = 5.2;
const PELVIS_HEIGHT = 10;

/** Asymmetric resting positions, which need no second side. */
const SINGLE_SIDED_POSES = [HANDS_ON_CHEST_AND_BELLY];
const FRACTIONS = Array.from({length: 21}, (_, index) => index / 20);
const TRANSITIONS = VIDEO_SCRIPTS.flatMap(listTransitions);

function sampleTransition({from, movement, text}) {
  const isDissolve = from.scene !== movement.to.scene;
  const fractions = isDissolve ? [] : FRACTIONS.slice(0, -1);
  const poses = [
    ...fractions.map(fraction => interpolateMovement(from, movement, fraction)),
    movement.to,
  ];
  const skeletons = poses.map(solvePose);
  return poses.flatMap((pose, index) =>
    SIDES.map(side => ({
      label: `${pose.scene}, ${side} side: ${text}`,
      scene: pose.scene,
      side,
      isTargetPose: pose === movement.to,
      skeleton: skeletons[index],
      previousSkeleton: skeletons[Math.max(0, index - 1)],
      arm: {...pose[`${side}Arm`], ...skeletons[index].arms[side]},
      leg: {...pose[`${side}Leg`], ...skeletons[index].legs[side]},
    })),
  );
}

const DISTINCT_TRANSITIONS = new Map(
  TRANSITIONS.toReversed().map(transition => [
    hashValue([transition.from, transition.movement]),
    transition,
  ]),
);
const SAMPLES = [...DISTINCT_TRANSITIONS.values()].flatMap(sampleTransition);

/** Asserts that `getError` is at most `tolerance` centimetres for all `samples`. */
function expectWithinTolerance(samples, tolerance, getError) {
  expect(samples.length).toBeGreaterThan(0);
  const violations = samples
    .map(sample => [sample.label, getError(sample)])
    .filter(([, error]) => Number.isNaN(error) || error > tolerance);
  expect(Object.fromEntries(violations)).toEqual({});
}

function getDistanceToLeg(point, {root, middle, end}) {
  const bonePoints = FRACTIONS.flatMap(fraction => [
    lerpVector(root, middle, fraction),
    lerpVector(middle, end, fraction),
  ]);
  return Math.min(
    ...bonePoints.map(bonePoint => getDistance(point, bonePoint)),
  );
}

describe('throughout every scripted movement', () => {
  test('a hand on the floor stays on the floor', () => {
    const samples = SAMPLES.filter(({arm}) => arm.contact === 'floor');
    expectWithinTolerance(samples, 0.5, ({arm}) =>
      Math.abs(arm.end[1] - WRIST_HEIGHT),
    );
  });

  test('a planted foot does not slide', () => {
    const samples = SAMPLES.filter(({leg}) => leg.contact === 'floor');
    expectWithinTolerance(samples, 0.5, ({leg}) =>
      getDistance(leg.end, leg.ankle),
    );
  });

  test('a planted ankle is within a heel of the floor', () => {
    const samples = SAMPLES.filter(({leg}) => leg.contact === 'floor');
    expectWithinTolerance(samples, 6.5, ({leg}) => leg.end[1]);
  });

  test('a kneeling knee stays on the floor', () => {
    const samples = SAMPLES.filter(
      ({scene, leg}) => scene === 'allFours' && leg.contact === 'floor',
    );
    expectWithinTolerance(samples, 0.5, ({leg}) =>
      Math.abs(leg.middle[1] - KNEE_HEIGHT),
    );
  });

  test('a seated pelvis stays on the chair', () => {
    const samples = SAMPLES.filter(({scene}) => scene.startsWith('chair'));
    expectWithinTolerance(samples, 1, ({leg}) =>
      Math.abs(leg.root[1] - PELVIS_HEIGHT - SEAT_HEIGHT),
    );
  });

  test('a hand on the chair touches the seat with its fingertips', () => {
    const samples = SAMPLES.filter(({arm}) => arm.contact === 'seat');
    expectWithinTolerance(samples, 1.5, ({arm}) =>
      Math.abs(addVector(arm.end, arm.tipDirection, 15)[1] - SEAT_HEIGHT),
    );
  });

  test('a hand placed on a leg ends within a thigh radius of the bone', () => {
    const samples = SAMPLES.filter(
      ({arm, isTargetPose}) => isTargetPose && arm.contact === 'leg',
    );
    expectWithinTolerance(samples, 11, ({arm, skeleton}) =>
      Math.min(
        ...SIDES.map(side => getDistanceToLeg(arm.end, skeleton.legs[side])),
      ),
    );
  });

  test('no joint sinks into the floor', () => {
    expectWithinTolerance(SAMPLES, 0.5, ({arm, leg, skeleton}) => {
      const joints = [arm.middle, arm.end, leg.middle, leg.end, skeleton.head];
      return WRIST_HEIGHT - Math.min(...joints.map(joint => joint[1]));
    });
  });

  test('no elbow or knee flips between consecutive samples', () => {
    expectWithinTolerance(SAMPLES, 12, ({arm, leg, side, previousSkeleton}) =>
      Math.max(
        getDistance(arm.middle, previousSkeleton.arms[side].middle),
        getDistance(leg.middle, previousSkeleton.legs[side].middle),
      ),
    );
  });
});

test('the limb that a cue names first is the one that moves', () => {
  const mismatches = TRANSITIONS.filter(({text, from, movement}) => {
    const match = text.match(
      /^[^.]*?\b(right|left) (arm|leg|knee|foot|heel|ankle)\b/i,
    );
    if (!match) {
      return false;
    }
    const limbs = match[2] === 'arm' ? 'arms' : 'legs';
    const [start, end] = [from, movement.to].map(
      pose => solvePose(pose)[limbs][match[1].toLowerCase()],
    );
    return (
      getDistance(start.middle, end.middle) + getDistance(start.end, end.end) <
      10
    );
  });
  expect(mismatches.map(({text}) => text)).toEqual([]);
});

describe.each(VIDEO_SCRIPTS)('$slug', ({chapters}) => {
  const listPoses = chapter =>
    chapter.cues.flatMap(cue => cue.movement?.to ?? []);

  test('does every one-sided pose on the other side in the same chapter', () => {
    const oneSidedChapters = chapters.filter(chapter => {
      const hashes = listPoses(chapter).map(hashValue);
      return listPoses(chapter).some(
        pose =>
          !SINGLE_SIDED_POSES.includes(pose) &&
          !hashes.includes(hashValue(createBothSides(pose).left)),
      );
    });
    expect(oneSidedChapters.map(chapter => chapter.title)).toEqual([]);
  });

  test('marks exactly the kneeling chapters as loading the knees', () => {
    expect(
      chapters.map(chapter => chapter.loads?.includes('knees') ?? false),
    ).toEqual(
      chapters.map(chapter =>
        listPoses(chapter).some(pose => pose.scene === 'allFours'),
      ),
    );
  });
});

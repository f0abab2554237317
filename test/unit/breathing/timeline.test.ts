import {describeRhythm} from '../../../src/constants/breathingText';
import {
  getCircleState,
  getCount,
  getRemainingSec,
  getSegment,
} from '../../../src/domain/breathing/guidance';
import {getNearestLengthSec} from '../../../src/domain/breathing/options';
import {getPhases} from '../../../src/domain/breathing/techniques';
import {
  createTimeline,
  LEAD_IN_MS,
} from '../../../src/domain/breathing/timeline';
import {buildRhythm} from '../../support/breathing/rhythms';

const toElapsedMs = breathingSec => LEAD_IN_MS + breathingSec * 1000;

const boxTimeline = createTimeline(buildRhythm('box'), 60);
const sighTimeline = createTimeline(buildRhythm('sigh'), 60);

describe('phases', () => {
  test.each([
    ['box', 'quicker', [3, 3, 3, 3]],
    ['box', 'usual', [4, 4, 4, 4]],
    ['box', 'slower', [5, 5, 5, 5]],
    ['4-7-8', 'quicker', [3, 5, 6]],
    ['4-7-8', 'usual', [4, 7, 8]],
    ['4-7-8', 'slower', [5, 9, 10]],
    ['sigh', 'quicker', [2, 1, 5]],
    ['sigh', 'usual', [2.5, 1, 6.5]],
    ['sigh', 'slower', [3, 1, 8]],
  ])('%s at the %s pace lasts %j seconds', (techniqueId, pace, expected) => {
    const phases = getPhases(buildRhythm(techniqueId, {pace}));
    expect(phases.map(phase => phase.seconds)).toEqual(expected);
  });

  test.each([
    ['box', ['inhale', 'exhale']],
    ['4-7-8', ['inhale', 'exhale']],
    ['sigh', ['inhale', 'secondInhale', 'exhale']],
  ])('%s without holds is %j', (techniqueId, expected) => {
    const phases = getPhases(buildRhythm(techniqueId, {areHoldsSkipped: true}));
    expect(phases.map(phase => phase.kind)).toEqual(expected);
  });

  test('the description follows the pace and holds', () => {
    const rhythm = buildRhythm('4-7-8', {
      pace: 'quicker',
      areHoldsSkipped: true,
    });
    expect(describeRhythm(rhythm)).toMatch(/^In\s3 · out\s6$/);
  });
});

describe('timeline', () => {
  test.each([
    ['box', 60, 60],
    ['box', 180, 188],
    ['box', 300, 300],
    ['4-7-8', 60, 76],
    ['4-7-8', 180, 182],
    ['4-7-8', 300, 300],
    ['sigh', 60, 60],
    ['sigh', 180, 180],
    ['sigh', 300, 300],
  ])(
    '%s completes at %i s and ends at %i s',
    (techniqueId, lengthSec, endSec) => {
      expect(createTimeline(buildRhythm(techniqueId), lengthSec)).toMatchObject(
        {
          completionMs: toElapsedMs(lengthSec),
          endMs: toElapsedMs(endSec),
        },
      );
    },
  );

  test('4-7-8 rests for 30 s after every fourth breath, or until the length finishes', () => {
    const {segments} = createTimeline(buildRhythm('4-7-8'), 300);
    expect(segments.filter(segment => segment.kind === 'rest')).toMatchObject([
      {startMs: toElapsedMs(76), endMs: toElapsedMs(106)},
      {startMs: toElapsedMs(182), endMs: toElapsedMs(212)},
      {startMs: toElapsedMs(288), endMs: toElapsedMs(300)},
    ]);
  });

  test('the lead-in lasts 3 s', () => {
    expect(getSegment(boxTimeline, 2999).kind).toBe('leadIn');
    expect(getSegment(boxTimeline, 3000).kind).toBe('inhale');
  });

  test('the lead-in does not reduce the remaining time', () => {
    const remaining = [0, 3000, 4000, 63_000, 70_000].map(elapsedMs =>
      getRemainingSec(boxTimeline, elapsedMs),
    );
    expect(remaining).toEqual([60, 60, 59, 0, 0]);
  });

  test('a phase with an odd half second lengthens its first count', () => {
    const counts = [3.5, 4.9, 5, 9.9].map(seconds =>
      getCount(sighTimeline, toElapsedMs(seconds)),
    );
    expect(counts).toEqual([6, 6, 5, 1]);
  });
});

describe('circle', () => {
  const getSize = (timeline, seconds) =>
    getCircleState(timeline, toElapsedMs(seconds)).size;
  const getSpeed = (timeline, seconds) =>
    (getSize(timeline, seconds + 0.005) - getSize(timeline, seconds - 0.005)) /
    0.01;

  test('an in-breath eases in and out', () => {
    const peakSpeed = getSpeed(boxTimeline, 2);
    expect(getSpeed(boxTimeline, 0.1)).toBeLessThan(peakSpeed / 10);
    expect(getSpeed(boxTimeline, 3.9)).toBeLessThan(peakSpeed / 10);
  });

  test('the sigh stops between its two rises', () => {
    expect(getSpeed(sighTimeline, 1.25)).toBeGreaterThan(0.4);
    expect(getSpeed(sighTimeline, 2.5)).toBeLessThan(0.01);
    expect(getSpeed(sighTimeline, 3)).toBeGreaterThan(0.4);
  });

  test('a hold shimmers at a constant size', () => {
    expect(getCircleState(boxTimeline, toElapsedMs(4))).toEqual({
      size: 1,
      shimmer: 0,
    });
    expect(getCircleState(boxTimeline, toElapsedMs(6))).toEqual({
      size: 1,
      shimmer: 1,
    });
  });

  test.each([-16, 1_000_000])(
    'the size is 0 at %i ms, outside the timeline',
    elapsedMs => {
      expect(getCircleState(boxTimeline, elapsedMs).size).toBe(0);
    },
  );
});

test.each([
  [1, 60],
  [120, 60],
  [121, 180],
  [300, 300],
  [3600, 300],
])('a session of %i s selects a length of %i s', (durationSec, expected) => {
  expect(getNearestLengthSec(durationSec)).toBe(expected);
});

import fc from 'fast-check';
import {
  getCircleState,
  getCount,
  getNextChangeMs,
  getRemainingSec,
  getSegment,
} from '../../../src/domain/breathing/guidance';
import {pauseRun, resumeRun, startRun} from '../../../src/domain/breathing/run';
import {getBreathSec} from '../../../src/domain/breathing/techniques';
import {
  createTimeline,
  LEAD_IN_MS,
} from '../../../src/domain/breathing/timeline';
import {
  lengthArbitrary,
  rhythmArbitrary,
} from '../../support/breathing/rhythms';

const FRAME_MS = 1000 / 60;

/** A break that is paused before it completes, and resumed at any pace, with or without holds. */
const interruptionArbitrary = fc
  .tuple(rhythmArbitrary, rhythmArbitrary, lengthArbitrary, fc.noBias(fc.nat()))
  .map(([rhythm, changes, lengthSec, offsetMs]) => {
    const timeline = createTimeline(rhythm, lengthSec);
    const paused = pauseRun(
      startRun(timeline, 0),
      offsetMs % timeline.completionMs,
    );
    const resumed = resumeRun(
      paused,
      {...changes, techniqueId: rhythm.techniqueId},
      1_000_000,
    );
    return {lengthSec, paused, resumed};
  });

const timelineArbitrary = fc.oneof(
  fc
    .tuple(rhythmArbitrary, lengthArbitrary)
    .map(([rhythm, lengthSec]) => createTimeline(rhythm, lengthSec)),
  interruptionArbitrary.map(({resumed}) => resumed.timeline),
);

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), {seed: 478, numRuns: 200});
}

/** Samples a frame across each boundary, and frames throughout each segment. */
function getLargestSizeStep(timeline) {
  const getSize = timeMs => getCircleState(timeline, timeMs).size;
  const steps = timeline.segments
    .flatMap(({startMs, endMs}) =>
      Array.from(
        {length: 11},
        (_, index) => startMs + ((endMs - startMs) * index) / 10,
      ),
    )
    .map(timeMs =>
      Math.abs(getSize(timeMs + FRAME_MS / 2) - getSize(timeMs - FRAME_MS / 2)),
    );
  return Math.max(...steps);
}

/** The `[startMs, endMs]` between each two consecutive updates. */
function listUpdateIntervals(timeline) {
  const intervals = [];
  for (let timeMs = 0; timeMs < timeline.endMs; timeMs = intervals.at(-1)[1]) {
    intervals.push([timeMs, getNextChangeMs(timeline, timeMs)]);
  }
  return intervals;
}

test('the size changes by less than 1% a frame', () => {
  assertProperty(timelineArbitrary, timeline => {
    expect(getLargestSizeStep(timeline)).toBeLessThan(0.01);
  });
});

test('the shimmer has faded by the end of every segment', () => {
  assertProperty(timelineArbitrary, timeline => {
    const shimmers = timeline.segments.map(
      ({endMs}) => getCircleState(timeline, endMs - 1).shimmer,
    );
    expect(Math.max(...shimmers)).toBeCloseTo(0);
  });
});

test('guidance ends on empty lungs', () => {
  assertProperty(timelineArbitrary, timeline => {
    expect(getCircleState(timeline, timeline.endMs).size).toBe(0);
  });
});

test('guidance ends within one breath after the completion', () => {
  assertProperty(
    fc.tuple(rhythmArbitrary, lengthArbitrary),
    ([rhythm, lengthSec]) => {
      const {completionMs, endMs} = createTimeline(rhythm, lengthSec);
      expect(endMs).toBeGreaterThanOrEqual(completionMs);
      expect(endMs).toBeLessThan(completionMs + getBreathSec(rhythm) * 1000);
    },
  );
});

test('4-7-8 never has more than four consecutive breaths', () => {
  assertProperty(
    fc.tuple(rhythmArbitrary, lengthArbitrary),
    ([rhythm, lengthSec]) => {
      const {segments} = createTimeline(
        {...rhythm, techniqueId: '4-7-8'},
        lengthSec,
      );
      const kinds = segments
        .map(({kind}) => kind)
        .filter(kind => kind === 'inhale' || kind === 'rest');
      expect(kinds.join('')).not.toContain('inhale'.repeat(5));
    },
  );
});

test('updates are at least 500 ms apart', () => {
  assertProperty(timelineArbitrary, timeline => {
    const durations = listUpdateIntervals(timeline).map(
      ([startMs, endMs]) => endMs - startMs,
    );
    expect(Math.min(...durations)).toBeGreaterThanOrEqual(500);
  });
});

test('no displayed value changes between updates', () => {
  assertProperty(timelineArbitrary, timeline => {
    const getDisplay = timeMs =>
      [
        getSegment(timeline, timeMs).kind,
        getCount(timeline, timeMs),
        getRemainingSec(timeline, timeMs),
      ].join();
    const staleIntervals = listUpdateIntervals(timeline).filter(
      ([startMs, endMs]) => getDisplay(startMs) !== getDisplay(endMs - 0.01),
    );
    expect(staleIntervals).toEqual([]);
  });
});

test('the count is never less than 1', () => {
  assertProperty(timelineArbitrary, timeline => {
    const counts = listUpdateIntervals(timeline).map(([startMs]) =>
      getCount(timeline, startMs),
    );
    expect(Math.min(...counts)).toBe(1);
  });
});

test('resuming starts from the size at the pause', () => {
  assertProperty(interruptionArbitrary, ({paused, resumed}) => {
    expect(getCircleState(resumed.timeline, 0).size).toBe(
      getCircleState(paused.timeline, paused.elapsedMs).size,
    );
  });
});

test('resuming leads in to an in-breath from empty lungs', () => {
  assertProperty(interruptionArbitrary, ({resumed}) => {
    expect(getSegment(resumed.timeline, LEAD_IN_MS)).toMatchObject({
      kind: 'inhale',
      startSize: 0,
    });
  });
});

test('the time breathed around a pause is the chosen length, plus less than 1 s', () => {
  assertProperty(interruptionArbitrary, ({lengthSec, paused, resumed}) => {
    const beforeMs = Math.max(paused.elapsedMs - LEAD_IN_MS, 0);
    const afterMs = resumed.timeline.completionMs - LEAD_IN_MS;
    expect(Math.floor((beforeMs + afterMs) / 1000)).toBe(lengthSec);
  });
});

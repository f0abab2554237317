import {
  getCount,
  getRemainingSec,
  getSegment,
} from '../../../src/domain/breathing/guidance';
import {
  createTimeline,
  LEAD_IN_MS,
} from '../../../src/domain/breathing/timeline';
import {createBreathingRunner} from '../../../src/services/breathing/breathingRunner';
import {jumpClock} from '../../support/breathing/jumpClock';
import {buildRhythm} from '../../support/breathing/rhythms';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

const advanceSeconds = seconds => jest.advanceTimersByTime(seconds * 1000);

/** Returns at the start of the first in-breath. */
function startRunner(techniqueId, lengthSec = 60) {
  const runner = createBreathingRunner();
  const rhythm = buildRhythm(techniqueId);
  const onComplete = jest.fn();
  const cues = [];
  runner.subscribeToCues(cue => cues.push(cue));
  runner.start(createTimeline(rhythm, lengthSec), onComplete);
  jest.advanceTimersByTime(LEAD_IN_MS);
  return {runner, rhythm, onComplete, cues};
}

function getDisplay(runner) {
  const {timeline, elapsedMs} = runner.getRun();
  return {
    kind: getSegment(timeline, elapsedMs).kind,
    count: getCount(timeline, elapsedMs),
    remainingSec: getRemainingSec(timeline, elapsedMs),
  };
}

describe('completion', () => {
  test.each([
    ['4-7-8', 60],
    ['box', 180],
  ])('%s is reported at exactly %i s, once', (techniqueId, lengthSec) => {
    const {onComplete} = startRunner(techniqueId, lengthSec);
    jest.advanceTimersByTime(lengthSec * 1000 - 1);
    expect(onComplete).not.toHaveBeenCalled();
    advanceSeconds(60);
    expect(onComplete.mock.calls).toEqual([[0]]);
  });

  test.each([
    ['4-7-8', 60, 76],
    ['box', 180, 188],
  ])('%s for %i s finishes at %i s', (techniqueId, lengthSec, endSec) => {
    const {runner} = startRunner(techniqueId, lengthSec);
    jest.advanceTimersByTime(endSec * 1000 - 1);
    expect(runner.getRun().status).toBe('running');
    jest.advanceTimersByTime(1);
    expect(runner.getRun().status).toBe('finished');
  });

  test('a reset at 59 s reports nothing', () => {
    const {runner, onComplete} = startRunner('box');
    advanceSeconds(59);
    runner.reset();
    advanceSeconds(60);
    expect(onComplete).not.toHaveBeenCalled();
  });

  test.each(['pause', 'reset'])(
    '%s reports a completion whose timer is overdue',
    method => {
      const {runner, onComplete} = startRunner('4-7-8');
      advanceSeconds(59);
      jumpClock(3000);
      runner[method]();
      expect(onComplete.mock.calls).toEqual([[2000]]);
    },
  );
});

describe('cues', () => {
  test('a box cycle has one for each phase', () => {
    const {cues} = startRunner('box');
    advanceSeconds(15);
    expect(cues).toEqual(['inhale', 'hold', 'exhale', 'hold']);
  });

  test('a minute of the sigh has six breaths and one finish', () => {
    const {cues} = startRunner('sigh');
    advanceSeconds(120);
    expect(cues).toEqual([
      ...Array(6).fill(['inhale', 'inhale', 'exhale']).flat(),
      'finish',
    ]);
  });

  test('a rest has none', () => {
    const {cues} = startRunner('4-7-8', 180);
    advanceSeconds(105);
    expect(cues).toEqual(Array(4).fill(['inhale', 'hold', 'exhale']).flat());
  });

  test('pausing and resuming repeat none', () => {
    const {runner, rhythm, cues} = startRunner('box');
    runner.pause();
    runner.resume(rhythm);
    expect(cues).toEqual(['inhale']);
  });
});

describe('after a stall from 15 s to 21 s of box breathing', () => {
  function stallRunner() {
    const context = startRunner('box');
    advanceSeconds(15);
    context.cues.length = 0;
    jumpClock(6000);
    context.runner.advance();
    return context;
  }

  test('the hold has 3 s left', () => {
    const {runner} = stallRunner();
    expect(getDisplay(runner)).toEqual({
      kind: 'holdFull',
      count: 3,
      remainingSec: 39,
    });
  });

  test('missed cues are dropped, and the next is on time', () => {
    const {cues} = stallRunner();
    advanceSeconds(3);
    expect(cues).toEqual(['exhale']);
  });
});

describe('pausing', () => {
  test('neither the pause nor the new lead-in counts', () => {
    const {runner, rhythm} = startRunner('box');
    advanceSeconds(10);
    runner.pause();
    advanceSeconds(600);
    runner.resume(rhythm);
    jest.advanceTimersByTime(LEAD_IN_MS);
    expect(getDisplay(runner)).toEqual({
      kind: 'inhale',
      count: 4,
      remainingSec: 50,
    });
  });

  test('a round of 4-7-8 continues from the interrupted breath', () => {
    const {runner, rhythm} = startRunner('4-7-8', 180);
    advanceSeconds(3 * 19 + 2);
    runner.pause();
    runner.resume(rhythm);
    jest.advanceTimersByTime(LEAD_IN_MS + 19_000);
    expect(getDisplay(runner).kind).toBe('rest');
  });

  test('a pause after the completion finishes without a cue', () => {
    const {runner, cues} = startRunner('4-7-8');
    advanceSeconds(65);
    runner.pause();
    expect(runner.getRun().status).toBe('finished');
    expect(cues).not.toContain('finish');
  });

  test('no timer runs while paused', () => {
    startRunner('box').runner.pause();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a change of the wall clock has no effect', () => {
  const {runner} = startRunner('box');
  jest.setSystemTime(Date.now() + 3_600_000);
  advanceSeconds(1);
  expect(getDisplay(runner).remainingSec).toBe(59);
});

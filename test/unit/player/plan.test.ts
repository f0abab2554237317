import {DEFAULT_OPTIONS} from '../../../src/domain/playback/options';
import {findWarnedChapter} from '../../../src/domain/playback/painWarning';
import {
  convertToElapsed,
  convertToPosition,
  createPlan,
} from '../../../src/domain/playback/plan';
import {MEDITATION, NIDRA, PRACTICE} from '../../support/player/sessions';

function buildPlan(session, excludedChapterKeys = [], ending = 'return') {
  return createPlan(session, {...DEFAULT_OPTIONS, excludedChapterKeys, ending});
}

test('a session without chapters plays whole', () => {
  expect(buildPlan(MEDITATION)).toMatchObject({
    lengthSec: 600,
    isCropped: false,
  });
});

test('the length omits excluded chapters', () => {
  expect(buildPlan(PRACTICE, ['Kneeling#0']).lengthSec).toBe(2100);
});

test('excluding the last chapter crops the media', () => {
  expect(buildPlan(PRACTICE, ['Closing rest#0'])).toMatchObject({
    endSec: 2400,
    isCropped: true,
  });
});

test('exclusions that leave nothing are ignored', () => {
  const keys = ['Settling#0', 'Body#0', 'Imagery#0', 'Stillness#0'];
  expect(buildPlan(NIDRA, keys, 'sleep').lengthSec).toBe(1620);
});

test('a nidra without a return stage has one ending', () => {
  expect(buildPlan({...NIDRA, chapters: undefined}, [], 'sleep')).toMatchObject(
    {endSec: 1800, endsInSleep: false},
  );
});

test('chapters cover the media once, whatever their stored times and titles', () => {
  const chapters = [20, 100, 100, 700].map(startSec => ({
    startSec,
    title: 'Rest',
  }));
  expect(buildPlan({...MEDITATION, chapters}).chapters).toMatchObject([
    {key: 'Rest#0', startSec: 0, endSec: 100},
    {key: 'Rest#2', startSec: 100, endSec: 600},
  ]);
});

test('going back 15 s passes over an excluded chapter', () => {
  const plan = buildPlan(PRACTICE, ['Kneeling#0']);
  expect(convertToPosition(plan, convertToElapsed(plan, 905) - 15)).toBe(290);
});

test.each([
  [289, ['knees'], [], undefined],
  [290, ['knees'], [], 'Kneeling'],
  [310, ['knees'], [], 'Kneeling'],
  [311, ['knees'], [], undefined],
  [290, ['back'], [], undefined],
  [290, ['knees'], ['Kneeling#0'], undefined],
  [290, ['back'], ['Kneeling#0'], 'Bridges'],
])(
  'at %i s with pain in %j and %j excluded, the warning is for %s',
  (positionSec, areas, keys, expected) => {
    expect(
      findWarnedChapter(buildPlan(PRACTICE, keys), positionSec, areas)?.title,
    ).toBe(expected);
  },
);

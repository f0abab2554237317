import fc from 'fast-check';
import {filterSessions} from '../../../src/domain/libraryFilter';
import {recommendSession} from '../../../src/domain/recommendation';
import {FOCUS_TAGS} from '../../../src/domain/session';
import {PROPERTY_OPTIONS} from '../../support/app/arbitraries';
import {buildAnswers, buildListedSession} from '../../support/app/builders';

const ANSWERS = buildAnswers({
  reasons: ['stress'],
  painAreas: ['back'],
  minutesAvailable: 15,
});
const NEWEST = '2026-12-31T00:00:00.000Z';

describe('recommendSession', () => {
  test('an empty catalogue has no recommendation', () => {
    expect(recommendSession([], ANSWERS)).toBeNull();
  });

  test('a match that fits exactly beats a longer match', () => {
    const fitting = buildListedSession({
      focusTags: ['stress'],
      durationSec: 900,
    });
    const longer = buildListedSession({
      focusTags: ['back', 'stress'],
      durationSec: 901,
    });
    expect(recommendSession([longer, fitting], ANSWERS)).toEqual({
      session: fitting,
      matchedTag: 'stress',
    });
  });

  test('a pain area beats a reason', () => {
    const forBack = buildListedSession({focusTags: ['back']});
    const forStress = buildListedSession({
      focusTags: ['stress'],
      publishedAt: NEWEST,
    });
    expect(recommendSession([forStress, forBack], ANSWERS).session).toBe(
      forBack,
    );
  });

  test('with no match, the newest session is returned with no tag, whatever its length', () => {
    const newest = buildListedSession({publishedAt: NEWEST, durationSec: 3600});
    expect(recommendSession([buildListedSession(), newest], ANSWERS)).toEqual({
      session: newest,
      matchedTag: null,
    });
  });

  test('the recommendation matches an answer whenever any session does', () => {
    const sessionArbitrary = fc
      .record({
        focusTags: fc.subarray([...FOCUS_TAGS], {maxLength: 2}),
        durationSec: fc.integer({min: 60, max: 3600}),
      })
      .map(buildListedSession);
    const isMatch = session =>
      session.focusTags.includes('back') ||
      session.focusTags.includes('stress');
    fc.assert(
      fc.property(fc.array(sessionArbitrary, {minLength: 1}), sessions => {
        expect(isMatch(recommendSession(sessions, ANSWERS).session)).toBe(
          sessions.some(isMatch),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('filterSessions', () => {
  const ANY_MEDITATION = {
    category: 'meditation',
    durationRange: 'any',
    focusTag: 'any',
  };

  test.each([
    [610, 'short'],
    [660, 'medium'],
    [1200, 'medium'],
    [1260, 'long'],
  ])('a session of %i s is in the %s range', (durationSec, durationRange) => {
    expect(
      filterSessions([buildListedSession({durationSec})], {
        ...ANY_MEDITATION,
        durationRange,
      }),
    ).toHaveLength(1);
  });

  test('a session must pass all three conditions', () => {
    const expected = buildListedSession({focusTags: ['sleep']});
    const sessions = [
      expected,
      {...expected, category: 'nidra'},
      {...expected, durationSec: 1800},
      {...expected, focusTags: ['pain']},
    ];
    expect(
      filterSessions(sessions, {
        ...ANY_MEDITATION,
        durationRange: 'short',
        focusTag: 'sleep',
      }),
    ).toEqual([expected]);
  });
});

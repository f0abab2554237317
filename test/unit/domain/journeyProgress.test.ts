import fc from 'fast-check';
import {JOURNEY_MODULES} from '../../../src/domain/journey';
import {getJourneyProgress} from '../../../src/domain/journeyProgress';
import {PROPERTY_OPTIONS} from '../../support/app/arbitraries';
import {buildListedSession} from '../../support/app/builders';

/** Returns each step's lock by session id. `idsByModule` lists the session ids of each module. */
function getLocks(idsByModule: string[][], completedIds: string[]) {
  const steps = idsByModule.flatMap((ids, moduleIndex) =>
    ids.map((id, index) => ({
      id,
      sessionId: id,
      order: index + 1,
      moduleId: JOURNEY_MODULES[moduleIndex].id,
    })),
  );
  const sessions = new Map(
    steps.map(({id}) => [id, buildListedSession({id, title: id})]),
  );
  const progress = getJourneyProgress(
    steps.reverse(),
    sessions,
    new Set(completedIds),
  );
  return Object.fromEntries(
    progress.flatMap(module => module.steps).map(step => [step.id, step.lock]),
  );
}

test('at the start, only the first step is open', () => {
  expect(getLocks([['a', 'b'], ['c']], [])).toEqual({
    a: null,
    b: {kind: 'step', title: 'a'},
    c: {kind: 'module', title: 'Presence'},
  });
});

test('a module stays locked until every step of the previous one is complete', () => {
  expect(getLocks([['a', 'b'], ['c']], ['b']).c).toEqual({
    kind: 'module',
    title: 'Presence',
  });
});

test('a completed step stays open when a step is inserted before it', () => {
  expect(getLocks([['inserted', 'a']], ['a']).a).toBeNull();
});

test('an empty module does not block the next', () => {
  expect(getLocks([['a'], [], ['b']], ['a']).b).toBeNull();
});

test('completing steps in order opens exactly one more step', () => {
  const stepCountsArbitrary = fc.array(fc.nat(4), {minLength: 5, maxLength: 5});
  fc.assert(
    fc.property(
      stepCountsArbitrary,
      fc.nat(20),
      (stepCounts, completedCount) => {
        const idsByModule = stepCounts.map((length, moduleIndex) =>
          Array.from({length}, (_, index) => `step-${moduleIndex}-${index}`),
        );
        const ids = idsByModule.flat();
        const locks = getLocks(idsByModule, ids.slice(0, completedCount));
        expect(ids.filter(id => locks[id] === null)).toEqual(
          ids.slice(0, completedCount + 1),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

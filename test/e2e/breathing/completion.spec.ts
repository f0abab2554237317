import {expect, test} from '@playwright/test';
import {BREAK_LENGTHS_SEC} from '../../../src/domain/breathing/options';
import {
  TECHNIQUE_IDS,
  TECHNIQUE_SESSION_IDS,
} from '../../../src/domain/techniqueIds';
import {
  createPractitioner,
  getSeededSession,
  readCompletions,
  stack,
} from '../../support';
import {
  expectCounter,
  getButton,
  getGreeting,
  getVisibleText,
  openCalendar,
  openFromLibrary,
  signIn,
} from '../../support/app/page';
import {
  beginOnFrozenClock,
  chooseBreak,
  getFinishedHeading,
  getPhaseLabel,
  getTechniqueRadio,
  openPickerFromHome,
  skipSeconds,
} from '../../support/breathing/page';

let user;

test.beforeEach(async ({page}) => {
  user = await createPractitioner({notificationsOn: false});
  await page.clock.install();
  await signIn(page, user);
});

function listQueueKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter(key => key.startsWith('completion:')),
  );
}

function expectStoredCompletions(expected) {
  return expect.poll(() => readCompletions(user.uid)).toMatchObject(expected);
}

for (const lengthSec of BREAK_LENGTHS_SEC) {
  test(`@breathing each technique completes after ${lengthSec} s`, async ({
    page,
  }) => {
    const expected = [];
    for (const techniqueId of TECHNIQUE_IDS) {
      await openPickerFromHome(page);
      await chooseBreak(page, techniqueId, lengthSec);
      await beginOnFrozenClock(page);
      await skipSeconds(page, lengthSec - 1);
      await expect(getVisibleText(page, '0:01 left')).toBeVisible();
      await expect(getVisibleText(page, 'Well done')).toBeHidden();

      await skipSeconds(page, 1);
      await expect(getVisibleText(page, 'Well done')).toBeVisible();
      expected.push({
        sessionId: TECHNIQUE_SESSION_IDS[techniqueId],
        secondsPlayed: lengthSec,
      });
      await page.clock.resume();
      await expectStoredCompletions(expected);
      await getButton(page, 'Close').click();
    }
  });
}

for (const [techniqueId, lengthSec, endSec] of [
  ['4-7-8', 60, 76],
  ['box', 180, 188],
] as const) {
  test(`@breathing ${techniqueId} counts at ${lengthSec} s and guides the out-breath until ${endSec} s`, async ({
    page,
  }) => {
    await openPickerFromHome(page);
    await chooseBreak(page, techniqueId, lengthSec);
    await beginOnFrozenClock(page);
    await skipSeconds(page, lengthSec);
    await expect(page.getByRole('status')).toContainText('Well done');

    await skipSeconds(page, endSec - lengthSec - 1);
    await expect(getPhaseLabel(page)).toHaveText('Breathe out');
    await skipSeconds(page, 1);
    await expect(getFinishedHeading(page)).toBeVisible();
  });
}

test('@breathing leaving at 59 s records nothing', async ({page}) => {
  await openPickerFromHome(page);
  await chooseBreak(page, 'box');
  await beginOnFrozenClock(page);
  await skipSeconds(page, 59);
  await getButton(page, 'Close').click();
  await skipSeconds(page, 10);
  await page.clock.resume();

  await openCalendar(page);
  await expectCounter(page, 'Current streak', 0);
  expect(await readCompletions(user.uid)).toEqual([]);
});

test('@breathing an offline break counts at once and syncs once', async ({
  page,
  context,
}) => {
  const postStatuses = [];
  page.on('response', response => {
    if (response.url().endsWith('/completions')) {
      postStatuses.push(response.status());
    }
  });
  await context.setOffline(true);
  await openPickerFromHome(page);
  await beginOnFrozenClock(page);
  await skipSeconds(page, 60);
  await page.clock.resume();
  await getButton(page, 'See calendar').click();
  await expectCounter(page, 'Current streak', 1);
  expect(await readCompletions(user.uid)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => listQueueKeys(page)).toEqual([]);
  await context.setOffline(true);
  await Promise.all([
    page.waitForResponse(/completions\/summary$/),
    context.setOffline(false),
  ]);
  expect(postStatuses).toHaveLength(1);
  await expectStoredCompletions([{sessionId: TECHNIQUE_SESSION_IDS.sigh}]);
});

test('@breathing works from a cold start while every request hangs', async ({
  page,
}) => {
  await page.route(
    url => url.origin !== new URL(stack.webUrl).origin,
    () => {},
  );
  await page.reload();
  await openPickerFromHome(page);
  await beginOnFrozenClock(page);
  // The later jumps expire every timeout.
  await skipSeconds(page, 60, 120, 120);
  await page.clock.resume();
  await getButton(page, 'Done').click();
  await expect(getGreeting(page)).toBeVisible();
  expect(await listQueueKeys(page)).toHaveLength(1);

  await page.unrouteAll();
  await page.reload();
  await expectStoredCompletions([{sessionId: TECHNIQUE_SESSION_IDS.sigh}]);
});

test('@breathing an animated session from the Library completes that session', async ({
  page,
}) => {
  const session = getSeededSession('technique-box');
  await openFromLibrary(page, session);
  await expect(getTechniqueRadio(page, 'box')).toBeChecked();
  await beginOnFrozenClock(page);
  await skipSeconds(page, session.durationSec);
  await page.clock.resume();
  await expectStoredCompletions([{sessionId: session.id}]);
});

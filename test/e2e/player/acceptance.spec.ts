import {expect, test} from '@playwright/test';
import {getSeededSession, readCompletions} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {
  expectCounter,
  getButton,
  getGreeting,
  getPractisedDays,
  getVisibleText,
  openCalendar,
  openFromLibrary,
} from '../../support/app/page';
import {
  expectAdvancing,
  expectCompletionCount,
  expectText,
  openPlayer,
  playLastSecond,
  playUntil,
  pressPlay,
  readPosition,
} from '../../support/player/page';

const meditation = getSeededSession('meditation-10');

function isCompletionPost(request) {
  return request.method() === 'POST' && request.url().endsWith('/completions');
}

test.use({timezoneId: 'Europe/London', locale: 'en-GB'});

test.beforeEach(({page}) => page.clock.install({time: '2026-06-10T11:00:00Z'}));

test('acceptance 3: short play does not count @player', async ({page}) => {
  const user = await openPlayer(page, meditation);
  await pressPlay(page);
  await playUntil(page, 300);
  await getButton(page, 'Close').click();
  await expect(page.locator('video')).toHaveCount(0);

  await openCalendar(page);
  await expectCounter(page, 'Days this month', 0);
  await expect(getPractisedDays(page)).toHaveCount(0);
  expect(await readCompletions(user.uid)).toEqual([]);
});

test('acceptance 4: full play counts @player @a11y', async ({page}) => {
  test.slow();
  const user = await openPlayer(page, meditation, {
    practisedDays: ['2026-06-02', '2026-06-08'],
  });
  await pressPlay(page);
  await playUntil(page, 420);
  await expect(getVisibleText(page, 'Well done')).toBeHidden();
  await playUntil(page, 480);
  await expectText(page, 'Well done');
  await expectText(page, 'Today, Wednesday, counts.');
  expect(await readPosition(page)).toBeLessThan(560);
  await expectNoSeriousViolations(page);

  await getButton(page, 'See calendar').click();
  await expect(
    page.getByRole('img', {name: /today, practised$/}),
  ).toBeVisible();
  await expectCounter(page, 'Days this week', 2);
  await expectCounter(page, 'Days this month', 3);
  await expectAdvancing(page);
  await expectCompletionCount(user, 3);
});

test('acceptance 5: streak carries over the day @player', async ({page}) => {
  await openPlayer(page, meditation, {
    practisedDays: ['2026-06-07', '2026-06-08', '2026-06-09'],
  });
  await getButton(page, 'Close').click();
  await openCalendar(page);
  await expectCounter(page, 'Current streak', 3);
  await getButton(page, 'Go back').click();

  await openFromLibrary(page, meditation);
  await pressPlay(page);
  await playLastSecond(page, meditation);
  await getButton(page, 'See calendar').click();
  await expectCounter(page, 'Current streak', 4);
});

test('acceptance 6: no double count per day @player', async ({page}) => {
  async function completeSession() {
    await pressPlay(page);
    const posted = page.waitForResponse(
      response => isCompletionPost(response.request()) && response.ok(),
    );
    await playLastSecond(page, meditation);
    await posted;
    await getButton(page, 'Done').click();
  }

  const user = await openPlayer(page, meditation);
  await completeSession();
  await openFromLibrary(page, meditation);
  await completeSession();

  await openCalendar(page);
  await expectCounter(page, 'Days this month', 1);
  expect(await readCompletions(user.uid)).toHaveLength(1);
});

test('acceptance 7: offline sync @player @a11y', async ({page, context}) => {
  test.slow();
  const user = await openPlayer(page, meditation);
  await getButton(page, /^Download,/).click();
  await expect(getButton(page, 'Remove download')).toBeVisible();
  await page.waitForFunction(
    "localStorage['persist:downloads'].includes('done')",
  );
  await page.reload();
  await expect(getGreeting(page)).toBeVisible();
  await context.setOffline(true);

  await openFromLibrary(page, getSeededSession('nidra-30'));
  await expect(
    page.getByRole('status').getByText('Download needed'),
  ).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, 'Close').click();

  await openFromLibrary(page, meditation);
  await pressPlay(page);
  await playUntil(page, meditation.durationSec);
  await expect(page.getByRole('heading', {name: 'Well done'})).toBeVisible();
  expect(await readCompletions(user.uid)).toEqual([]);

  const clientIds = new Set();
  page.on('request', request => {
    if (isCompletionPost(request)) {
      clientIds.add(request.postDataJSON().clientId);
    }
  });
  await context.setOffline(false);
  await expectCompletionCount(user, 1);
  await context.setOffline(true);
  const refreshed = page.waitForResponse('**/completions/summary');
  await context.setOffline(false);
  await refreshed;
  expect(clientIds.size).toBe(1);
  expect(await readCompletions(user.uid)).toHaveLength(1);
});

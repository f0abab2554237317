import {expect, test} from '@playwright/test';
import {getButton, getVisibleText} from '../../support/app/page';
import {
  beginOnFrozenClock,
  chooseBreak,
  freezeClock,
  getDisc,
  getPhaseCount,
  getPhaseLabel,
  getTechniqueRadio,
  openPickerFromWelcome,
  readDiscWidth,
  recordHaptics,
  skipSeconds,
} from '../../support/breathing/page';

test('@breathing in real time, the circle grows and shrinks, and a tone plays again', async ({
  page,
}) => {
  await openPickerFromWelcome(page);
  await getButton(page, /^Make it comfortable/).click();
  await page.getByRole('radio', {name: 'Quicker'}).click();
  await page.getByRole('switch', {name: 'Sound'}).click();
  await getButton(page, 'Dismiss').click();
  const endedTones = await page.evaluateHandle(() => {
    const sources: string[] = [];
    document.addEventListener(
      'ended',
      event => sources.push(event.target.src),
      {capture: true},
    );
    return sources;
  });
  await getButton(page, 'Begin').click();

  const pollWidth = () =>
    expect.poll(() => readDiscWidth(page), {intervals: [100]});
  await pollWidth().toBeGreaterThan(260);
  await pollWidth().toBeLessThan(200);
  await expect
    .poll(() =>
      endedTones.evaluate(sources => sources.length - new Set(sources).size),
    )
    .toBeGreaterThan(0);
});

test('@breathing the first choice is a minute of the sigh, and a change is remembered', async ({
  page,
}) => {
  await openPickerFromWelcome(page);
  await expect(page.getByRole('radio', {checked: true})).toHaveText([
    /^Physiological sigh/,
    '1 min',
  ]);
  await chooseBreak(page, 'box', 180);
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:breathing']))
    .toContain('180');

  await openPickerFromWelcome(page);
  await expect(page.getByRole('radio', {checked: true})).toHaveText([
    /^Box/,
    '3 min',
  ]);
});

test('@breathing with reduced motion, the circle fades at a constant size', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.clock.install();
  await openPickerFromWelcome(page);
  await getTechniqueRadio(page, 'box').click();
  await beginOnFrozenClock(page);
  await skipSeconds(page, 5);
  await expect(getDisc(page)).toHaveCSS('opacity', '1');
  const fullTransform = await getDisc(page).evaluate(
    disc => getComputedStyle(disc).transform,
  );

  await skipSeconds(page, 8);
  await expect(getDisc(page)).toHaveCSS('opacity', '0.15');
  await expect(getDisc(page)).toHaveCSS('transform', fullTransform);
  await expect(getPhaseCount(page)).toHaveText('3');
});

test.describe('@breathing', () => {
  test.beforeEach(async ({page}) => {
    await page.clock.install();
    await openPickerFromWelcome(page);
  });

  test('the screen stays awake for five minutes, and may sleep on leaving', async ({
    page,
  }) => {
    await chooseBreak(page, 'sigh', 300);
    await beginOnFrozenClock(page);
    for (const durationSec of [1, 149, 149]) {
      await skipSeconds(page, durationSec);
      await expect(page.locator('html')).toHaveAttribute('data-keep-awake');
    }
    await getButton(page, 'Close').click();
    await expect(page.locator('html')).not.toHaveAttribute('data-keep-awake');
  });

  test('after no frames from 15 s to 21 s, box shows the hold and plays no late haptic', async ({
    page,
  }) => {
    await chooseBreak(page, 'box');
    await beginOnFrozenClock(page);
    await skipSeconds(page, 15);
    const readHaptics = await recordHaptics(page);
    await skipSeconds(page, 6);
    await expect(getPhaseLabel(page)).toHaveText('Hold');
    await expect(getPhaseCount(page)).toHaveText('3');
    expect(await readHaptics()).toEqual([]);
  });

  for (const [techniqueId, durationsSec, expected] of [
    ['box', [4, 4, 4], ['inhale', 'hold', 'exhale', 'hold']],
    ['sigh', [2.5, 1], ['inhale', 'inhale', 'exhale']],
  ] as const) {
    test(`each phase of ${techniqueId} has its haptic`, async ({page}) => {
      const readHaptics = await recordHaptics(page);
      await chooseBreak(page, techniqueId);
      await beginOnFrozenClock(page);
      await skipSeconds(page, ...durationsSec);
      expect(await readHaptics()).toEqual(expected);
    });
  }

  test('no haptic plays once they are switched off', async ({page}) => {
    await beginOnFrozenClock(page);
    await page.getByRole('switch', {name: 'Haptics'}).click();
    const readHaptics = await recordHaptics(page);
    await skipSeconds(page, 2.5, 1, 6.5, 50);
    await expect(getButton(page, 'Another minute')).toBeVisible();
    expect(await readHaptics()).toEqual([]);
  });

  test('a tap on the circle pauses, and another resumes on an in-breath', async ({
    page,
  }) => {
    await beginOnFrozenClock(page);
    await skipSeconds(page, 5);
    await getPhaseLabel(page).click();
    await expect(getPhaseLabel(page)).toHaveText('Paused');
    await skipSeconds(page, 600);

    await getPhaseLabel(page).click();
    await expect(getPhaseLabel(page)).toHaveText('Settle in');
    await skipSeconds(page, 3.5);
    await expect(getPhaseLabel(page)).toHaveText('Breathe in');
    await expect(getVisibleText(page, '0:55 left')).toBeVisible();
  });

  test('a double tap on "Begin" only begins', async ({page}) => {
    await freezeClock(page);
    await getButton(page, 'Begin').dblclick();
    await skipSeconds(page, 3.5);
    await expect(getPhaseLabel(page)).toHaveText('Breathe in');
  });

  test('"This isn\'t helping" pauses the break', async ({page}) => {
    await beginOnFrozenClock(page);
    await getButton(page, "This isn't helping").click();
    await expect(
      page.getByRole('heading', {name: 'Feel the ground'}),
    ).toBeVisible();
    await skipSeconds(page, 120);
    await page.clock.resume();
    await getButton(page, 'Go back').click();
    await expect(getButton(page, 'Resume')).toBeVisible();
    await expect(getVisibleText(page, '1:00 left')).toBeVisible();
  });

  test('finishing the grounding exercise also closes the break', async ({
    page,
  }) => {
    await getButton(page, 'Begin').click();
    await getButton(page, "This isn't helping").click();
    for (const stepNumber of [2, 3, 4, 5]) {
      await getButton(page, 'Next').click();
      await expect(
        getVisibleText(page, `Step ${stepNumber} of 5`),
      ).toBeVisible();
    }
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Breathe now')).toBeVisible();
  });
});

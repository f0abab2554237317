import {expect, test} from '@playwright/test';
import {getSeededSession, readCompletions} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {getButton, getVisibleText} from '../../support/app/page';
import {
  expectAdvancing,
  expectCompletionCount,
  expectText,
  getAmbientMedia,
  getMedia,
  openPlayer,
  playUntil,
  pressPlay,
  pressSlider,
  readPosition,
  SCREEN_READER_PATH,
  seekExternally,
} from '../../support/player/page';

const nidra = getSeededSession('nidra-30');
const returnStage = nidra.chapters.find(({kind}) => kind === 'return');

test('a nidra dims and lets the phone sleep, and a first touch only wakes it @player @a11y', async ({
  page,
}) => {
  await page.clock.install();
  await openPlayer(page, nidra);
  await pressPlay(page);
  const {x, y} = await getButton(page, 'Pause').boundingBox();
  await page.clock.fastForward(15_000);
  await expect(getButton(page, 'Wake the screen').locator('..')).toHaveCSS(
    'opacity',
    '1',
  );
  await expect(page.locator('html[data-keep-awake]')).toHaveCount(0);
  await expectNoSeriousViolations(page);

  await page.mouse.click(x + 44, y + 44);
  await expect(getButton(page, 'Wake the screen')).toBeHidden();
  await expectAdvancing(page);
});

test('a stage can be excluded beforehand @player @a11y', async ({page}) => {
  const [first, second] = nidra.chapters;
  await openPlayer(page, nidra);
  await page.getByRole('checkbox', {name: first.title}).click();
  await expectText(page, 'Left out');
  await expect(page.getByRole('radio', {name: 'Bring me back'})).toBeChecked();
  await expectNoSeriousViolations(page);
  await pressPlay(page);
  expect(await readPosition(page)).toBeGreaterThan(second.startSec);
});

test('"Let me sleep" fades out before the return stage, counts, and stays dark @player', async ({
  page,
}) => {
  const user = await openPlayer(page, nidra, {path: SCREEN_READER_PATH});
  await page.getByRole('radio', {name: 'Let me sleep'}).click();
  await pressPlay(page, 'Play · 27 min');
  const media = await getMedia(page).elementHandle();
  await seekExternally(page, returnStage.startSec - 5);

  await expect(page.locator('video')).toHaveCount(0);
  expect(await media.evaluate(element => element.volume)).toBeLessThan(0.05);
  await expect(getVisibleText(page, 'Well done')).toBeHidden();
  await expectCompletionCount(user, 1);
  await getButton(page, 'Wake the screen').click();
  await expectText(page, 'Well done');
});

test('the ambient sound has its own volume, and pauses with the voice @player @a11y', async ({
  page,
}) => {
  const ambient = getAmbientMedia(page);
  const readVolume = () => ambient.evaluate(media => media.volume);
  await openPlayer(page, nidra, {path: SCREEN_READER_PATH});
  await pressPlay(page);
  await getButton(page, 'Background sound, Off').click();
  await page.getByRole('radio', {name: 'Rain'}).click();
  await expect(ambient).toHaveJSProperty('paused', false);
  await expectNoSeriousViolations(page);

  expect(await readVolume()).toBeCloseTo(0.4);
  await pressSlider(page, 'Background volume', 0.8);
  await expect.poll(readVolume).toBeCloseTo(0.8);
  await expect(getMedia(page)).toHaveJSProperty('volume', 1);

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Pause').click();
  await expect(ambient).toHaveJSProperty('paused', true);
});

test('the sleep timer fades out and stops, without counting @player @a11y', async ({
  page,
}) => {
  const user = await openPlayer(page, nidra);
  await getButton(page, /^Sleep timer/).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('radio', {name: '5 minutes', exact: true}).click();
  await pressPlay(page);
  await playUntil(page, 600);

  await expect(getMedia(page)).toHaveJSProperty('paused', true);
  expect(await readPosition(page)).toBeLessThan(400);
  await expect(getButton(page, 'Wake the screen')).toBeVisible();
  expect(await readCompletions(user.uid)).toEqual([]);
});

test.describe('late in the evening', () => {
  test.use({timezoneId: 'Europe/London', locale: 'en-GB'});

  test('a nidra that crosses midnight counts for the new day @player', async ({
    page,
  }) => {
    await page.clock.install({time: '2026-01-07T23:40:00Z'});
    const user = await openPlayer(page, nidra);
    await pressPlay(page);
    // 25 minutes pass on the clock and in the media with no event between, as on a locked phone.
    await getMedia(page).evaluate(media => {
      const readClock = Date.now;
      Date.now = () => readClock() + 1_500_000;
      media.currentTime += 1500;
    });

    await expectText(page, 'Today, Thursday, counts.');
    await expect
      .poll(() => readCompletions(user.uid))
      .toMatchObject([
        {
          localDate: '2026-01-08',
          startedAt: expect.stringContaining('2026-01-07T23:4'),
        },
      ]);
  });
});

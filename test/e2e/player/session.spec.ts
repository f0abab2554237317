import {expect, test} from '@playwright/test';
import {getSeededSession} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {
  getButton,
  getVisibleText,
  openFromLibrary,
  openTab,
} from '../../support/app/page';
import {
  expectAdvancing,
  expectText,
  getMedia,
  openPlayer,
  playLastSecond,
  pressPlay,
  pressSlider,
  readPosition,
  seekExternally,
} from '../../support/player/page';

const meditation = getSeededSession('meditation-10');

test.beforeEach(async ({page}) => {
  await openPlayer(page, meditation);
  await pressPlay(page);
  await getButton(page, 'Pause').click();
  await seekExternally(page, 130);
  await expectText(page, '2:10');
});

test('the seek buttons and the slider move the media @player', async ({
  page,
}) => {
  await getButton(page, 'Forward 15 seconds').click();
  await expect(getMedia(page)).toHaveJSProperty('currentTime', 145);
  await expect(page.getByRole('slider', {name: 'Position'})).toHaveAttribute(
    'aria-valuetext',
    '2 minutes 25 seconds of 10 minutes',
  );
  await getButton(page, 'Back 15 seconds').click();
  await expect(getMedia(page)).toHaveJSProperty('currentTime', 130);
  await pressSlider(page, 'Position', 0.5);
  await expect.poll(() => readPosition(page)).toBeCloseTo(300, -1);
});

test('the chapter list moves to a chapter @player @a11y', async ({page}) => {
  const chapter = meditation.chapters[3];
  await getButton(page, 'Chapters').click();
  await expectNoSeriousViolations(page);
  await getButton(page, new RegExp(`^${chapter.title}`)).click();
  await expect(getMedia(page)).toHaveJSProperty(
    'currentTime',
    chapter.startSec,
  );
});

test('captions follow the media, and switching them off is remembered @player', async ({
  page,
}) => {
  const caption = meditation.captions[10];
  const captionSwitch = page.getByRole('switch', {name: 'Captions'});
  await seekExternally(page, caption.startSec + 0.2);
  await expectText(page, caption.text);
  await captionSwitch.click();
  await expect(getVisibleText(page, caption.text)).toBeHidden();

  await getButton(page, 'Close').click();
  await openFromLibrary(page, meditation);
  await pressPlay(page, /^Continue ·/);
  await expect(captionSwitch).not.toBeChecked();
});

test('after a kill, Home offers to continue from 10 s back @player @a11y', async ({
  page,
}) => {
  await page.reload();
  await getButton(page, `Continue ${meditation.title} · 8 min left`).click();
  await expect(getMedia(page)).toHaveJSProperty('currentTime', 120);
  await expectNoSeriousViolations(page);
  await pressPlay(page, 'Continue · 8 min left');
  expect(await readPosition(page)).toBeGreaterThan(120);
});

test('after a close, "Start again" plays from the beginning @player', async ({
  page,
}) => {
  await getButton(page, 'Close').click();
  await openTab(page, 'Home');
  await getButton(page, /^Continue/).click();
  await pressPlay(page, 'Start again');
  expect(await readPosition(page)).toBeLessThan(60);
});

test("the controls follow the system's play and pause @player", async ({
  page,
}) => {
  await expect(async () => {
    await getMedia(page).evaluate(media => media.play());
    await expect(getButton(page, 'Pause')).toBeVisible({timeout: 1000});
  }).toPass();
  await expectAdvancing(page);
  expect(await page.evaluate('navigator.mediaSession.metadata.title')).toBe(
    meditation.title,
  );
  await getMedia(page).evaluate(media => media.pause());
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('the end releases the media, and nothing plays next @player @a11y', async ({
  page,
}) => {
  await pressPlay(page);
  await playLastSecond(page, meditation);
  await expectNoSeriousViolations(page);
  await expect(page.locator('video')).toHaveCount(0);
});

import {expect, test} from '@playwright/test';
import {formatMinutes} from '../../../src/domain/duration';
import {getSeededSession} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {getButton, getVisibleText} from '../../support/app/page';
import {
  expectCompletionCount,
  expectText,
  getMedia,
  LANDSCAPE_VIEWPORT,
  openPlayer,
  playLastSecond,
  pressPlay,
  readPosition,
  SCREEN_READER_PATH,
  seekExternally,
  skipLeadIn,
  stallMediaAfter,
} from '../../support/player/page';

const practice = getSeededSession('lower-back');
const kneeIndex = practice.chapters.findIndex(({loads}) =>
  loads?.includes('knees'),
);
const [kneeChapter, followingChapter] = practice.chapters.slice(kneeIndex);
const closingRest = practice.chapters.at(-1);
const SORE_KNEES = {answers: {painAreas: ['knees']}};

test('a practice opens ready, with its media loaded and paused @player @a11y', async ({
  page,
}) => {
  await openPlayer(page, practice, SORE_KNEES);
  await expectText(page, practice.description);
  await expectText(page, practice.caution);
  await expectText(
    page,
    `${formatMinutes(practice.durationSec)} · ${practice.props}`,
  );
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(
    practice.chapters.length,
  );
  await expect(
    page.getByRole('checkbox', {name: kneeChapter.title}),
  ).toContainText('Weight on the knees');
  await expectNoSeriousViolations(page);
  await expect(getMedia(page)).toHaveJSProperty('paused', true);
});

test('the lead-in holds the media, and the screen is awake until the Player closes @player @a11y', async ({
  page,
}) => {
  const awakeDocument = page.locator('html[data-keep-awake]');
  await openPlayer(page, practice);
  await skipLeadIn(page, async () => {
    await expect(page.getByRole('timer')).toHaveText('10');
    await expectNoSeriousViolations(page);
    await expect(getMedia(page)).toHaveJSProperty('currentTime', 0);
  });
  await expect(awakeDocument).toHaveCount(1);
  await getButton(page, 'Close').click();
  await expect(awakeDocument).toHaveCount(0);
});

test('an excluded chapter shortens the practice and is skipped @player', async ({
  page,
}) => {
  await openPlayer(page, practice);
  await page.getByRole('checkbox', {name: kneeChapter.title}).click();
  const excludedSec = followingChapter.startSec - kneeChapter.startSec;
  await expectText(
    page,
    `Play · ${formatMinutes(practice.durationSec - excludedSec)}`,
  );
  await skipLeadIn(page);
  await seekExternally(page, kneeChapter.startSec - 1);
  await expect
    .poll(() => readPosition(page))
    .toBeGreaterThan(followingChapter.startSec);
});

test('a chapter that loads a pain area is announced 10 s ahead, with Skip @player @a11y', async ({
  page,
}) => {
  await openPlayer(page, practice, SORE_KNEES);
  await skipLeadIn(page);
  await getButton(page, 'Pause').click();
  await seekExternally(page, kneeChapter.startSec - 10);
  await expectText(page, `Coming up: ${kneeChapter.title}`);
  await expectNoSeriousViolations(page);
  await getButton(page, `Skip ${kneeChapter.title}`).click();
  await expect(getMedia(page)).toHaveJSProperty(
    'currentTime',
    followingChapter.startSec,
  );
});

test('"Finish gently" goes to the closing rest, and counts @player', async ({
  page,
}) => {
  const user = await openPlayer(page, practice);
  await skipLeadIn(page);
  await getButton(page, 'Finish gently').click();
  await expect(
    page.getByRole('heading', {name: closingRest.title}),
  ).toBeVisible();
  await expect
    .poll(() => readPosition(page))
    .toBeGreaterThan(closingRest.startSec + 0.5);
  await playLastSecond(page, practice);
  await expectCompletionCount(user, 1);
});

test('landscape fills the screen with the same media element, under large text @player', async ({
  page,
}) => {
  await openPlayer(page, practice);
  const media = await getMedia(page).elementHandle();
  await skipLeadIn(page);
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  const [first, second] = practice.chapters;
  for (const text of [
    `Next: ${second.title}`,
    first.title,
    /^\d+:\d\d left$/,
  ]) {
    const fontSize = await getVisibleText(page, text).evaluate(element =>
      parseFloat(getComputedStyle(element).fontSize),
    );
    expect(fontSize).toBeGreaterThanOrEqual(32);
  }
  const {width, height} = await media.boundingBox();
  expect(width).toBe(LANDSCAPE_VIEWPORT.width);
  expect(height).toBeGreaterThanOrEqual(LANDSCAPE_VIEWPORT.height);
});

test('buffering keeps the picture, and a retry continues from a new URL @player @a11y', async ({
  page,
}) => {
  await stallMediaAfter(page, Math.round(practice.mediaBytes / 3));
  await openPlayer(page, practice);
  await skipLeadIn(page);
  const firstUrl = await getMedia(page).getAttribute('src');
  await getButton(page, 'Finish gently').click();
  await expectText(page, 'Loading…');
  await expect(getMedia(page)).toBeInViewport({ratio: 0.99});
  await expectNoSeriousViolations(page);

  await page.clock.fastForward(30_000);
  await expectText(page, "Couldn't load this session");
  await expectNoSeriousViolations(page);
  await page.unrouteAll();
  await pressPlay(page, 'Retry');
  await expect(getMedia(page)).not.toHaveAttribute('src', firstUrl);
  expect(
    await getMedia(page).evaluate(media => media.played.start(0)),
  ).toBeCloseTo(closingRest.startSec, 0);
});

test.describe('in landscape', () => {
  test.use({viewport: LANDSCAPE_VIEWPORT});

  test('the controls fade, and a touch anywhere brings them back @player @a11y', async ({
    page,
  }) => {
    await openPlayer(page, practice);
    await skipLeadIn(page);
    await expect(getButton(page, 'Pause')).toBeHidden();
    await expectNoSeriousViolations(page);
    await page.mouse.click(60, 30);
    await expect(getButton(page, 'Pause')).toBeVisible();
  });

  test('the controls stay under a screen reader @player @a11y', async ({
    page,
  }) => {
    await openPlayer(page, practice, {path: SCREEN_READER_PATH});
    await skipLeadIn(page);
    await page.clock.runFor(8000);
    await expectNoSeriousViolations(page);
    for (const name of [
      'Close',
      'Back 15 seconds',
      'Pause',
      'Forward 15 seconds',
      'Chapters',
      'Finish gently',
    ]) {
      await expect(getButton(page, name)).toBeInViewport({ratio: 1});
    }
    await expect(page.getByRole('switch', {name: 'Captions'})).toBeChecked();
  });
});

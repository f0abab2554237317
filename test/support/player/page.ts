import {expect, type Page} from '@playwright/test';
import {createPractitioner, readCompletions} from '..';
import {getButton, getVisibleText, openFromLibrary, signIn} from '../app/page';

/** The highest rate that Chromium accepts. */
const MAX_PLAYBACK_RATE = 16;

export const LANDSCAPE_VIEWPORT = {width: 844, height: 390};

/** Nothing dims or fades by itself under a screen reader, however slowly a test runs. */
export const SCREEN_READER_PATH = '/?screenReader=on';

export function getMedia(page: Page) {
  return page.locator('video:not([loop])');
}

export function getAmbientMedia(page: Page) {
  return page.locator('video[loop]');
}

export function readPosition(page: Page): Promise<number> {
  return getMedia(page).evaluate(media => media.currentTime);
}

export function waitForMedia(page: Page) {
  return expect
    .poll(() => getMedia(page).evaluate(media => media.readyState))
    .toBeGreaterThan(1);
}

/** Signs in a new user, and returns them once the session's media has loaded. */
export async function openPlayer(
  page: Page,
  session,
  {path = '/', ...userOptions} = {},
) {
  // A class reminder's banner would cover the header.
  const user = await createPractitioner({
    notificationsOn: false,
    ...userOptions,
  });
  await signIn(page, user, path);
  await openFromLibrary(page, session);
  await waitForMedia(page);
  return user;
}

export async function expectAdvancing(page: Page) {
  await expect(getMedia(page)).toHaveJSProperty('paused', false);
  const positionSec = await readPosition(page);
  await expect
    .poll(() => readPosition(page), {intervals: [100]})
    .toBeGreaterThan(positionSec + 0.5);
}

export async function pressPlay(page: Page, name: string | RegExp = /^Play/) {
  await getButton(page, name).click();
  await expectAdvancing(page);
}

/** For benchmarks, which must leave the clock alone. */
export async function startWithoutLeadIn(page: Page, {category}) {
  await getButton(page, /^Play/).click();
  if (category === 'full') {
    await getButton(page, 'Start now').click();
  }
}

/** Stops the clock during the lead-in, so that it cannot run out before `inspectLeadIn` has finished. */
export async function skipLeadIn(page: Page, inspectLeadIn = async () => {}) {
  await page.clock.setFixedTime(Date.now());
  await getButton(page, /^Play/).click();
  await expect(getButton(page, 'Start now')).toBeVisible();
  await inspectLeadIn();
  await getButton(page, 'Start now').click();
  await page.clock.setSystemTime(await page.evaluate('Date.now()'));
  await expectAdvancing(page);
}

/** Seeks without the app's knowledge, as the lock screen does. */
export function seekExternally(page: Page, positionSec: number) {
  return getMedia(page).evaluate((media, targetSec) => {
    media.currentTime = targetSec;
  }, positionSec);
}

/** Plays at a high rate up to `positionSec`, then at the normal rate. */
export function playUntil(page: Page, positionSec: number) {
  return page.evaluate(
    ([targetSec, rate]) =>
      new Promise<void>(resolve => {
        const media = document.querySelector('video:not([loop])');
        const listeners = new AbortController();
        const finishIfReached = () => {
          if (media.currentTime >= targetSec || media.paused) {
            listeners.abort();
            media.playbackRate = 1;
            resolve();
          }
        };
        for (const type of ['timeupdate', 'pause']) {
          media.addEventListener(type, finishIfReached, {
            signal: listeners.signal,
          });
        }
        media.playbackRate = rate;
      }),
    [positionSec, MAX_PLAYBACK_RATE],
  );
}

export async function playLastSecond(page: Page, {durationSec}) {
  await seekExternally(page, durationSec - 1);
  await expect(page.getByRole('heading', {name: 'Well done'})).toBeVisible();
}

export async function pressSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', {name});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width * fraction, y: height / 2}});
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

export function expectCompletionCount({uid}, count: number) {
  return expect.poll(() => readCompletions(uid)).toHaveLength(count);
}

/** Serves the first `byteCount` bytes of any media, and never answers a request for more. */
export function stallMediaAfter(page: Page, byteCount: number) {
  return page.route('**/media/*', async route => {
    const startByte = Number(route.request().headers().range.match(/\d+/)[0]);
    if (startByte < byteCount) {
      const range = `bytes=${startByte}-${byteCount - 1}`;
      await route.fulfill({response: await route.fetch({headers: {range}})});
    }
  });
}

import {expect, type Page} from '@playwright/test';
import {TECHNIQUES} from '../../../src/domain/breathing/techniques';
import {LEAD_IN_MS} from '../../../src/domain/breathing/timeline';
import type {TechniqueId} from '../../../src/domain/techniqueIds';
import {getButton} from '../app/page';

export const getPhaseLabel = (page: Page) => page.getByTestId('breath-label');
export const getPhaseCount = (page: Page) => page.getByTestId('breath-count');
export const getDisc = (page: Page) => page.getByTestId('breath-disc');

export function getFinishedHeading(page: Page) {
  return page.getByRole('heading', {name: 'Well done'});
}

export function readDiscWidth(page: Page) {
  return getDisc(page).evaluate(disc => disc.getBoundingClientRect().width);
}

export async function openPickerFromWelcome(page: Page, path = '/') {
  await page.goto(path);
  await getButton(page, 'Breathe now').click();
}

export function openPickerFromHome(page: Page) {
  return getButton(page, /^Breathing break/).click();
}

export function getTechniqueRadio(page: Page, techniqueId: TechniqueId) {
  return page.getByRole('radio', {name: TECHNIQUES[techniqueId].name});
}

export async function chooseBreak(
  page: Page,
  techniqueId: TechniqueId,
  lengthSec = 60,
) {
  await getTechniqueRadio(page, techniqueId).click();
  await page.getByRole('radio', {name: `${lengthSec / 60} min`}).click();
}

/** Requires `page.clock.install()`. From then on, only `skipSeconds` moves the page's clock. */
export async function freezeClock(page: Page) {
  // `pauseAt` rejects a time that has passed before the call reaches the page.
  await expect(async () => {
    const nowMs = await page.evaluate(() => Date.now());
    await page.clock.pauseAt(nowMs + 1000);
  }).toPass();
}

/** Jumps once for each duration. Timers and frames that are due run once, at the end of a jump. */
export async function skipSeconds(page: Page, ...durationsSec: number[]) {
  for (const durationSec of durationsSec) {
    await page.clock.fastForward(durationSec * 1000);
  }
}

/** Starts on the picker. Returns 10 ms into the first in-breath, so that no rounding affects a boundary. */
export async function beginOnFrozenClock(page: Page) {
  await freezeClock(page);
  await getButton(page, 'Begin').click();
  await expect(getPhaseLabel(page)).toHaveText('Settle in');
  await page.clock.runFor(10);
  await page.clock.fastForward(LEAD_IN_MS);
  await expect(getPhaseLabel(page)).toHaveText('Breathe in');
}

/** Returns a function that reads the cues played since this call. */
export async function recordHaptics(page: Page) {
  const cues = await page.evaluateHandle(() => {
    const played: string[] = [];
    window.addEventListener('haptic', event => played.push(event.detail));
    return played;
  });
  return () => cues.jsonValue();
}

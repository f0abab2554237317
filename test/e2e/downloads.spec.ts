import {readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {formatBytes} from '../../src/domain/quantity';
import {createPractitioner, getSeededSession} from '../support';
import {
  getButton,
  getVisibleText,
  openFromLibrary,
  openTab,
  showInLibrary,
  signIn,
} from '../support/app/page';

const SESSION = getSeededSession('nidra-30');
const MEDIA = readFileSync('dev/catalogue/media/nidra-30.m4a');
const SIZE = formatBytes(MEDIA.length);

async function startDownload(page) {
  await signIn(page, await createPractitioner());
  await openFromLibrary(page, SESSION);
  await getButton(page, `Download, ${SIZE}`).click();
}

/** Handles the download's requests, and leaves the Player's streaming alone. */
function routeDownload(page, handleRoute) {
  return page.route(/nidra-30\.m4a/, route =>
    route.request().resourceType() === 'xhr'
      ? handleRoute(route)
      : route.fallback(),
  );
}

function expectDownloaded(page) {
  return expect(getButton(page, 'Remove download')).toBeVisible({
    timeout: 60_000,
  });
}

test('@player a download shows its badge and counts towards storage used', async ({
  page,
}) => {
  await startDownload(page);
  await expectDownloaded(page);
  await getButton(page, 'Close').click();
  await expect(await showInLibrary(page, SESSION)).toContainText('Downloaded');

  await openTab(page, 'Home');
  await getButton(page, 'Profile').click();
  await expect(getVisibleText(page, `Storage used: ${SIZE}`)).toBeVisible();
});

test('@player a download brings its artwork', async ({page}) => {
  await startDownload(page);
  await expectDownloaded(page);
  await page.reload();

  const row = await showInLibrary(page, SESSION);
  await expect(row.locator('img[src^="blob:"]')).toHaveJSProperty(
    'complete',
    true,
  );
});

test('@player a removed download loses its badge', async ({page}) => {
  await startDownload(page);
  await expectDownloaded(page);
  await getButton(page, 'Remove download').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Close').click();

  await expect(await showInLibrary(page, SESSION)).not.toContainText(
    'Downloaded',
  );
});

test('@player a download shows its progress and resumes after a restart', async ({
  page,
}) => {
  const ranges = [];
  await routeDownload(page, async route => {
    ranges.push(route.request().headers().range);
    // The second segment hangs until the restart.
    if (ranges.length !== 2) {
      await route.fallback();
    }
  });
  await startDownload(page);
  await expect.poll(() => ranges).toHaveLength(2);
  await expect(
    getVisibleText(page, /^Downloading · [1-9]\d% of/),
  ).toBeVisible();

  await page.reload();
  await expect(await showInLibrary(page, SESSION)).toContainText('Downloaded');
  expect(ranges[2]).toBe(ranges[1]);
});

for (const [description, response] of [
  [
    'a quarter of the file',
    {contentType: 'audio/mp4', body: MEDIA.subarray(0, MEDIA.length / 4)},
  ],
  [
    'an HTML page',
    {contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>'},
  ],
]) {
  test(`@player a download that keeps getting ${description} fails, and a tap retries it`, async ({
    page,
  }) => {
    await routeDownload(page, route => route.fulfill(response));
    await startDownload(page);
    const retryButton = getButton(page, 'Download failed – tap to retry');
    await expect(retryButton).toBeVisible({timeout: 60_000});

    await page.unrouteAll();
    await retryButton.click();
    await expectDownloaded(page);
  });
}

test('@player on mobile data, a download waits for Wi-Fi until it is allowed', async ({
  page,
}) => {
  await page.addInitScript(
    "Object.defineProperty(navigator.connection, 'type', {value: 'cellular'})",
  );
  await startDownload(page);
  await expect(page.getByRole('status')).toContainText('Waiting for Wi-Fi');

  await getButton(page, 'Allow mobile data').click();
  await expectDownloaded(page);
});

test('@player a full disk is named as the cause of a failed download', async ({
  page,
}) => {
  await page.addInitScript(
    'navigator.storage.estimate = async () => ({quota: 1000, usage: 1000})',
  );
  await startDownload(page);

  await expect(
    getButton(page, /^Download failed – tap to retry/),
  ).toContainText('storage is full');
});

import {expect, test} from '@playwright/test';
import {
  buildCompletion,
  createPractitioner,
  getSeededSession,
} from '../support';
import {getButton, getVisibleText, openTab, signIn} from '../support/app/page';

const FIRST_STEP = getSeededSession('meditation-5');
const SECOND_STEP = getSeededSession('meditation-10');
const ANIMATED_STEP = getSeededSession('technique-box');

function getOpenStep(page, {title}) {
  return page.getByRole('button', {name: title});
}

test('acceptance 8: completing step 1 unlocks step 2', async ({page}) => {
  await signIn(page, await createPractitioner());
  await openTab(page, 'Journey');
  const firstModule = page.getByRole('group', {name: 'Presence'});
  await expect(firstModule.getByRole('img', {name: 'Locked'})).toBeVisible();
  await expect(firstModule).toContainText(`Opens after “${FIRST_STEP.title}”`);
  await expect(getOpenStep(page, SECOND_STEP)).toBeHidden();

  await getOpenStep(page, FIRST_STEP).click();
  await getButton(page, /^Play/).click();
  await page.waitForFunction("document.querySelector('video').currentTime > 0");
  await page.evaluate("document.querySelector('video').playbackRate = 16");
  await expect(getVisibleText(page, 'Well done')).toBeVisible({
    timeout: 90_000,
  });
  await getButton(page, 'Close').click();

  await expect(firstModule).toContainText('1 of 2 done');
  await getOpenStep(page, SECOND_STEP).click();
  await expect(
    page.getByRole('heading', {name: SECOND_STEP.title}),
  ).toBeVisible();
});

test('offline, an animated step opens the breathing break', async ({
  page,
  context,
}) => {
  const completions = [FIRST_STEP, SECOND_STEP].map(({id}) =>
    buildCompletion({sessionId: id}),
  );
  await signIn(page, await createPractitioner({completions}));
  await openTab(page, 'Journey');
  await expect(getOpenStep(page, ANIMATED_STEP)).toBeVisible();

  await context.setOffline(true);
  await getOpenStep(page, ANIMATED_STEP).click();
  await expect(getButton(page, 'Begin')).toBeVisible();
});

import {expect, test} from '@playwright/test';
import {createPractitioner, getSeededSession} from '../support';
import {getButton, getVisibleText, openTab, signIn} from '../support/app/page';

const NECK = getSeededSession('neck-and-shoulders');
const HIPS = getSeededSession('hips');

test.beforeEach(async ({page}) => {
  await signIn(page, await createPractitioner());
  await openTab(page, 'Library');
  await openTab(page, 'Full practices');
});

async function selectFilter(page, menu, option) {
  await page.getByRole('button', {name: `${menu}:`}).click();
  await page.getByRole('radio', {name: option}).click();
}

test('the length filter hides sessions of other lengths', async ({page}) => {
  await selectFilter(page, 'Length', 'Over 20 min');

  await expect(getVisibleText(page, NECK.title)).toBeHidden();
  await expect(getVisibleText(page, HIPS.title)).toBeVisible();
});

test('the focus filter hides sessions without the tag', async ({page}) => {
  await selectFilter(page, 'Focus', 'Neck');

  await expect(getVisibleText(page, HIPS.title)).toBeHidden();
  await expect(getVisibleText(page, NECK.title)).toBeVisible();
});

test('filters that match nothing can be cleared', async ({page}) => {
  await selectFilter(page, 'Length', 'Up to 10 min');
  await getButton(page, 'Clear filters').click();

  await expect(getVisibleText(page, HIPS.title)).toBeVisible();
});

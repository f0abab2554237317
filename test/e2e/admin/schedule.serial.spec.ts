import {expect, test} from '@playwright/test';
import {
  readClasses,
  replaceClasses,
  restoreSeed,
  writeClass,
} from '../../support';
import {getButton} from '../../support/app/page';
import {answerDialog, getField, getLink, openAdmin} from './page';

test.use({timezoneId: 'Europe/London', locale: 'en-GB'});
test.beforeEach(() => replaceClasses([]));
test.afterAll(() => restoreSeed());

test('@admin a class is scheduled in the time zone shown, but not at a time that daylight saving skips', async ({
  page,
}) => {
  await openAdmin(page, '/classes');
  await getLink(page, 'New class').click();
  await getField(page, 'Title').fill('Spring morning');
  await getField(page, 'Stream link').fill('https://example.com/live');
  await getField(page, 'Starts (Europe/London)').fill('2099-03-29T01:30');
  await getButton(page, 'Save class').click();
  await expect(page.getByRole('alert')).toContainText('The clocks go forward');

  await getField(page, 'Starts (Europe/London)').fill('2099-03-29T09:30');
  await getButton(page, 'Save class').click();
  await expect(page.getByRole('listitem')).toContainText('9:30 BST');
  expect(await readClasses()).toMatchObject([
    {startsAt: '2099-03-29T08:30:00.000Z'},
  ]);
});

test('@admin a class is edited, cancelled, reinstated and deleted', async ({
  page,
}) => {
  const liveClass = await writeClass();
  await openAdmin(page, '/classes');
  await getLink(page, `Edit ${liveClass.title}`).click();
  await getField(page, 'Title').fill('Renamed');
  await getButton(page, 'Save class').click();

  await getButton(page, 'Cancel class').click();
  await answerDialog(page, 'Cancel class');
  await expect(getButton(page, 'Reinstate')).toBeVisible();
  expect(await readClasses()).toEqual([
    {...liveClass, title: 'Renamed', status: 'cancelled'},
  ]);

  await getButton(page, 'Reinstate').click();
  await expect(getButton(page, 'Cancel class')).toBeVisible();

  await getButton(page, 'Delete Renamed').click();
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No classes coming up')).toBeVisible();
});

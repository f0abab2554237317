import {expect, test} from '@playwright/test';
import {
  buildClass,
  createPractitioner,
  MINUTE_MS,
  readPushes,
  readRegisteredToken,
  readUserDocuments,
  replaceClasses,
  restoreSeed,
  runReminderTick,
  writeClass,
} from '../support';
import {getButton, getVisibleText, openTab, signIn} from '../support/app/page';

let liveClass, user;

function getMsBeforeStart(minutes) {
  return Date.parse(liveClass.startsAt) - minutes * MINUTE_MS;
}

async function openLiveTab(page, path = '/') {
  await signIn(page, user, path);
  await openTab(page, 'Live');
  await expect.poll(() => readRegisteredToken(user.uid)).not.toBeNull();
}

test.beforeEach(async () => {
  liveClass = buildClass();
  user = await createPractitioner();
  await replaceClasses([liveClass]);
});

test.afterAll(() => restoreSeed());

test('acceptance 9: a push arrives 15 minutes before a class, and Join 10 minutes before', async ({
  page,
}) => {
  await page.clock.install();
  await openLiveTab(page);
  await expect(page.getByRole('switch', {name: 'Remind me'})).toBeChecked();

  await runReminderTick(getMsBeforeStart(17));
  expect(await readPushes({userId: user.uid})).toEqual([]);
  await runReminderTick(getMsBeforeStart(15));
  await expect(page.getByRole('alert')).toHaveText(
    `Class starts soon${liveClass.title}`,
  );

  await page.clock.pauseAt(getMsBeforeStart(10) - 2000);
  await expect(getButton(page, 'Join')).toBeHidden();
  await page.clock.runFor(3000);
  await expect(getButton(page, 'Join')).toBeVisible();
});

test('acceptance 10: with notifications denied, the toggle links to the settings', async ({
  page,
}) => {
  await openLiveTab(page, '/?notifications=denied');
  await expect(page.getByRole('group', {name: liveClass.title})).toContainText(
    /\d:\d\d/,
  );

  await page
    .getByRole('link', {name: 'Turn on notifications in settings'})
    .click();
  await expect(page.getByRole('alert')).toContainText('Device settings');
  expect(await page.pageErrors()).toEqual([]);
});

test('a reminder that is switched off is not sent', async ({page}) => {
  await openLiveTab(page);
  await page.getByRole('switch', {name: 'Remind me'}).click();
  await expect
    .poll(() => readUserDocuments(user.uid))
    .toMatchObject({
      [`users/${user.uid}/reminders/${liveClass.id}`]: {enabled: false},
    });

  await runReminderTick(getMsBeforeStart(15));
  expect(await readPushes({userId: user.uid})).toEqual([]);
});

test('cancelling a class notifies the user and updates the open list', async ({
  page,
}) => {
  await openLiveTab(page);
  await writeClass({...liveClass, status: 'cancelled'});

  await expect(page.getByRole('alert')).toContainText('Class cancelled', {
    timeout: 60_000,
  });
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test.describe('in another time zone', () => {
  test.use({timezoneId: 'Asia/Kolkata', locale: 'en-GB'});

  test('a class shows its local time', async ({page}) => {
    await writeClass({...liveClass, startsAt: '2040-03-05T18:45:00.000Z'});
    await openLiveTab(page);

    await expect(
      page.getByRole('group', {name: liveClass.title}),
    ).toContainText(/6 Mar, 0?0:15/);
  });
});

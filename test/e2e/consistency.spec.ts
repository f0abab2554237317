import {expect, test} from '@playwright/test';
import {createPractitioner} from '../support';
import {
  expectCounter,
  getButton,
  getPractisedDays,
  openCalendar,
  signIn,
} from '../support/app/page';

test.use({timezoneId: 'Europe/London', locale: 'en-GB'});

test.beforeEach(async ({page}) => {
  const practisedDays = [
    '2026-12-25',
    '2027-01-04',
    '2027-01-05',
    '2027-01-06',
  ];
  await page.clock.install({time: '2027-01-07T23:50:00Z'});
  await signIn(page, await createPractitioner({practisedDays}));
  await openCalendar(page);
});

test('the streak ends at midnight without a restart, and the longest stays', async ({
  page,
}) => {
  await page.clock.pauseAt('2027-01-07T23:59:00Z');
  await expectCounter(page, 'Current streak', 3);

  await page.clock.fastForward('01:00');
  await expectCounter(page, 'Current streak', 0);
  await expectCounter(page, 'Longest streak', 3);
});

test('the arrows move between months', async ({page}) => {
  await expect(getPractisedDays(page)).toHaveCount(3);

  await getButton(page, 'Previous month').click();
  await expect(
    page.getByRole('heading', {name: 'December 2026'}),
  ).toBeVisible();
  await expect(getPractisedDays(page)).toHaveAccessibleName(
    /25 December, practised/,
  );
});

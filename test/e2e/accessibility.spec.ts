import {expect, test} from '@playwright/test';
import {getLocalDate} from '../../src/domain/localDate';
import {createPractitioner} from '../support';
import {expectNoSeriousViolations} from '../support/app/accessibility';
import {
  getButton,
  openCalendar,
  openTab,
  signIn,
  submitSignInForm,
} from '../support/app/page';

async function expectAccessibleScreen(page, heading) {
  await expect(
    page.getByRole('heading', {name: heading, exact: true}),
  ).toBeVisible();
  await expectNoSeriousViolations(page);
}

async function expectAccessibleSubscreens(page, headingsByButton) {
  for (const [buttonName, heading] of headingsByButton) {
    await getButton(page, buttonName).click();
    await expectAccessibleScreen(page, heading);
    await getButton(page, 'Go back').click();
  }
}

test('@a11y Welcome and the account forms', async ({page, context}) => {
  await page.goto('/');
  await expectAccessibleScreen(page, 'Medical Yoga');
  await context.setOffline(true);
  await expectAccessibleSubscreens(page, [
    ['Create an account', 'Create an account'],
    ['Sign in', 'Welcome back'],
    ['Forgot password', 'Reset your password'],
  ]);
});

test('@a11y onboarding', async ({page}) => {
  await page.goto('/');
  await submitSignInForm(page, await createPractitioner({onboarded: false}));
  for (const role of ['checkbox', 'checkbox', 'radio', 'radio']) {
    await page.getByRole(role).first().click();
    await expectNoSeriousViolations(page);
    await getButton(page, 'Next').click();
  }
});

test('@a11y the tabs and the calendar', async ({page}) => {
  await signIn(
    page,
    await createPractitioner({practisedDays: [getLocalDate(Date.now())]}),
  );
  await expectNoSeriousViolations(page);
  await openTab(page, 'Library');
  await expectAccessibleScreen(page, 'Library');
  await getButton(page, 'Focus: Any focus').click();
  await expectAccessibleScreen(page, 'Focus');
  await getButton(page, 'Dismiss').click();
  await openTab(page, 'Journey');
  await expectAccessibleScreen(page, 'Presence');
  await openTab(page, 'Live');
  await expectAccessibleScreen(page, 'Past classes');
  await openCalendar(page);
  await expectAccessibleScreen(page, 'Consistency');
});

test('@a11y Profile and its pages', async ({page}) => {
  await signIn(page, await createPractitioner(), '/?notifications=denied');
  await getButton(page, 'Profile').click();
  await expectAccessibleScreen(page, 'Profile');
  await expectAccessibleSubscreens(page, [
    [/^Your answers/, 'Your answers'],
    ['Privacy', 'Privacy'],
    ['Delete my account', 'Delete account'],
  ]);
});

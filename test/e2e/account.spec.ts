import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {
  auth,
  createPractitioner,
  readResetLinks,
  readUserDocuments,
  stack,
} from '../support';
import {
  getButton,
  getGreeting,
  getVisibleText,
  signIn,
  submitSignInForm,
} from '../support/app/page';

test('acceptance 1: a new account completes onboarding and reaches an empty Home', async ({
  page,
}) => {
  const email = `new-${randomUUID()}@medical-yoga.test`;
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Practitioner');
  await page
    .getByRole('textbox', {name: 'Email'})
    .fill(` ${email.toUpperCase()} `);
  await page.getByRole('textbox', {name: 'Password'}).fill('a long password');
  await getButton(page, 'Create account').click();

  for (const [role, name] of [
    ['checkbox', 'Pain'],
    ['checkbox', 'Back'],
    ['radio', '15 minutes'],
    ['radio', 'Beginner'],
  ]) {
    await page.getByRole(role, {name, exact: true}).click();
    await getButton(page, 'Next').click();
  }

  await expect(getVisibleText(page, 'Start your first practice')).toBeVisible();
  const {uid} = await auth.getUserByEmail(email);
  expect(await readUserDocuments(uid)).toMatchObject({
    [`users/${uid}`]: {onboardingDone: true, name: 'Practitioner', email},
    [`users/${uid}/answers/current`]: {
      reasons: ['pain'],
      painAreas: ['back'],
      minutesAvailable: 15,
      level: 'beginner',
    },
  });
});

test('acceptance 2: a reset email sets a new password that signs in', async ({
  page,
  context,
}) => {
  const {email} = await createPractitioner();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password').click();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await getButton(page, 'Send reset link').click();
  await expect.poll(() => readResetLinks(email)).toHaveLength(1);

  const inbox = await context.newPage();
  await inbox.goto(`${stack.devServerUrl}/inbox`);
  await inbox
    .getByRole('article')
    .filter({hasText: email})
    .getByRole('link')
    .click();
  await inbox.getByLabel('New password').fill('a new password');
  await getButton(inbox, 'Save password').click();
  await expect(
    inbox.getByRole('heading', {name: 'Password changed'}),
  ).toBeVisible();
  await inbox.close();

  await getButton(page, 'Back to sign in').click();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill('a new password');
  await page.keyboard.press('Enter');
  await expect(getGreeting(page)).toBeVisible();
});

test('acceptance 11: a deleted account returns to Welcome and cannot sign in', async ({
  page,
}) => {
  const user = await createPractitioner({practisedDays: ['2027-01-04']});
  await signIn(page, user);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete my account').click();
  await page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Create an account')).toBeVisible();
  expect(await readUserDocuments(user.uid)).toEqual({});
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toContain(user.uid);

  await submitSignInForm(page, user);
  await expect(
    getVisibleText(page, /email and password don't match/),
  ).toBeVisible();
});

test('signing out lasts across a restart', async ({page}) => {
  await signIn(page, await createPractitioner());
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Create an account')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('Welcome follows the connection', async ({page, context}) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(page, "You're offline")).toBeHidden();
});

test('edited answers change the recommendation on Home', async ({page}) => {
  await signIn(
    page,
    await createPractitioner({
      answers: {painAreas: ['back'], reasons: ['sleep'], minutesAvailable: 30},
    }),
  );
  await getButton(page, 'Profile').click();
  await getButton(page, /^Your answers/).click();
  await page.getByRole('checkbox', {name: 'None'}).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();
  await getButton(page, 'Go back').click();

  await expect(getButton(page, /^Recommended for you/)).toContainText(
    'for sleep',
  );
});

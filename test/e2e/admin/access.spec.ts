import {expect, test} from '@playwright/test';
import {
  auth,
  createPractitioner,
  readResetLinks,
  readUserDocuments,
} from '../../support';
import {getButton} from '../../support/app/page';
import {
  ADMIN_URL,
  DELETION_URL,
  expectScreen,
  getField,
  getLink,
  openAdmin,
  submitSignIn,
} from './page';

test('@admin a practitioner is told that the role is missing', async ({
  page,
}) => {
  await page.goto(ADMIN_URL);
  await submitSignIn(page, await createPractitioner());
  await expect(page.getByRole('alert')).toContainText('instructor role');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('@admin signing out forgets the instructor', async ({page}) => {
  await openAdmin(page, '/sessions');
  await getLink(page, 'Sign out').click();
  await expect(page).toHaveURL(ADMIN_URL);
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('@admin the deletion page deletes the account, even if the first reply is lost', async ({
  page,
}) => {
  const user = await createPractitioner({practisedDays: ['2026-12-01']});
  await page.route(
    '**/deleteAccount',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await page.goto(DELETION_URL);
  await submitSignIn(page, user);
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't finish");
  await getButton(page, 'Delete my account').click();

  await expectScreen(page, 'Your account is deleted');
  expect(await readUserDocuments(user.uid)).toEqual({});
  await expect(auth.getUser(user.uid)).rejects.toThrow('no user record');
});

test('@admin the deletion page sends a password reset after a wrong password', async ({
  page,
}) => {
  const {email} = await createPractitioner();
  await page.goto(DELETION_URL);
  await submitSignIn(page, {email, password: 'forgotten'});
  await expect(page.getByRole('alert')).toContainText("don't match");

  await getButton(page, 'Forgot password').click();
  await expect(page.getByRole('status')).toContainText('Check your email');
  expect(await readResetLinks(email)).toHaveLength(1);
});

import {expect, test} from '@playwright/test';
import {auth} from '../../support';
import {getButton} from '../../support/app/page';
import {
  answerDialog,
  chooseFile,
  expectScreen,
  getField,
  getLink,
  openAdmin,
  submitSignIn,
} from './page';

test('@admin leaving a changed form asks first', async ({page}) => {
  await openAdmin(page, '/sessions/new');
  await getField(page, 'Title').fill('Unsaved');

  await getLink(page, 'Journey').click();
  await answerDialog(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Unsaved');

  await getLink(page, 'Journey').click();
  await answerDialog(page, 'Leave');
  await expectScreen(page, 'Journey');
});

test('@admin a form survives having to sign in again', async ({page}) => {
  const instructor = await openAdmin(page, '/sessions/new');
  await getField(page, 'Title').fill('Unsaved');
  await getField(page, 'Length').fill('10:00');
  await auth.updateUser(instructor.uid, {disabled: true});
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await auth.updateUser(instructor.uid, {disabled: false});
  await submitSignIn(page, instructor);
  await expectScreen(page, 'New session');
  await expect(getField(page, 'Title')).toHaveValue('Unsaved');
});

test('@admin the session form names the cause of each invalid input', async ({
  page,
}) => {
  const expectAlert = (text: string) =>
    expect(page.getByRole('alert').filter({hasText: text})).toBeVisible();
  await openAdmin(page, '/sessions/new');

  await chooseFile(
    page,
    'Upload a recording',
    'notes.pdf',
    Buffer.from('%PDF'),
  );
  await expectAlert('Choose a file that ends in one of .mp4');
  await chooseFile(
    page,
    'Upload a recording',
    'page.mp4',
    Buffer.from('<html>'),
  );
  await expectAlert("can't be read as audio or video");
  await chooseFile(
    page,
    'Add captions',
    'a.srt',
    Buffer.from('1\n0:1 --> 0:2\nRest'),
  );
  await expectAlert("Line 2 can't be read");

  await getField(page, 'Recording link').fill('http://example.com/a.mp4');
  await getButton(page, 'Save draft').click();
  await expectAlert('starts with https://');
  await expect(getField(page, 'Title')).toHaveAccessibleDescription(
    'Fill this in.',
  );

  await getField(page, /^Chapter list/).fill('0:00 Start\nRest');
  await getField(page, /^Chapter list/).blur();
  await expectAlert('Line 2 (“Rest”) must start with a time');
});

test('@admin a list that fails to load can be retried', async ({page}) => {
  await page.route('**/admin/api/sessions', route => route.abort());
  await openAdmin(page, '/sessions');
  await expect(page.getByRole('alert')).toContainText(
    "Couldn't load the sessions",
  );

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', {name: 'Meditations'})).toBeVisible();
});

import {expect, type Locator, type Page} from '@playwright/test';
import {createInstructor, stack} from '../../support';
import {getButton} from '../../support/app/page';

export const ADMIN_URL = `${stack.functionsUrl}/admin`;
export const DELETION_URL = `${ADMIN_URL}/delete-account`;

export function getField(scope: Page | Locator, label: string | RegExp) {
  return scope.getByLabel(label, {exact: true});
}

export function getLink(page: Page, name: string) {
  return page.getByRole('link', {name, exact: true});
}

export function expectScreen(page: Page, title: string) {
  return expect(page.getByRole('heading', {level: 1})).toHaveText(title);
}

export function answerDialog(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', {name}).click();
}

export async function submitSignIn(page: Page, {email, password}) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs in as a new instructor at the hash route `path`, and returns that user. */
export async function openAdmin(page: Page, path: string) {
  const instructor = await createInstructor();
  await page.goto(`${ADMIN_URL}#${path}`);
  await submitSignIn(page, instructor);
  await expect(page.getByRole('navigation')).toBeVisible();
  return instructor;
}

export function chooseFile(
  page: Page,
  label: string,
  name: string,
  buffer: Buffer,
) {
  return getField(page, label).setInputFiles({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
}

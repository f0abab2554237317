import {expect, type Page} from '@playwright/test';

type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', {name, exact: true});
}

/** Ignores the screens that are mounted but hidden under the current one. */
export function getVisibleText(page: Page, text: Name) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getGreeting(page: Page) {
  return page.getByRole('heading', {name: /^Good (morning|afternoon|evening)/});
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

/** Starts on Welcome. */
export async function submitSignInForm(page: Page, {email, password}) {
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens the app at `path`, signs in, and waits for Home and its catalogue. */
export async function signIn(page: Page, user, path = '/') {
  await page.goto(path);
  await submitSignInForm(page, user);
  await expect(getGreeting(page)).toBeVisible({timeout: 30_000});
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeHidden({
    timeout: 30_000,
  });
}

export const SEGMENT_NAMES = {
  hardday: 'Hard-day practices',
  full: 'Full practices',
  meditation: 'Meditations',
  nidra: 'Yoga nidra',
  breathing: 'Breathing',
};

/** Shows the session's segment of the Library, and returns the session's row. */
export async function showInLibrary(page: Page, {category, title}) {
  await openTab(page, 'Library');
  await openTab(page, SEGMENT_NAMES[category]);
  return page
    .getByRole('button')
    .filter({has: page.getByText(title, {exact: true})});
}

export async function openFromLibrary(page: Page, session) {
  const row = await showInLibrary(page, session);
  await row.click();
}

/** Starts on any tab. */
export async function openCalendar(page: Page) {
  await openTab(page, 'Home');
  await getButton(page, /Open calendar$/).click();
}

export function getPractisedDays(page: Page) {
  return page.getByRole('img', {name: /, practised$/});
}

export function expectCounter(page: Page, label: string, value: number) {
  return expect(page.getByRole('group', {name: label})).toHaveAccessibleName(
    `${label}: ${value}`,
  );
}

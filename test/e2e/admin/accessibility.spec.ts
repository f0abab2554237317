import {expect, type Page, test} from '@playwright/test';
import {createPractitioner, getSeededSession} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {getButton} from '../../support/app/page';
import {
  ADMIN_URL,
  DELETION_URL,
  expectScreen,
  openAdmin,
  submitSignIn,
} from './page';

const VIEWPORT = {width: 320, height: 640};

test.use({viewport: VIEWPORT});

/** No serious axe violation, no sideways scrolling, and nothing blocked by the security policy. */
async function expectAccessible(page: Page, title: string) {
  await expectScreen(page, title);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectNoSeriousViolations(page);
  expect(
    await page.evaluate('document.documentElement.scrollWidth'),
  ).toBeLessThanOrEqual(VIEWPORT.width);
  const messages = await page.consoleMessages();
  expect(messages.map(message => message.text()).join()).not.toContain(
    'Content Security Policy',
  );
}

test('@admin @a11y every admin screen at 320 px', async ({page}) => {
  const session = getSeededSession('hard-day-back');
  await page.goto(ADMIN_URL);
  await expectAccessible(page, 'Admin');

  await openAdmin(page, '/sessions');
  for (const [path, title] of [
    ['/sessions', 'Sessions'],
    ['/sessions/new', 'New session'],
    [`/sessions/${session.id}/edit`, 'Edit session'],
    ['/journey', 'Journey'],
    ['/journey/new', 'New step'],
    ['/classes', 'Live classes'],
    ['/classes/new', 'New class'],
    [`/sessions/${session.id}`, session.title],
  ]) {
    await page.goto(`${ADMIN_URL}#${path}`);
    await expectAccessible(page, title);
  }

  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('@admin @a11y the account deletion page at 320 px', async ({page}) => {
  await page.goto(DELETION_URL);
  await expectAccessible(page, 'Delete your account');

  await submitSignIn(page, await createPractitioner());
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  await expectAccessible(page, 'Delete your account');
});

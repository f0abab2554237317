import {expect, test} from '@playwright/test';
import {
  auth,
  buildCompletion,
  createPractitioner,
  readCompletions,
  stack,
} from '../support';
import {
  getButton,
  getGreeting,
  getVisibleText,
  signIn,
} from '../support/app/page';

const AUTH_URLS = `${stack.authEmulatorUrl}/**`;
const FUNCTION_URLS = `${stack.functionsUrl}/**`;

let user;

test.beforeEach(async ({page}) => {
  user = await createPractitioner();
  await signIn(page, user);
  await page.waitForFunction(
    "localStorage['persist:catalogue']?.includes('durationSec')",
  );
});

/** Returns the storage key. */
async function storeUnsentCompletion(page) {
  const completion = buildCompletion();
  const key = `completion:v1:${user.uid}:${completion.clientId}`;
  await page.evaluate(
    ([name, value]) => localStorage.setItem(name, value),
    [key, JSON.stringify(completion)],
  );
  return key;
}

test('with every request hanging, Home works, nobody is signed out and the queue is kept', async ({
  page,
}) => {
  await page.route(AUTH_URLS, () => {});
  await page.route(FUNCTION_URLS, () => {});
  const key = await storeUnsentCompletion(page);
  await page.clock.install();
  await page.reload();
  await expect(getButton(page, /^Recommended for you/)).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(getVisibleText(page, "Couldn't refresh")).toBeVisible();
  await expect(getGreeting(page)).toBeVisible();
  expect(
    await page.evaluate(name => localStorage.getItem(name), key),
  ).not.toBeNull();
});

for (const status of [400, 503]) {
  test(`status ${status} from Firebase Auth at start does not cost the sign-in`, async ({
    page,
  }) => {
    await page.route(AUTH_URLS, route =>
      route.fulfill({
        status,
        json: {error: {code: status, message: 'UNAVAILABLE'}},
      }),
    );
    await storeUnsentCompletion(page);
    await page.reload();
    await expect(getVisibleText(page, "Couldn't refresh")).toBeVisible();

    await page.unroute(AUTH_URLS);
    await expect
      .poll(() => readCompletions(user.uid), {timeout: 60_000})
      .toHaveLength(1);
    await expect(getGreeting(page)).toBeVisible();
  });
}

test('a remembered account that no longer exists leads to Welcome', async ({
  page,
}) => {
  await auth.deleteUser(user.uid);
  await page.reload();

  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('one 401 is followed by a silent token refresh', async ({page}) => {
  await page.route(
    `${stack.functionsUrl}/api/completions`,
    route => route.fulfill({status: 401}),
    {times: 1},
  );
  await storeUnsentCompletion(page);
  const tokenRequest = page.waitForRequest(/securetoken/);
  await page.reload();
  await tokenRequest;

  await expect.poll(() => readCompletions(user.uid)).toHaveLength(1);
  await expect(getGreeting(page)).toBeVisible();
});

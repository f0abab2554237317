import {expect, test} from '@playwright/test';
import {
  createPractitioner,
  replaceSessions,
  restoreSeed,
  seededSessions,
} from '../support';
import {
  getVisibleText,
  openTab,
  SEGMENT_NAMES,
  signIn,
} from '../support/app/page';

test.afterEach(() => restoreSeed());

test('acceptance 12: with no published session, each Library segment is empty', async ({
  page,
}) => {
  await replaceSessions(
    Object.values(seededSessions).map(session => ({
      ...session,
      published: false,
    })),
  );
  await signIn(page, await createPractitioner());
  await openTab(page, 'Library');

  for (const name of Object.values(SEGMENT_NAMES)) {
    await openTab(page, name);
    await expect(page.getByRole('tab', {name, selected: true})).toBeVisible();
    await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
  }
});

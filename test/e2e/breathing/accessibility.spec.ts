import {expect, test} from '@playwright/test';
import {createPractitioner} from '../../support';
import {expectNoSeriousViolations} from '../../support/app/accessibility';
import {getButton, signIn} from '../../support/app/page';
import {
  beginOnFrozenClock,
  chooseBreak,
  getDisc,
  getFinishedHeading,
  getPhaseLabel,
  openPickerFromHome,
  openPickerFromWelcome,
  skipSeconds,
} from '../../support/breathing/page';

test('@breathing @a11y the picker, its sheet, grounding and the safety page pass axe', async ({
  page,
}) => {
  await openPickerFromWelcome(page);
  await chooseBreak(page, '4-7-8');
  await expectNoSeriousViolations(page);

  await getButton(page, /^Make it comfortable/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, 'Dismiss').click();

  await getButton(page, 'Begin').click();
  await getButton(page, "This isn't helping").click();
  await expect(page.getByRole('heading', {name: 'Grounding'})).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Need urgent help?').click();
  await expect(
    page.getByRole('heading', {name: 'Practising safely'}),
  ).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('@breathing @a11y a running, paused, complete and finished break pass axe', async ({
  page,
}) => {
  // axe needs timers, so the clock runs between jumps.
  await page.clock.install();
  await signIn(page, await createPractitioner({notificationsOn: false}));
  await openPickerFromHome(page);
  await chooseBreak(page, '4-7-8', 300);
  await getButton(page, 'Begin').click();
  await expect(getPhaseLabel(page)).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Pause').click();
  await expect(getPhaseLabel(page)).toHaveText('Paused');
  await expectNoSeriousViolations(page);

  await getButton(page, 'Resume').click();
  await skipSeconds(page, 330);
  await expect(getFinishedHeading(page)).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Another minute').click();
  await skipSeconds(page, 63);
  await expect(page.getByRole('status')).toContainText('Well done');
  await expectNoSeriousViolations(page);
});

test('@breathing @a11y under a screen reader, every control has a role, a name and a state', async ({
  page,
}) => {
  await page.clock.install();
  await openPickerFromWelcome(page, '/?screenReader=on');
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - button "Close"
    - heading "Breathing break"
    - radiogroup "Technique":
      - radio /^Box/ [checked=false]
      - radio /^4-7-8/ [checked=false]
      - radio /^Physiological sigh/ [checked]
    - radiogroup "Length":
      - radio "1 min" [checked]
      - radio "3 min" [checked=false]
      - radio "5 min" [checked=false]
    - button "Make it comfortable Usual pace · haptics on · sound off"
    - button "Practising safely"
    - button "Begin"
  `);

  await beginOnFrozenClock(page);
  await skipSeconds(page, 35);
  await expect(page.locator('[aria-live]').filter({visible: true})).toHaveText(
    'Breathe out',
  );
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - button "Close"
    - switch "Haptics" [checked]
    - button "Pause"
    - button "This isn't helping"
  `);

  await getButton(page, 'Pause').click();
  await page.clock.resume();
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - button "Change technique"
    - button "Resume"
    - button "Make it comfortable"
  `);

  await getButton(page, 'Make it comfortable').click();
  await expect(page.getByRole('dialog')).toMatchAriaSnapshot(`
    - button "Dismiss"
    - radiogroup "Pace":
      - radio "Quicker" [checked=false]
      - radio "Usual" [checked]
      - radio "Slower" [checked=false]
    - switch "Skip the holds" [checked=false]
    - switch "Haptics" [checked]
    - switch "Sound" [checked=false]
  `);
});

test('@breathing the circle and controls fit a small phone in both orientations', async ({
  page,
}) => {
  await openPickerFromWelcome(page);
  await getButton(page, 'Begin').click();
  await getButton(page, 'Pause').click();
  for (const viewport of [
    {width: 320, height: 568},
    {width: 568, height: 320},
  ]) {
    await page.setViewportSize(viewport);
    for (const locator of [
      getDisc(page),
      page.getByText('Take your time'),
      getButton(page, 'Make it comfortable'),
      getButton(page, "This isn't helping"),
    ]) {
      await expect(locator).toBeInViewport({ratio: 0.99});
    }
  }
});

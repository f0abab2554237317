import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export async function expectNoSeriousViolations(page: Page) {
  // axe would measure contrast through a sheet that is still fading in.
  await page.waitForFunction(
    "document.getAnimations().every(animation => animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity)",
  );
  // Legacy mode runs in the page itself, and saves opening a second page for each check.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({id, elements: nodes.map(node => node.html)}));
  expect.soft(seriousViolations).toEqual([]);
}

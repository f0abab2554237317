import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {readStackSettings} from './dev/stack/settings';
import {getLaunchOptions, PHONE_VIEWPORT} from './test/support/chromium';
import {getOutputDirectory} from './test/support/runner/outputDirectory';

const SERIAL_SPECS = '**/*.serial.spec.ts';

// `npm run test:e2e` starts a stack, then runs the two projects one after the other.
export default defineConfig({
  testDir: 'test/e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: readStackSettings().webUrl,
    viewport: PHONE_VIEWPORT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'parallel',
      testIgnore: SERIAL_SPECS,
      fullyParallel: true,
      outputDir: path.join(getOutputDirectory(), 'parallel'),
    },
    {
      name: 'serial',
      testMatch: SERIAL_SPECS,
      workers: 1,
      outputDir: path.join(getOutputDirectory(), 'serial'),
    },
  ],
});

// Usage: runTests.ts <server | e2e | all> [arguments for Jest or Playwright]
import {cpSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod/v3';
import {startStack} from '../../../dev/stack/startStack';
import {exitWithError} from '../../../dev/stack/startupError';
import {findChromium} from '../chromium';
import {getOutputDirectory} from './outputDirectory';
import {runBrowserTests, runServerTests} from './suites';

const SUITES = {
  server: [runServerTests],
  e2e: [runBrowserTests],
  all: [runServerTests, runBrowserTests],
};

async function runTests(): Promise<boolean> {
  const selection = z.enum(['server', 'e2e', 'all']).parse(process.argv[2]);
  const needsBrowser = selection !== 'server';
  if (needsBrowser) {
    findChromium();
  }
  console.log('Starting the test stack…');
  const {settings, stop} = await startStack({
    webMode: needsBrowser ? 'production' : undefined,
  });
  try {
    const results: boolean[] = [];
    for (const runSuite of SUITES[selection]) {
      results.push(await runSuite(process.argv.slice(3)));
    }
    const hasPassed = results.every(Boolean);
    if (!hasPassed) {
      const logPath = path.join(getOutputDirectory(), 'emulators.log');
      cpSync(settings.emulatorLogPath, logPath);
      console.error(`Server log: ${path.relative('.', logPath)}`);
    }
    return hasPassed;
  } finally {
    await stop();
  }
}

runTests().then(hasPassed => process.exit(hasPassed ? 0 : 1), exitWithError);

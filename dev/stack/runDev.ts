import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod/v3';
import {TEST_LOGINS, TEST_PASSWORD} from '../seed/accounts';
import {startMinuteSchedule} from './schedule';
import type {StackSettings} from './settings';
import {startStack} from './startStack';
import {exitWithError, StartupError} from './startupError';

const LABEL_WIDTH = 28;

const portOffsetSchema = z.coerce.number().int().min(0);

function parsePortOffset(): number {
  try {
    const {values} = parseArgs({
      options: {'port-offset': {type: 'string', default: '0'}},
    });
    return portOffsetSchema.parse(values['port-offset']);
  } catch {
    throw new StartupError(
      'Usage: npm run dev [-- --port-offset N], where N is a non-negative integer',
    );
  }
}

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

function printSummary(settings: StackSettings): void {
  const lines = [
    '',
    'Medical Yoga is running. Press Ctrl-C to stop it and discard its data.',
    '',
    formatRow('App', settings.webUrl),
    formatRow('Admin', `${settings.functionsUrl}/admin`),
    formatRow(
      'Account deletion page',
      `${settings.functionsUrl}/admin/delete-account`,
    ),
    formatRow('Password reset emails', `${settings.devServerUrl}/inbox`),
    formatRow('Functions', settings.functionsUrl),
    formatRow('Auth emulator', settings.authEmulatorUrl),
    formatRow('Firestore emulator', settings.firestoreEmulatorUrl),
    formatRow('Server log', path.relative('.', settings.emulatorLogPath)),
    '',
    `Test logins (password: ${TEST_PASSWORD})`,
    ...Object.values(TEST_LOGINS).map(({name, email}) =>
      formatRow(name, email),
    ),
    '',
  ];
  console.log(lines.join('\n'));
}

async function runDev(): Promise<void> {
  const portOffset = parsePortOffset();
  console.log('Starting the emulators and the web app…');
  const {settings} = await startStack({
    projectId: 'demo-medical-yoga',
    portOffset,
    webMode: 'development',
    watchFunctions: true,
  });
  startMinuteSchedule(settings);
  printSummary(settings);
}

runDev().catch(exitWithError);

import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import devConfig from '../../firebase.dev.json';
import {PROJECT_ROOT} from './createSettings';
import type {StackPorts} from './ports';
import type {Service} from './service';
import {HOST, type StackSettings} from './settings';
import {StartupError} from './startupError';

const READY_FILE_NAME = 'emulators-ready';
const POLL_INTERVAL_MS = 100;
const LOG_EXCERPT_LINE_COUNT = 20;

// The CLI runs this once the emulators are up, and shuts them down when it exits.
// It exits when its stdin closes, so the emulators stop even if this process is killed.
const KEEP_ALIVE_COMMAND = `node -e "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`;

/** The CLI takes ports only from a config file, and refuses paths outside that file's directory. */
function writeFirebaseConfig(runDirectory: string, ports: StackPorts): void {
  const emulators = {
    ...devConfig.emulators,
    auth: {host: HOST, port: ports.auth},
    firestore: {
      host: HOST,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
    functions: {host: HOST, port: ports.functions},
    hub: {host: HOST, port: ports.hub},
    logging: {host: HOST, port: ports.logging},
    eventarc: {host: HOST, port: ports.eventarc},
    tasks: {host: HOST, port: ports.tasks},
  };
  fs.writeFileSync(
    path.join(runDirectory, 'firebase.json'),
    JSON.stringify({...devConfig, emulators}),
  );
  fs.copyFileSync(
    path.join(PROJECT_ROOT, devConfig.firestore.rules),
    path.join(runDirectory, devConfig.firestore.rules),
  );
}

function createEmulatorError(summary: string, logPath: string): StartupError {
  const lines = fs.readFileSync(logPath, 'utf8').trimEnd().split('\n');
  return new StartupError(
    [summary, ...lines.slice(-LOG_EXCERPT_LINE_COUNT)].join('\n'),
  );
}

async function waitUntilReady(
  cli: ChildProcess,
  {runDirectory, functionsUrl, emulatorLogPath}: StackSettings,
): Promise<void> {
  while (!fs.existsSync(path.join(runDirectory, READY_FILE_NAME))) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw createEmulatorError(
        'The emulators did not start:',
        emulatorLogPath,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  // The CLI reports success even if no function loaded.
  const response = await fetch(`${functionsUrl}/api/profile`);
  if (response.status !== 401) {
    throw createEmulatorError('The functions did not load:', emulatorLogPath);
  }
}

export function startEmulators(
  settings: StackSettings,
  ports: StackPorts,
): Service {
  writeFirebaseConfig(settings.runDirectory, ports);
  // Not in the run directory: it holds Unix sockets, whose paths are limited to about 100 bytes.
  const tempDirectory = fs.mkdtempSync(path.join(tmpdir(), 'medical-yoga-'));
  const logDescriptor = fs.openSync(settings.emulatorLogPath, 'a');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${settings.projectId}`,
      '--non-interactive',
      KEEP_ALIVE_COMMAND,
    ],
    {
      cwd: settings.runDirectory,
      // Keeps Ctrl-C from the CLI, which abandons its Java process on a second signal.
      detached: true,
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        TMPDIR: tempDirectory,
        // Each concurrent request gets its own worker process, up to this limit.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        // Discovers functions through a file, since concurrent stacks would race for a port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  fs.closeSync(logDescriptor);
  const exited = once(cli, 'exit');

  return {
    ready: waitUntilReady(cli, settings),
    async stop() {
      cli.stdin?.destroy();
      await exited;
      fs.rmSync(tempDirectory, {recursive: true, force: true});
    },
  };
}

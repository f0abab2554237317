import {randomBytes} from 'node:crypto';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {constants} from 'node:os';
import path from 'node:path';
import {type BuildOptions, context as createBuildContext} from 'esbuild';
import devConfig from '../../firebase.dev.json';
import {
  buildFunctions,
  createBuildOptions,
  type FunctionsBuild,
} from '../../scripts/buildFunctions';
import {seedTestLogins} from '../seed/accounts';
import {readSampleSessions} from '../seed/catalogue';
import {seedSharedData} from '../seed/sharedData';
import {connectToStack} from './adminSdk';
import {enableEmailPrivacy} from './authEmulator';
import {createSettings} from './createSettings';
import {startEmulators} from './emulators';
import {allocatePorts} from './ports';
import {checkPrerequisites} from './prerequisites';
import {startDevServer} from './server/devServer';
import type {Service} from './service';
import type {StackSettings} from './settings';
import {startWebServer, type WebMode} from './web';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface StackOptions {
  /** Defaults to a unique id. The "demo-" prefix keeps the CLI away from real projects. */
  projectId?: `demo-${string}`;
  /** Added to the fixed dev ports. Without it, the OS assigns free ports. */
  portOffset?: number;
  /** Without it, the web app is not started. */
  webMode?: WebMode;
  /** Rebuilds the functions and their web pages when their source changes. */
  watchFunctions?: boolean;
}

export interface Stack {
  settings: StackSettings;
  /** Starts the web app in a stack that was started without `webMode`. */
  startWeb(mode: WebMode): Promise<void>;
  /** Stops every process and removes the stack's directories. Idempotent. */
  stop(): Promise<void>;
}

function describeFunctionsBuild(settings: StackSettings): FunctionsBuild {
  return {
    entryPoint: 'dev/functions/index.ts',
    outputDirectory: path.join(
      settings.runDirectory,
      devConfig.functions.source,
    ),
    // The CLI loads the bundle for discovery without passing on the environment.
    define: {
      'process.env.STACK_SETTINGS': JSON.stringify(JSON.stringify(settings)),
    },
    pages: {
      entryDirectory: 'dev/admin/entries',
      define: {AUTH_EMULATOR_URL: JSON.stringify(settings.authEmulatorUrl)},
    },
    allowsDevCode: true,
  };
}

function startBuildWatcher(buildOptions: BuildOptions): Service {
  const buildContext = createBuildContext(buildOptions);
  return {
    ready: buildContext.then(context => context.watch()),
    stop: () => buildContext.then(context => context.dispose()),
  };
}

async function seedEmulators(settings: StackSettings): Promise<void> {
  const dependencies = connectToStack(settings);
  const sessionsBySlug = readSampleSessions(settings.devServerUrl);
  writeFileSync(settings.seededSessionsPath, JSON.stringify(sessionsBySlug));
  await Promise.all([
    enableEmailPrivacy(settings),
    seedSharedData(dependencies.firestore, sessionsBySlug),
    seedTestLogins(dependencies, sessionsBySlug),
  ]);
}

/**
 * Starts and seeds the emulators, the dev server and the web app, and points
 * `process.env` at them. A stop signal stops the stack and exits the process.
 */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  checkPrerequisites();
  const ports = await allocatePorts(options.portOffset);
  const runId = randomBytes(4).toString('hex');
  const projectId = options.projectId ?? `demo-test-${runId}`;
  const settings = createSettings(runId, projectId, ports);
  const functionsBuild = describeFunctionsBuild(settings);
  const services: Service[] = [];
  let stopped: Promise<void> | undefined;

  async function addService(startService: () => Service): Promise<void> {
    if (stopped) {
      throw new Error('The stack has been stopped');
    }
    const service = startService();
    services.push(service);
    await service.ready;
  }

  const stack: Stack = {
    settings,
    startWeb: mode => addService(() => startWebServer(settings, mode)),
    stop() {
      stopped ??= Promise.allSettled(
        services.map(service => service.stop()),
      ).then(() =>
        rmSync(settings.runDirectory, {recursive: true, force: true}),
      );
      return stopped;
    },
  };

  async function startBackend(): Promise<void> {
    await buildFunctions(functionsBuild);
    if (options.watchFunctions) {
      const {functions, pages} = createBuildOptions(functionsBuild);
      await addService(() => startBuildWatcher(functions));
      await addService(() => startBuildWatcher(pages));
    }
    await addService(() => startEmulators(settings, ports));
    await seedEmulators(settings);
  }

  for (const signal of STOP_SIGNALS) {
    process.on(signal, async () => {
      await stack.stop();
      process.exit(128 + constants.signals[signal]);
    });
  }

  try {
    mkdirSync(settings.uploadDirectory, {recursive: true});
    await Promise.all([
      addService(() => startDevServer(settings, ports.devServer)),
      startBackend(),
      options.webMode && stack.startWeb(options.webMode),
    ]);
    return stack;
  } catch (error) {
    await stack.stop();
    throw error;
  }
}

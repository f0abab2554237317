import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {PROJECT_ROOT} from './createSettings';
import type {Service} from './service';
import {createStackEnvironment, type StackSettings} from './settings';
import {StartupError} from './startupError';

/** "development" is Vite's dev server; "production" is a static preview of a production build. */
export type WebMode = 'development' | 'production';

/** Vite gets its own process because it sets NODE_ENV and exits on SIGTERM. */
export function startWebServer(
  settings: StackSettings,
  mode: WebMode,
): Service {
  const vite = fork(path.join(__dirname, 'runVite.ts'), {
    cwd: PROJECT_ROOT,
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...createStackEnvironment(settings),
      NODE_ENV: mode,
      VITE_PROJECT_ID: settings.projectId,
      VITE_AUTH_EMULATOR_URL: settings.authEmulatorUrl,
      VITE_FUNCTIONS_URL: settings.functionsUrl,
      VITE_DEV_SERVER_URL: settings.devServerUrl,
    },
  });
  const exited = once(vite, 'exit');

  return {
    ready: Promise.race([
      once(vite, 'message'),
      exited.then(() => {
        throw new StartupError('Vite exited before the web app was ready.');
      }),
    ]),
    stop() {
      vite.kill();
      return exited;
    },
  };
}

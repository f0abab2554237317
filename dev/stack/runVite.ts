// The child process of `startWebServer`. It sends one message when the app is being served.
import path from 'node:path';
import {PROJECT_ROOT} from './createSettings';
import {HOST, readStackSettings} from './settings';
import {exitWithError} from './startupError';

async function serveWebApp(): Promise<void> {
  const {build, createServer, preview} = await import('vite');
  const {webUrl, runDirectory} = readStackSettings();
  const port = Number(new URL(webUrl).port);
  const address = {host: HOST, port, strictPort: true};
  const sharedConfig = {
    root: path.join(PROJECT_ROOT, 'dev/browser'),
    clearScreen: false,
  };

  if (process.env.NODE_ENV === 'development') {
    const server = await createServer({
      ...sharedConfig,
      logLevel: 'warn',
      // Concurrent dev servers would overwrite each other's optimized dependencies.
      cacheDir: path.join(PROJECT_ROOT, `node_modules/.vite/port-${port}`),
      server: address,
    });
    await server.listen();
    return;
  }

  const productionConfig = {
    ...sharedConfig,
    logLevel: 'error',
    build: {
      outDir: path.join(runDirectory, 'web'),
      reportCompressedSize: false,
    },
  } as const;
  await build(productionConfig);
  await preview({...productionConfig, preview: address});
}

process.on('disconnect', () => process.exit());
serveWebApp().then(() => process.send?.('ready'), exitWithError);

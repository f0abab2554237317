import {once} from 'node:events';
import {type AddressInfo, createServer, type Server} from 'node:net';
import devConfig from '../../firebase.dev.json';
import {hasErrorCode} from '../../functions/errorCodes';
import {HOST} from './settings';
import {StartupError} from './startupError';

export const DEV_PORTS = {
  web: 5173,
  devServer: 5174,
  auth: devConfig.emulators.auth.port,
  firestore: devConfig.emulators.firestore.port,
  functions: devConfig.emulators.functions.port,
};

const ANY_FREE_PORT = 0;
const MAX_PORT = 65535;

export type StackPorts = Awaited<ReturnType<typeof allocatePorts>>;

/**
 * Returns `DEV_PORTS` plus `portOffset`, or OS-assigned ports if `portOffset` is
 * undefined. The ports that only the Firebase CLI uses are always OS-assigned.
 */
export async function allocatePorts(portOffset: number | undefined) {
  // Every port stays bound until all are chosen, so that none is assigned twice.
  const servers: Server[] = [];

  async function bindPort(port: number): Promise<number> {
    if (port > MAX_PORT) {
      throw new StartupError(
        `Port ${port} exceeds ${MAX_PORT}. Pass a smaller --port-offset.`,
      );
    }
    const server = createServer(socket => socket.destroy()).listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw hasErrorCode(error, 'EADDRINUSE')
        ? new StartupError(
            `Port ${port} is in use. Stop the program that uses it, or pass another offset: npm run dev -- --port-offset 100`,
          )
        : error;
    }
    servers.push(server);
    return (server.address() as AddressInfo).port;
  }

  const bindDevPort = (port: number) =>
    bindPort(portOffset === undefined ? ANY_FREE_PORT : port + portOffset);

  try {
    return {
      web: await bindDevPort(DEV_PORTS.web),
      devServer: await bindDevPort(DEV_PORTS.devServer),
      auth: await bindDevPort(DEV_PORTS.auth),
      firestore: await bindDevPort(DEV_PORTS.firestore),
      functions: await bindDevPort(DEV_PORTS.functions),
      firestoreWebsocket: await bindPort(ANY_FREE_PORT),
      hub: await bindPort(ANY_FREE_PORT),
      logging: await bindPort(ANY_FREE_PORT),
      eventarc: await bindPort(ANY_FREE_PORT),
      tasks: await bindPort(ANY_FREE_PORT),
    };
  } finally {
    await Promise.all(servers.map(server => once(server.close(), 'close')));
  }
}

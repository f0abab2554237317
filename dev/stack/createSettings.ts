import {randomUUID} from 'node:crypto';
import path from 'node:path';
import type {StackPorts} from './ports';
import {HOST, type StackSettings} from './settings';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function createSettings(
  runId: string,
  projectId: string,
  ports: StackPorts,
): StackSettings {
  // Inside the project, so that the functions bundle resolves the root node_modules.
  const runDirectory = path.join(PROJECT_ROOT, 'build/stacks', runId);
  return {
    runId,
    projectId,
    webUrl: `http://${HOST}:${ports.web}`,
    authEmulatorUrl: `http://${HOST}:${ports.auth}`,
    firestoreEmulatorUrl: `http://${HOST}:${ports.firestore}`,
    functionsUrl: `http://${HOST}:${ports.functions}/${projectId}/us-central1`,
    devServerUrl: `http://${HOST}:${ports.devServer}`,
    runDirectory,
    uploadDirectory: path.join(runDirectory, 'uploads'),
    emulatorLogPath: path.join(runDirectory, 'emulators.log'),
    seededSessionsPath: path.join(runDirectory, 'sessions.json'),
    mediaSigningKey: randomUUID(),
  };
}

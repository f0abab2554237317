export const HOST = '127.0.0.1';

/** Describes one running stack. Child processes receive it as JSON in `STACK_SETTINGS`. */
export interface StackSettings {
  /** Unique among the stacks that run at the same time. */
  runId: string;
  projectId: string;
  webUrl: string;
  authEmulatorUrl: string;
  firestoreEmulatorUrl: string;
  /** Append `/<function name>`. */
  functionsUrl: string;
  /** Serves media, the inbox and recorded pushes. */
  devServerUrl: string;
  /** Holds the stack's builds and logs, and is removed when it stops. */
  runDirectory: string;
  uploadDirectory: string;
  emulatorLogPath: string;
  /** A JSON file of the seeded sessions by slug. */
  seededSessionsPath: string;
  mediaSigningKey: string;
}

export function readStackSettings(): StackSettings {
  const json = process.env.STACK_SETTINGS;
  if (!json) {
    throw new Error(
      'STACK_SETTINGS is not set. Use `npm run test:server`, `npm run test:e2e` or `npm run bench`, which start a stack.',
    );
  }
  return JSON.parse(json);
}

/** The variables that point a process, and the Admin SDK in it, at the stack. */
export function createStackEnvironment(
  settings: StackSettings,
): Record<string, string> {
  return {
    STACK_SETTINGS: JSON.stringify(settings),
    GCLOUD_PROJECT: settings.projectId,
    FIREBASE_AUTH_EMULATOR_HOST: new URL(settings.authEmulatorUrl).host,
    FIRESTORE_EMULATOR_HOST: new URL(settings.firestoreEmulatorUrl).host,
    // Otherwise Google's libraries look for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}

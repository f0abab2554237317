import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const PLATFORMS = ['android', 'ios'] as const;

export type PhonePlatform = (typeof PLATFORMS)[number];

/** Rejects with the program's standard error if it fails. */
export const runProgram = promisify(execFile);

/** Resolves to the standard output of the React Native CLI. */
export async function runReactNativeCli(
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const {stdout} = await runProgram(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    {cwd: PROJECT_ROOT, env: {...process.env, ...environment}},
  );
  return stdout;
}

export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

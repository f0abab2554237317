import {execFile} from 'node:child_process';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);

/** Resolves with stderr, where ffmpeg prints measurements. Rejects on a non-zero exit code. */
export async function runProgram(
  program: string,
  args: string[],
  stdinChunks?: Iterable<Uint8Array>,
): Promise<string> {
  const execution = execFileAsync(program, args);
  const {stdin} = execution.child;
  const [{stderr}] = await Promise.all([
    execution,
    stdin && stdinChunks && pipeline(stdinChunks, stdin),
  ]);
  return stderr;
}

export function runFfmpeg(
  argumentGroups: string[][],
  stdinChunks?: Iterable<Uint8Array>,
): Promise<string> {
  return runProgram(
    'ffmpeg',
    ['-hide_banner', '-nostats', '-y', ...argumentGroups.flat()],
    stdinChunks,
  );
}

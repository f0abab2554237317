import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {PROJECT_ROOT} from '../../../dev/stack/createSettings';

const JEST_COMMAND = [
  require.resolve('jest/bin/jest'),
  '--config=test/server/jest.config.js',
];
const PLAYWRIGHT_COMMAND = [require.resolve('@playwright/test/cli'), 'test'];

/** Projects of playwright.config.ts. One invocation would run them concurrently. */
const BROWSER_PROJECTS = ['parallel', 'serial'];

async function runNode(args: string[], stdout: 'inherit' | 'pipe' = 'inherit') {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT,
    stdio: ['inherit', stdout, 'inherit'],
  });
  process.once('exit', () => child.kill('SIGINT'));
  const [[exitCode], output] = await Promise.all([
    once(child, 'exit'),
    child.stdout ? text(child.stdout) : '',
  ]);
  return {hasPassed: exitCode === 0, output};
}

export async function runServerTests(args: string[]): Promise<boolean> {
  const {hasPassed} = await runNode([...JEST_COMMAND, ...args]);
  return hasPassed;
}

/** Runs each project in which `args` selects a test, one after the other. */
export async function runBrowserTests(args: string[]): Promise<boolean> {
  const command = [...PLAYWRIGHT_COMMAND, ...args];
  const listing = await runNode(
    [...command, '--list', '--reporter=list'],
    'pipe',
  );
  const projects = BROWSER_PROJECTS.filter(project =>
    listing.output.includes(`[${project}] ›`),
  );
  if (!listing.hasPassed || projects.length === 0) {
    console.error(listing.output);
    return false;
  }

  const results: boolean[] = [];
  for (const project of projects) {
    const {hasPassed} = await runNode([...command, `--project=${project}`]);
    results.push(hasPassed);
  }
  return results.every(Boolean);
}

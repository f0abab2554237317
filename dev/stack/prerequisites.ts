import {spawnSync} from 'node:child_process';
import which from 'which';
import {StartupError} from './startupError';

export function checkPrerequisites(): void {
  if (!which.sync('firebase', {nothrow: true})) {
    throw new StartupError(
      'The Firebase CLI (`firebase`) is not on PATH. Install it: https://firebase.google.com/docs/cli',
    );
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError(
      'Java (`java`) is not on PATH. Install a JDK: the Firestore emulator needs one.',
    );
  }
}

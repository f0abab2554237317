import path from 'node:path';
import {PROJECT_ROOT} from '../../../dev/stack/createSettings';
import {readStackSettings} from '../../../dev/stack/settings';

/** Holds this run's screenshots and logs, and outlives the stack. */
export function getOutputDirectory(): string {
  return path.join(PROJECT_ROOT, 'test-results', readStackSettings().runId);
}

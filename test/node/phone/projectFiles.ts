import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../../../scripts/phone/project';

export function getProjectPath(...segments) {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectFile(...segments) {
  return readFileSync(getProjectPath(...segments), 'utf8');
}

import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {MEDIA_DIRECTORY} from '../../../dev/catalogue/paths';
import {listCues} from '../../../dev/catalogue/script';

export const RECORDS = Object.fromEntries(
  readdirSync(MEDIA_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(MEDIA_DIRECTORY, fileName), 'utf8')),
    ]),
);

export const RECORDING_ENTRIES = Object.entries(RECORDS).filter(
  ([, record]) => record.mediaType !== 'animated',
);

/** Every movement of a video script, with its cue text and the pose that it starts from. */
export function listTransitions(script) {
  const cues = listCues(script).filter(cue => cue.movement);
  return cues.map(({text, movement}, index) => ({
    text,
    movement,
    from: cues[index - 1]?.movement.to ?? script.initialPose,
  }));
}

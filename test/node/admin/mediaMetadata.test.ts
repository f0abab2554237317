import {readFileSync} from 'node:fs';
import path from 'node:path';
import {readFileMetadata} from '../../../admin/services/mediaMetadata';
import {CATALOGUE_DIRECTORY} from '../../../dev/seed/catalogue';

const video = readFileSync(path.join(CATALOGUE_DIRECTORY, 'hard-day-back.mp4'));
const audio = readFileSync(path.join(CATALOGUE_DIRECTORY, 'meditation-5.m4a'));

test.each([
  ['video', video],
  ['audio', audio],
])('an .MP4 file that holds %s is read as such', async (mediaType, content) => {
  expect(await readFileMetadata(new File([content], 'Take 2.MP4'))).toEqual({
    value: {mediaType, durationSec: 300},
  });
});

test.each([
  ['an empty', 0],
  ['a partly copied', video.length / 2],
])('%s file is rejected', async (_name, byteCount) => {
  const file = new File([video.subarray(0, byteCount)], 'practice.mp4');
  expect((await readFileMetadata(file)).error).toContain('is incomplete');
});

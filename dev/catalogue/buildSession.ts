import {createCanvas} from '@napi-rs/canvas';
import {copyFile, stat} from 'node:fs/promises';
import path from 'node:path';
import type {Session} from '../../src/domain/session';
import {drawIllustration} from './artwork/drawIllustration';
import {ARTWORK_HEIGHT, ARTWORK_WIDTH} from './artwork/shapes';
import {encodeNarration} from './audio/narration';
import {getSpeechSec, synthesizeSentences} from './audio/voice';
import {drawScene} from './drawing/scenes';
import {writeAtomically, writeFileAtomically} from './files';
import {MEDIA_DIRECTORY} from './paths';
import {
  createAnimatedRecord,
  createRecordingRecord,
  getMediaFileName,
} from './record';
import {listCues, splitSentences} from './script';
import type {RecordingScript, Script} from './script';
import {createTimeline} from './timeline';
import {planClips} from './video/clips';
import {encodeVideo} from './video/encodeVideo';

const JPEG_QUALITY = 90;

function renderArtwork(script: Script): Promise<Buffer> {
  const canvas = createCanvas(ARTWORK_WIDTH, ARTWORK_HEIGHT);
  if (script.mediaType === 'video') {
    drawScene(canvas.getContext('2d'), script.poster.pose, {
      framing: script.poster,
    });
  } else {
    drawIllustration(canvas.getContext('2d'), script.illustration);
  }
  return canvas.encode('jpeg', JPEG_QUALITY);
}

async function buildRecording(script: RecordingScript): Promise<Session> {
  await synthesizeSentences(
    listCues(script).flatMap(cue => splitSentences(cue.text)),
  );
  const timeline = createTimeline(script, getSpeechSec);
  const narrationPath = await encodeNarration(timeline);
  const mediaPath = path.join(MEDIA_DIRECTORY, getMediaFileName(script));
  await writeAtomically(mediaPath, temporaryPath =>
    script.mediaType === 'video'
      ? encodeVideo(
          planClips(script.initialPose, timeline),
          narrationPath,
          temporaryPath,
        )
      : copyFile(narrationPath, temporaryPath),
  );
  return createRecordingRecord(script, timeline, (await stat(mediaPath)).size);
}

export function listSessionPaths(script: Script): string[] {
  return [
    `${script.slug}.jpg`,
    `${script.slug}.json`,
    ...(script.mediaType === 'animated' ? [] : [getMediaFileName(script)]),
  ].map(fileName => path.join(MEDIA_DIRECTORY, fileName));
}

/** Writes the record last, so that the seed never finds one without its media and artwork. */
export async function buildSession(script: Script): Promise<void> {
  const basePath = path.join(MEDIA_DIRECTORY, script.slug);
  const record =
    script.mediaType === 'animated'
      ? createAnimatedRecord(script)
      : await buildRecording(script);
  await writeFileAtomically(`${basePath}.jpg`, await renderArtwork(script));
  await writeFileAtomically(
    `${basePath}.json`,
    `${JSON.stringify(record, null, 2)}\n`,
  );
}

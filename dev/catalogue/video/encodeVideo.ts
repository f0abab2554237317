import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {getCachedFile, hashContent, withTemporaryDirectory} from '../files';
import {runFfmpeg} from '../programs';
import type {Clip} from './clips';
import {FRAME_HEIGHT, FRAME_WIDTH, renderFrame} from './frames';

const FRAME_RATE = 24;
const CLIP_ARGUMENTS = [
  ['-f', 'rawvideo', '-pix_fmt', 'rgba', '-r', `${FRAME_RATE}`],
  ['-s', `${FRAME_WIDTH}x${FRAME_HEIGHT}`, '-i', 'pipe:0'],
  ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-c:v', 'libx264', '-profile:v', 'high', '-level', '3.1', '-threads', '1'],
  ['-tune', 'animation', '-crf', '26', '-g', '240'],
  // The figure differs from the backdrop mostly in hue, so its edges need chroma detail.
  ['-chromaoffset', '-4'],
  // Identical stream headers in every clip allow concatenation without re-encoding.
  ['-x264-params', 'stitchable=1'],
  // Drops the SEI message in which x264 would repeat its settings in every clip.
  ['-bsf:v', 'filter_units=remove_types=6'],
];

function* renderFrames(clip: Clip): Generator<Uint8Array> {
  const frameCount = clip.durationSec * FRAME_RATE;
  for (let index = 0; index < frameCount; index++) {
    yield renderFrame(clip, index / frameCount);
  }
}

function encodeClip(clip: Clip): Promise<string> {
  // The sample frame invalidates the cache entry when the drawing code changes.
  const cacheKey = [clip, CLIP_ARGUMENTS, hashContent(renderFrame(clip, 0.25))];
  return getCachedFile(cacheKey, 'mp4', outputPath =>
    runFfmpeg([...CLIP_ARGUMENTS, [outputPath]], renderFrames(clip)),
  );
}

/** Encodes each distinct clip once, then concatenates them with the narration. */
export function encodeVideo(
  clips: Clip[],
  narrationPath: string,
  outputPath: string,
): Promise<void> {
  return withTemporaryDirectory(async directory => {
    const entries: string[] = [];
    for (const clip of clips) {
      entries.push(
        `file '${path.relative(directory, await encodeClip(clip))}'`,
      );
    }
    const listPath = path.join(directory, 'clips.txt');
    await writeFile(listPath, entries.join('\n'));
    await runFfmpeg([
      ['-f', 'concat', '-safe', '0', '-auto_convert', '0', '-i', listPath],
      ['-i', narrationPath],
      ['-c', 'copy', '-movflags', '+faststart', outputPath],
    ]);
  });
}

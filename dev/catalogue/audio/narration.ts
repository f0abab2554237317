import {getCachedFile, hashContent} from '../files';
import {runFfmpeg} from '../programs';
import type {Timeline} from '../timeline';
import {BYTES_PER_SAMPLE, readSpeech, SAMPLE_RATE} from './voice';

const TARGET_LUFS = -19;
const TOLERANCE_LU = 1;
const PCM_INPUT = ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-i', 'pipe:0'];
const COMPRESSOR =
  'highpass=70,acompressor=threshold=-24dB:ratio=3:attack=5:release=120';
const LIMITER = 'alimiter=limit=0.8:level=false';
const AAC_OUTPUT = ['-ar', '24000', '-c:a', 'aac', '-b:a', '32k'];

function getByteOffset(timeSec: number): number {
  return Math.round(timeSec * SAMPLE_RATE) * BYTES_PER_SAMPLE;
}

function mixSpeech({captions, durationSec}: Timeline): Buffer {
  const pcm = Buffer.alloc(getByteOffset(durationSec));
  for (const {text, startSec} of captions) {
    readSpeech(text).copy(pcm, getByteOffset(startSec));
  }
  return pcm;
}

/** Integrated loudness in LUFS after `filter`. The measurement is gated, so pauses do not lower it. */
async function measureLoudness(
  input: string[],
  filter: string,
  stdinChunks?: Buffer[],
): Promise<number> {
  const log = await runFfmpeg(
    [input, ['-af', `${filter},ebur128=framelog=verbose`, '-f', 'null', '-']],
    stdinChunks,
  );
  const loudness = [...log.matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1)?.[1];
  if (!loudness) {
    throw new Error(`ffmpeg printed no integrated loudness:\n${log}`);
  }
  return Number(loudness);
}

/** Returns the path of the timeline's speech as AAC. Rejects if it misses TARGET_LUFS. */
export function encodeNarration(timeline: Timeline): Promise<string> {
  const pcm = mixSpeech(timeline);
  const cacheKey = [
    hashContent(pcm),
    TARGET_LUFS,
    COMPRESSOR,
    LIMITER,
    AAC_OUTPUT,
  ];
  return getCachedFile(cacheKey, 'm4a', async outputPath => {
    const gainDb =
      TARGET_LUFS - (await measureLoudness(PCM_INPUT, COMPRESSOR, [pcm]));
    await runFfmpeg(
      [
        PCM_INPUT,
        ['-af', `${COMPRESSOR},volume=${gainDb}dB,${LIMITER}`],
        AAC_OUTPUT,
        ['-movflags', '+faststart', outputPath],
      ],
      [pcm],
    );
    const loudness = await measureLoudness(['-i', outputPath], 'anull');
    if (Math.abs(loudness - TARGET_LUFS) > TOLERANCE_LU) {
      throw new Error(
        `Narration is ${loudness} LUFS; expected ${TARGET_LUFS} ± ${TOLERANCE_LU}`,
      );
    }
  });
}

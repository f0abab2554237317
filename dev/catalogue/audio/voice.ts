import {existsSync, readFileSync, statSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {
  getCachePath,
  withTemporaryDirectory,
  writeFileAtomically,
} from '../files';
import {runProgram} from '../programs';

/** Speech is mono, signed 16-bit little-endian PCM. */
export const SAMPLE_RATE = 32000;
export const BYTES_PER_SAMPLE = 2;

const SILENCE_AMPLITUDE = 300;
/** Kept on both sides of the speech, so that trimming does not cut quiet consonants. */
const MARGIN_SAMPLES = 0.1 * SAMPLE_RATE;

const VOICE_SETUP = [
  '(voice_cmu_us_slt_arctic_hts)',
  `(set! hts_engine_params (append hts_engine_params '(("-r" 0.8))))`,
];

/** Syllables and stress of the words that Festival mispronounces. */
const LEXICON: Record<string, string> = {
  close: '((k l ow z) 1)',
  eyelid: '((ay) 1) ((l ih d) 0)',
  fingertip: '((f ih ng) 1) ((g er) 0) ((t ih p) 0)',
  nidra: '((n iy) 1) ((d r ax) 0)',
};

function getLexiconCommands(text: string): string[] {
  return Object.entries(LEXICON)
    .filter(([word]) => text.toLowerCase().includes(word))
    .map(
      ([word, syllables]) => `(lex.add.entry '("${word}" nil (${syllables})))`,
    );
}

function getSpeechPath(sentence: string): string {
  return getCachePath(
    [VOICE_SETUP, getLexiconCommands(sentence), sentence],
    'pcm',
  );
}

function trimSilence(pcm: Buffer): Int16Array {
  const samples = new Int16Array(new Uint8Array(pcm).buffer);
  const isAudible = (sample: number) => Math.abs(sample) > SILENCE_AMPLITUDE;
  return samples.subarray(
    Math.max(0, samples.findIndex(isAudible) - MARGIN_SAMPLES),
    samples.findLastIndex(isAudible) + MARGIN_SAMPLES,
  );
}

/** Synthesises the sentences that are not cached. This is the only caller of the speech engine. */
export async function synthesizeSentences(sentences: string[]): Promise<void> {
  const uncached = [...new Set(sentences)].filter(
    sentence => !existsSync(getSpeechPath(sentence)),
  );
  await withTemporaryDirectory(async directory => {
    const getOutputPath = (index: number) =>
      path.join(directory, `${index}.pcm`);
    const commands = [
      ...VOICE_SETUP,
      ...getLexiconCommands(uncached.join(' ')),
      ...uncached.map(
        (sentence, index) =>
          `(utt.save.wave (SynthText ${JSON.stringify(sentence)}) ${JSON.stringify(getOutputPath(index))} 'raw)`,
      ),
    ];
    const batchPath = path.join(directory, 'batch.scm');
    await writeFile(batchPath, commands.join('\n'));
    await runProgram('festival', ['--batch', batchPath]);
    for (const [index, sentence] of uncached.entries()) {
      const samples = trimSilence(await readFile(getOutputPath(index)));
      await writeFileAtomically(getSpeechPath(sentence), samples);
    }
  });
}

/** `sentence` must have been passed to `synthesizeSentences`. */
export function readSpeech(sentence: string): Buffer {
  return readFileSync(getSpeechPath(sentence));
}

/** `sentence` must have been passed to `synthesizeSentences`. */
export function getSpeechSec(sentence: string): number {
  return (
    statSync(getSpeechPath(sentence)).size / BYTES_PER_SAMPLE / SAMPLE_RATE
  );
}

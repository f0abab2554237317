import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod/v3';
import {hashValue, writeFileAtomically} from './files';
import {CATALOGUE_DIRECTORY} from './paths';

/** Maps each target's name to the hash of the source that its committed output was built from. */
const HASHES_PATH = path.join(CATALOGUE_DIRECTORY, 'source-hashes.json');

function readSourceHashes(): Record<string, string> {
  return z
    .record(z.string())
    .parse(JSON.parse(readFileSync(HASHES_PATH, 'utf8')));
}

export function hasSourceChanged(name: string, source: unknown): boolean {
  return readSourceHashes()[name] !== hashValue(source);
}

export function saveSourceHash(name: string, source: unknown): Promise<void> {
  const hashes = {...readSourceHashes(), [name]: hashValue(source)};
  return writeFileAtomically(
    HASHES_PATH,
    `${JSON.stringify(hashes, Object.keys(hashes).sort(), 2)}\n`,
  );
}

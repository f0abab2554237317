import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {CACHE_DIRECTORY} from './paths';

export function hashContent(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Numbers are rounded first, because trigonometric results vary between Node versions. */
export function hashValue(value: unknown): string {
  return hashContent(
    JSON.stringify(value, (_key, field: unknown) =>
      typeof field === 'number' ? Number(field.toFixed(4)) : field,
    ),
  );
}

export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  const directory = await mkdtemp(path.join(CACHE_DIRECTORY, 'tmp-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Replaces `outputPath` only if `write` resolves, so a reader never sees a partial file. */
export function writeAtomically(
  outputPath: string,
  write: (temporaryPath: string) => Promise<unknown>,
): Promise<void> {
  return withTemporaryDirectory(async directory => {
    const temporaryPath = path.join(directory, path.basename(outputPath));
    await write(temporaryPath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    await rename(temporaryPath, outputPath);
  });
}

export function writeFileAtomically(
  outputPath: string,
  content: string | NodeJS.ArrayBufferView,
): Promise<void> {
  return writeAtomically(outputPath, temporaryPath =>
    writeFile(temporaryPath, content),
  );
}

/** Returns the path of the cache entry for `key`, calling `write` to create it if it is missing. */
export async function getCachedFile(
  key: unknown,
  extension: string,
  write: (temporaryPath: string) => Promise<unknown>,
): Promise<string> {
  const cachePath = getCachePath(key, extension);
  if (!existsSync(cachePath)) {
    await writeAtomically(cachePath, write);
  }
  return cachePath;
}

export function getCachePath(key: unknown, extension: string): string {
  return path.join(
    CACHE_DIRECTORY,
    extension,
    `${hashValue(key)}.${extension}`,
  );
}

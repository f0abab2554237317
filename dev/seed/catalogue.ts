import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {type Session, sessionSchema} from '../../src/domain/session';

export const CATALOGUE_DIRECTORY = path.resolve(
  __dirname,
  '../catalogue/media',
);

function readSessionFile(slug: string, devServerUrl: string): Session {
  const filePath = path.join(CATALOGUE_DIRECTORY, `${slug}.json`);
  const hasPoster = existsSync(path.join(CATALOGUE_DIRECTORY, `${slug}.jpg`));
  try {
    return sessionSchema.parse({
      ...JSON.parse(readFileSync(filePath, 'utf8')),
      ...(hasPoster && {posterUrl: `${devServerUrl}/posters/${slug}.jpg`}),
    });
  } catch (cause) {
    throw new Error(`${filePath} is not a valid session`, {cause});
  }
}

/** The sample sessions by slug, which is the name of each one's JSON file. */
export function readSampleSessions(
  devServerUrl: string,
): Record<string, Session> {
  const fileNames = existsSync(CATALOGUE_DIRECTORY)
    ? readdirSync(CATALOGUE_DIRECTORY)
    : [];
  return Object.fromEntries(
    fileNames
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => path.basename(fileName, '.json'))
      .map(slug => [slug, readSessionFile(slug, devServerUrl)]),
  );
}

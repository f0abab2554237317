import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const CATALOGUE_DIRECTORY = __dirname;
export const MEDIA_DIRECTORY = path.join(CATALOGUE_DIRECTORY, 'media');
export const SOUNDS_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'src/assets/sounds',
);
/** Intermediate files. Git ignores them, and they are safe to delete. */
export const CACHE_DIRECTORY = path.join(CATALOGUE_DIRECTORY, 'build');

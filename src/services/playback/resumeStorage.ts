import {
  resumePositionSchema,
  type ResumePosition,
} from '../../domain/playback/resumePosition';
import {
  listKeys,
  USER_DATA_KEY_PREFIX,
  type KeyValueStorage,
} from '../device/storage';
import {logFailure} from '../logging';

const KEY_PREFIX = `${USER_DATA_KEY_PREFIX}resume-position:`;

/** Starts the write synchronously. null removes the stored position. */
export function writeResumePosition(
  storage: KeyValueStorage,
  sessionId: string,
  resumePosition: ResumePosition | null,
): Promise<void> {
  const key = KEY_PREFIX + sessionId;
  return resumePosition
    ? storage.setItem(key, JSON.stringify(resumePosition))
    : storage.removeItem(key);
}

/** Resolves to null if the value is missing or unreadable. */
export async function readResumePosition(
  storage: KeyValueStorage,
  sessionId: string,
): Promise<ResumePosition | null> {
  try {
    const json = await storage.getItem(KEY_PREFIX + sessionId);
    return json === null ? null : resumePositionSchema.parse(JSON.parse(json));
  } catch (error) {
    logFailure('Reading a resume position', error);
    return null;
  }
}

export async function listResumeSessionIds(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await listKeys(storage, KEY_PREFIX);
  return keys.map(key => key.slice(KEY_PREFIX.length));
}

import {completionSchema, type Completion} from '../../domain/completion';
import {listKeys, removeKeys, type KeyValueStorage} from '../device/storage';
import {logFailure} from '../logging';

const FORMAT_VERSION = 1;

function getKeyPrefix(uid: string): string {
  return `completion:v${FORMAT_VERSION}:${uid}:`;
}

/**
 * Stores each unsent completion under its own key. No write depends on a read,
 * so an unreadable entry cannot cause the loss of another.
 */
export function createCompletionStorage(storage: KeyValueStorage) {
  /** Completions by key whose write has not succeeded, for example on a full disk. */
  const unwritten = new Map<string, Completion>();

  async function writeEntry(
    key: string,
    completion: Completion,
  ): Promise<void> {
    unwritten.set(key, completion);
    try {
      await storage.setItem(key, JSON.stringify(completion));
      unwritten.delete(key);
    } catch (error) {
      logFailure('Writing a completion', error);
    }
  }

  async function readEntry(key: string): Promise<Completion | null> {
    const json = await storage.getItem(key);
    return json === null ? null : completionSchema.parse(JSON.parse(json));
  }

  async function readEntries(
    prefix: string,
  ): Promise<PromiseSettledResult<Completion | null>[]> {
    try {
      const keys = await listKeys(storage, prefix);
      return await Promise.allSettled(keys.map(readEntry));
    } catch (reason) {
      return [{status: 'rejected', reason}];
    }
  }

  function listUnwritten(uid: string): [string, Completion][] {
    return [...unwritten].filter(([key]) => key.startsWith(getKeyPrefix(uid)));
  }

  return {
    add: (uid: string, completion: Completion) =>
      writeEntry(getKeyPrefix(uid) + completion.clientId, completion),

    async retryWrites(uid: string): Promise<void> {
      await Promise.all(
        listUnwritten(uid).map(([key, completion]) =>
          writeEntry(key, completion),
        ),
      );
    },

    /** Unreadable entries are skipped and left in storage. */
    async list(
      uid: string,
    ): Promise<{completions: Completion[]; hasUnreadableEntries: boolean}> {
      const inMemory = listUnwritten(uid).map(([, completion]) => completion);
      const results = await readEntries(getKeyPrefix(uid));
      const stored = results.flatMap(result =>
        result.status === 'fulfilled' && result.value ? [result.value] : [],
      );
      return {
        completions: [...stored, ...inMemory],
        hasUnreadableEntries: results.some(
          result => result.status === 'rejected',
        ),
      };
    },

    async remove(uid: string, clientId: string): Promise<void> {
      unwritten.delete(getKeyPrefix(uid) + clientId);
      await storage.removeItem(getKeyPrefix(uid) + clientId);
    },

    async clear(uid: string): Promise<void> {
      listUnwritten(uid).forEach(([key]) => unwritten.delete(key));
      await removeKeys(storage, getKeyPrefix(uid));
    },
  };
}

import type {Completion} from '../../domain/completion';
import {HttpStatusError, type ApiClient} from '../api/apiClient';
import {postCompletion} from '../api/completionApi';
import type {KeyValueStorage} from '../device/storage';
import {createSerialTask} from '../serialTask';
import {getBackoffMs} from '../timing';
import {createCompletionStorage} from './completionStorage';

export interface CompletionQueue {
  /** Selects whose completions are sent. null stops sending; nothing is removed. */
  setActiveUser(uid: string | null): void;
  /** Starts the storage write synchronously, and resolves when it has finished. */
  enqueue(uid: string, completion: Completion): Promise<void>;
  /** Sends the active user's completions, and schedules a retry if any remain. Never rejects. */
  flush(): Promise<void>;
  list(uid: string): Promise<Completion[]>;
  clear(uid: string): Promise<void>;
}

export function createCompletionQueue(
  storage: KeyValueStorage,
  api: ApiClient,
): CompletionQueue {
  const completionStorage = createCompletionStorage(storage);
  let activeUid: string | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to true if nothing is left for `uid`. */
  async function sendAll(uid: string): Promise<boolean> {
    await completionStorage.retryWrites(uid);
    const {completions, hasUnreadableEntries} =
      await completionStorage.list(uid);
    let isDrained = !hasUnreadableEntries;
    for (const completion of completions) {
      if (uid !== activeUid) {
        return false;
      }
      try {
        await postCompletion(api, uid, completion);
        await completionStorage.remove(uid, completion.clientId);
      } catch (error) {
        // An error status may concern this item alone. With no response, the rest would fail too.
        if (!(error instanceof HttpStatusError)) {
          return false;
        }
        isDrained = false;
      }
    }
    return isDrained;
  }

  const flush = createSerialTask('Sending completions', async () => {
    clearTimeout(retryTimer);
    const isDrained = activeUid === null || (await sendAll(activeUid));
    failureCount = isDrained ? 0 : failureCount + 1;
    if (!isDrained && activeUid !== null) {
      retryTimer = setTimeout(flush, getBackoffMs(failureCount));
    }
  });

  return {
    setActiveUser(uid) {
      activeUid = uid;
      failureCount = 0;
      clearTimeout(retryTimer);
    },
    async enqueue(uid, completion) {
      await completionStorage.add(uid, completion);
      flush();
    },
    flush,
    list: async uid => (await completionStorage.list(uid)).completions,
    clear: completionStorage.clear,
  };
}

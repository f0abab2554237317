import {createCompletionQueue} from '../../../src/services/completions/completionQueue';
import {createFakeApi} from '../../support/app/fakeApi';
import {createFakeStorage} from '../../support/app/fakeStorage';
import {buildCompletion} from '../../support/records';

let api, storage, queue, handlePost;

function startQueue(uid) {
  queue = createCompletionQueue(storage, api);
  queue.setActiveUser(uid);
}

function listReceivedIds() {
  return api.data.completions.map(completion => completion.clientId);
}

/** Stores completions for the uid "first" without sending them, then restarts the queue. */
async function storeCompletions(count) {
  const completions = Array.from({length: count}, () => buildCompletion());
  startQueue(null);
  for (const completion of completions) {
    await queue.enqueue('first', completion);
  }
  startQueue('first');
  return completions;
}

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi();
  storage = createFakeStorage();
  handlePost = jest.spyOn(api.handlers, 'POST /api/completions');
  startQueue('first');
});

afterEach(() => jest.clearAllTimers());

test('enqueue starts the storage write synchronously', () => {
  queue.enqueue('first', buildCompletion());
  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('a completion stored before a restart is sent after it, and removed', async () => {
  const [completion] = await storeCompletions(1);
  await queue.flush();

  expect(listReceivedIds()).toEqual([completion.clientId]);
  expect(storage.values.size).toBe(0);
});

test('concurrent flushes send a completion once', async () => {
  await storeCompletions(1);
  await Promise.all([queue.flush(), queue.flush(), queue.flush()]);

  expect(handlePost).toHaveBeenCalledTimes(1);
});

test.each([400, 500])(
  'a completion refused with %i is kept and does not block the next',
  async status => {
    const [refused] = await storeCompletions(2);
    handlePost.mockReturnValueOnce(status);
    await queue.flush();

    expect(await queue.list('first')).toEqual([refused]);
  },
);

test('retries back off exponentially', async () => {
  await storeCompletions(1);
  const startMs = Date.now();
  const attemptOffsets = [];
  handlePost.mockImplementation(() => {
    attemptOffsets.push(Date.now() - startMs);
    throw new Error('Network Error');
  });
  await queue.flush();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptOffsets).toEqual([0, 1000, 3000, 7000, 15_000]);
});

test("another user's completions are not sent", async () => {
  await storeCompletions(1);
  queue.setActiveUser('second');
  await queue.flush();

  expect(handlePost).not.toHaveBeenCalled();
});

test('a corrupt entry does not block the others', async () => {
  const [, intact] = await storeCompletions(2);
  storage.values.set([...storage.values.keys()][0], '{"clientId":');
  await queue.flush();

  expect(listReceivedIds()).toEqual([intact.clientId]);
});

test.each(['getItem', 'getAllKeys'])(
  'a completion is sent after %s fails once',
  async method => {
    const [completion] = await storeCompletions(1);
    storage[method].mockRejectedValueOnce(new Error('Disk I/O error'));
    await queue.flush();
    await jest.advanceTimersByTimeAsync(1000);

    expect(listReceivedIds()).toEqual([completion.clientId]);
  },
);

test('a completion that cannot be written is still sent', async () => {
  const completion = buildCompletion();
  storage.setItem.mockRejectedValue(new Error('Disk full'));
  await queue.enqueue('first', completion);
  await queue.flush();

  expect(listReceivedIds()).toEqual([completion.clientId]);
});

test('a failed write is repeated while the server is unreachable', async () => {
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  handlePost.mockReturnValue(503);
  await queue.enqueue('first', buildCompletion());
  await queue.flush();

  expect(storage.values.size).toBe(1);
});

import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {deleteApp, getApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorConnection} from '../../dev/client/emulatorConnection';
import {createApiClient} from '../../src/services/api/apiClient';
import {createFirebaseAuthService} from '../../src/services/auth/firebaseAuthService';
import {createCompletionQueue} from '../../src/services/completions/completionQueue';
import {
  buildCompletion,
  createPractitioner,
  readCompletions,
  stack,
} from '../support';
import {createFakeStorage} from '../support/app/fakeStorage';
import {startFaultProxy} from '../support/faultProxy';

const SEED = 20270108;
const COMPLETION_COUNT = 1000;
const SIMULATION_TIMEOUT_MS = 600_000;
/** Short, so that hangs are cheap. A slow machine only sees more timeouts. */
const FAULTY_REQUEST_TIMEOUT_MS = 400;
const FAULT_WEIGHTS = {
  none: 75,
  'lost request': 6,
  'lost reply': 6,
  'status 500': 6,
  'status 401': 6,
  hang: 1,
};
const EVENT_WEIGHTS = {none: 80, flush: 14, restart: 3, 'switch account': 3};

function sampleWeighted(weights, sampleCount) {
  const choices = Object.entries(weights).map(([value, weight]) => ({
    arbitrary: fc.constant(value),
    weight,
  }));
  return fc.sample(fc.oneof(...choices), {
    seed: SEED,
    numRuns: sampleCount,
    unbiased: true,
  });
}

/** The real auth service, API client and queue, over storage that survives restarts. */
function createDevice() {
  const storage = createFakeStorage();
  const auth = createFirebaseAuthService(
    createEmulatorConnection(stack, inMemoryPersistence),
    storage,
  );
  let runCount = 0;

  const device = {
    storage,
    queue: null,
    user: null,
    restart(functionsUrl, timeoutMs) {
      device.queue?.setActiveUser(null);
      const runIndex = (runCount += 1);
      // A killed process cannot act on a reply that was in flight.
      const removeItem = async key =>
        runIndex === runCount ? storage.removeItem(key) : undefined;
      device.queue = createCompletionQueue(
        {...storage, removeItem},
        createApiClient(functionsUrl, auth, timeoutMs),
      );
      device.queue.setActiveUser(device.user?.uid ?? null);
    },
    // The queue keeps sending during the change, which is when a token could be mixed up.
    async switchAccount(user) {
      await auth.signOut();
      await auth.signIn(user);
      device.user = user;
      device.queue.setActiveUser(user.uid);
    },
  };
  return device;
}

const faults = sampleWeighted(FAULT_WEIGHTS, COMPLETION_COUNT * 3);
const injectedFaults = new Set();
let proxy;

beforeAll(async () => {
  proxy = await startFaultProxy(stack.functionsUrl, () => {
    const fault = faults.pop() ?? 'none';
    injectedFaults.add(fault);
    return fault;
  });
});

afterAll(async () => {
  proxy.stop();
  await deleteApp(getApp());
});

test(
  '1,000 completions through faults, restarts and account changes are each stored once, for the right user',
  async () => {
    const users = [await createPractitioner(), await createPractitioner()];
    const expectedIds = new Map(users.map(user => [user, []]));
    const device = createDevice();
    device.restart(proxy.url, FAULTY_REQUEST_TIMEOUT_MS);
    await device.switchAccount(users[0]);

    for (const event of sampleWeighted(EVENT_WEIGHTS, COMPLETION_COUNT)) {
      const completion = buildCompletion({sessionId: randomUUID()});
      expectedIds.get(device.user).push(completion.clientId);
      await device.queue.enqueue(device.user.uid, completion);
      if (event === 'flush') {
        await device.queue.flush();
      } else if (event === 'restart') {
        device.restart(proxy.url, FAULTY_REQUEST_TIMEOUT_MS);
      } else if (event === 'switch account') {
        await device.switchAccount(users.find(user => user !== device.user));
      }
    }

    device.restart(stack.functionsUrl, SIMULATION_TIMEOUT_MS);
    for (const user of users) {
      await device.switchAccount(user);
      await device.queue.flush();
      const storedIds = (await readCompletions(user.uid)).map(
        completion => completion.clientId,
      );
      expect(storedIds.sort()).toEqual(expectedIds.get(user).sort());
    }
    expect(device.storage.values.size).toBe(0);
    expect(injectedFaults).toEqual(new Set(Object.keys(FAULT_WEIGHTS)));
  },
  SIMULATION_TIMEOUT_MS,
);

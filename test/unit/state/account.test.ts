import {AppState} from 'react-native';
import {
  selectAccountPhase,
  selectProfile,
} from '../../../src/redux/selectors/account';
import {selectHasPractised} from '../../../src/redux/selectors/history';
import {deleteAccount, signOut} from '../../../src/redux/thunks/account';
import {recordCompletion} from '../../../src/redux/thunks/completions';
import {updateProfile} from '../../../src/redux/thunks/profile';
import {refreshResource} from '../../../src/redux/thunks/refresh';
import {buildListedSession, buildProfile} from '../../support/app/builders';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceTime,
  startSignedInStore,
  startStore,
} from '../../support/app/startStore';

const SESSION = buildListedSession();

let services, store, handlers, handlePost;

const getPhase = () => selectAccountPhase(store.getState());
const readStoredText = () => JSON.stringify([...services.storage.values]);

async function rejectCredentials() {
  jest.spyOn(handlers, 'GET /api/profile').mockReturnValueOnce(401);
  await store.dispatch(refreshResource('profile'));
  await advanceTime();
}

/** Starts a profile request, and returns the function that answers it. */
function startSlowProfileRequest() {
  let resolveResponse;
  jest
    .spyOn(handlers, 'GET /api/profile')
    .mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
  const request = store.dispatch(refreshResource('profile'));
  return profile => {
    resolveResponse({profile});
    return request;
  };
}

// Each test starts signed in as "first", with one completion that the server has not accepted.
beforeEach(async () => {
  AppState.addEventListener.mockClear();
  services = createFakeServices({sessions: [SESSION]});
  handlers = services.api.handlers;
  handlePost = jest
    .spyOn(handlers, 'POST /api/completions')
    .mockReturnValue(503);
  store = await startSignedInStore(services);
  await store.dispatch(
    recordCompletion({
      sessionId: SESSION.id,
      startedAtMs: 0,
      completedAtMs: Date.now(),
      secondsPlayed: 480.4,
    }),
  );
  await advanceTime();
});

describe('an unsent completion', () => {
  test('counts at once', () => {
    expect(selectHasPractised(store.getState())).toBe(true);
  });

  test('is sent on reconnect', async () => {
    services.network.emit({isOnline: false, isMetered: false});
    handlePost.mockRestore();
    services.network.emit({isOnline: true, isMetered: false});
    await advanceTime();

    expect(services.api.data.completions).toMatchObject([
      {uid: 'first', secondsPlayed: 480},
    ]);
  });

  test('is sent on foreground', async () => {
    handlePost.mockRestore();
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    );
    await advanceTime();

    expect(services.api.data.completions).toHaveLength(1);
  });

  test('is not sent or counted for the next user', async () => {
    await store.dispatch(signOut());
    handlePost.mockRestore();
    await store.signInAs('second');

    expect(services.api.data.completions).toEqual([]);
    expect(selectHasPractised(store.getState())).toBe(false);
  });

  test('counts again when its user signs back in', async () => {
    await store.dispatch(signOut());
    await store.signInAs('first');

    expect(selectHasPractised(store.getState())).toBe(true);
  });
});

describe('signing out', () => {
  test('on request removes the profile from storage', async () => {
    await store.dispatch(signOut());
    expect(readStoredText()).not.toMatch(/painAreas|example\.com/);
  });

  test('because of rejected credentials keeps the profile', async () => {
    await rejectCredentials();

    expect(getPhase()).toBe('signedOut');
    expect(selectProfile(store.getState())).not.toBeNull();
  });

  test('because of rejected credentials clears the data once another user signs in', async () => {
    await rejectCredentials();
    await store.signInAs('second');

    expect(selectHasPractised(store.getState())).toBe(false);
  });
});

describe('a late profile response', () => {
  test('is ignored after a change of account', async () => {
    const respond = startSlowProfileRequest();
    await store.dispatch(signOut());
    await store.signInAs('second');
    await respond(buildProfile({authId: 'first'}));

    expect(selectProfile(store.getState()).authId).toBe('second');
  });

  test('does not undo a newer save', async () => {
    const respond = startSlowProfileRequest();
    await store.dispatch(updateProfile({notificationsOn: false}));
    await respond(buildProfile({notificationsOn: true}));

    expect(selectProfile(store.getState()).notificationsOn).toBe(false);
  });
});

describe('deleting the account', () => {
  function loseDeletionReply(laterProfileStatus) {
    handlers['POST /deleteAccount'] = () => {
      handlers['GET /api/profile'] = () => laterProfileStatus;
      throw new Error('Network Error');
    };
    return store.dispatch(deleteAccount()).catch(() => advanceTime());
  }

  test('leaves no trace of the uid in storage', async () => {
    await store.dispatch(deleteAccount());
    expect(readStoredText()).not.toContain('first');
  });

  test('clears the device when the reply is lost', async () => {
    await loseDeletionReply(401);
    expect(readStoredText()).not.toContain('first');
  });

  test('clears the device at the next start when the connection is lost too', async () => {
    await loseDeletionReply(503);
    await store.stop();
    handlers['GET /api/profile'] = () => 401;
    await startStore(services);

    expect(readStoredText()).not.toContain('first');
  });

  test('that never reached the server does not make a later sign-out clear the device', async () => {
    handlers['POST /deleteAccount'] = () => 503;
    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
      status: 503,
    });
    await advanceTime(301_000);
    await store.stop();
    store = await startStore(services);
    await rejectCredentials();

    expect(await services.completionQueue.list('first')).toHaveLength(1);
  });

  test('stays reachable after an interruption that removed only the profile', async () => {
    handlers['POST /deleteAccount'] = () => {
      services.api.data.profile = null;
      return 500;
    };

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
      status: 500,
    });
    expect(getPhase()).toBe('ready');
  });

  test('with credentials that were already rejected does not pass for a deletion', async () => {
    handlers['GET /api/profile'] = () => 401;

    await expect(store.dispatch(deleteAccount())).rejects.toThrow('401');
    expect(await services.completionQueue.list('first')).toHaveLength(1);
  });
});

describe.each([
  ['truncated JSON', '{"user":"{'],
  [
    'values of the wrong type',
    JSON.stringify({user: '7', isSignedIn: 'true', sessions: '"x"', days: '3'}),
  ],
  ['null', 'null'],
])('when every stored slice holds %s', (_description, value) => {
  beforeEach(async () => {
    await store.stop();
    for (const key of services.storage.values.keys()) {
      if (key.startsWith('persist:')) {
        services.storage.values.set(key, value);
      }
    }
    store = await startStore(services);
  });

  test('the app starts signed out', () => {
    expect(getPhase()).toBe('signedOut');
  });

  test('the queued completion is sent after signing in', async () => {
    handlePost.mockRestore();
    await store.signInAs('first');
    expect(services.api.data.completions).toHaveLength(1);
  });
});

import {HttpStatusError} from '../../../src/services/api/apiClient';
import {CredentialsRejectedError} from '../../../src/services/auth/authService';
import {buildProfile} from './builders';

/**
 * An ApiClient that answers from `data`. A test replaces an entry of `handlers` to
 * make one route fail or hang; a handler that returns a number answers that status.
 */
export function createFakeApi(overrides = {}) {
  const data = {
    profile: buildProfile(),
    sessions: [],
    captions: [],
    steps: [],
    classes: [],
    disabledReminderIds: [],
    completions: [],
    ...overrides,
  };
  const rejectionListeners = new Set<(uid: string) => void>();
  let addressCount = 0;

  function saveProfile({uid, body}) {
    data.profile = buildProfile({...data.profile, ...body, authId: uid});
    return {profile: data.profile};
  }

  const handlers = {
    'GET /api/profile': ({uid}) => ({
      profile: data.profile && {...data.profile, authId: uid},
    }),
    'PUT /api/profile': saveProfile,
    'PATCH /api/profile': saveProfile,
    'GET /api/sessions': () => ({sessions: data.sessions}),
    'GET /api/sessions/:id/media': (_request, id) => ({
      url: `https://media.example.com/${id}.m4a?signature=${(addressCount += 1)}`,
      mediaVersion: data.sessions.find(session => session.id === id)
        .mediaVersion,
    }),
    'GET /api/sessions/:id/captions': () => ({captions: data.captions}),
    'GET /api/journey': () => ({steps: data.steps}),
    'GET /api/live-classes': () => ({
      classes: data.classes,
      disabledReminderIds: data.disabledReminderIds,
    }),
    'PUT /api/reminders/:id': ({body}, id) => {
      const otherIds = data.disabledReminderIds.filter(
        otherId => otherId !== id,
      );
      data.disabledReminderIds = body.enabled ? otherIds : [...otherIds, id];
    },
    'PUT /api/push-token': () => {},
    'POST /api/push-token/remove': () => {},
    'GET /api/completions/summary': ({uid}) => {
      const own = data.completions.filter(completion => completion.uid === uid);
      return {
        days: own.map(({localDate}) => localDate),
        sessionIds: own.map(({sessionId}) => sessionId),
      };
    },
    'POST /api/completions': ({uid, body}) => {
      data.completions.push({...body, uid});
      return {stored: true};
    },
    'POST /deleteAccount': () => ({result: null}),
  };

  return {
    data,
    handlers,
    request: jest.fn(async request => {
      const [id] = request.path.match(/[0-9a-f-]{36}/) ?? [];
      const route = `${request.method} ${request.path.replace(id, ':id')}`;
      const result = await handlers[route](request, id);
      if (result === 401) {
        rejectionListeners.forEach(listener => listener(request.uid));
        throw new CredentialsRejectedError('401');
      }
      if (typeof result === 'number') {
        throw new HttpStatusError(request, result);
      }
      return {status: 200, headers: {}, data: result};
    }),
    onCredentialsRejected(listener) {
      rejectionListeners.add(listener);
      return () => rejectionListeners.delete(listener);
    },
  };
}

import {randomUUID} from 'node:crypto';
import {JOURNEY_MODULES} from '../../src/domain/journey';
import {listedSessionSchema} from '../../src/domain/session';
import {
  createApiCaller,
  createPractitioner,
  replaceSessions,
  replaceSteps,
  writeSession,
} from '../support';

const CAPTIONS = [{startSec: 0, endSec: 4, text: 'Settle in.'}];

let api;

async function listSessionIds() {
  const {data} = await api.get('/sessions');
  return data.sessions.map(session => session.id);
}

beforeAll(async () => {
  api = createApiCaller(await createPractitioner());
});

beforeEach(() => replaceSessions([]));

describe('GET /sessions', () => {
  test('lists sessions newest first', async () => {
    const middle = await writeSession({
      publishedAt: '2026-02-01T00:00:00.000Z',
    });
    const newest = await writeSession({
      publishedAt: '2026-03-01T00:00:00.000Z',
    });
    const oldest = await writeSession({
      publishedAt: '2026-01-01T00:00:00.000Z',
    });
    expect(await listSessionIds()).toEqual([newest.id, middle.id, oldest.id]);
  });

  test('omits drafts', async () => {
    await writeSession({published: false});
    expect(await listSessionIds()).toEqual([]);
  });

  test('omits an invalid document and lists the others', async () => {
    const valid = await writeSession();
    await writeSession({durationSec: -1});
    expect(await listSessionIds()).toEqual([valid.id]);
  });

  test('reports captions without including them or the media URL', async () => {
    await writeSession({captions: CAPTIONS});
    const {data} = await api.get('/sessions');
    expect(
      listedSessionSchema.strict().parse(data.sessions[0]).hasCaptions,
    ).toBe(true);
  });

  test('exposes the ETag to browsers', async () => {
    const {headers} = await api.get('/sessions');
    expect(headers['access-control-expose-headers']).toBe('ETag');
  });

  test.each([
    ['the ETag', etag => ({'If-None-Match': etag})],
    [
      'the ETag as weakened by a proxy',
      etag => ({'If-None-Match': `W/${etag}`}),
    ],
    [
      'the ETag and no-cache',
      etag => ({'If-None-Match': etag, 'Cache-Control': 'no-cache'}),
    ],
  ])('answers 304 to %s', async (_name, createHeaders) => {
    await writeSession();
    const {headers} = await api.get('/sessions');
    const response = await api.get('/sessions', {
      headers: createHeaders(headers.etag),
    });
    expect([response.status, response.data]).toEqual([304, '']);
  });

  test.each([
    ['edited', session => writeSession({...session, title: 'Edited'})],
    ['unpublished', session => writeSession({...session, published: false})],
    ['deleted', () => replaceSessions([])],
    ['added', () => writeSession()],
  ])(
    'answers 200 to the old ETag after a session is %s',
    async (_name, change) => {
      const session = await writeSession();
      const {headers} = await api.get('/sessions');
      await change(session);
      const response = await api.get('/sessions', {
        headers: {'If-None-Match': headers.etag},
      });
      expect(response.status).toBe(200);
    },
  );
});

describe.each(['media', 'captions'])('GET /sessions/:id/%s', resource => {
  test('answers 404 for a draft', async () => {
    const draft = await writeSession({published: false, captions: CAPTIONS});
    expect((await api.get(`/sessions/${draft.id}/${resource}`)).status).toBe(
      404,
    );
  });

  test.each(['00000000-0000-4000-8000-000000000000', 'a%2Fb', '__id__'])(
    'answers 404 for the unknown id %s',
    async id => {
      expect((await api.get(`/sessions/${id}/${resource}`)).status).toBe(404);
    },
  );
});

test('an https mediaUrl is returned unchanged, with the media version', async () => {
  const session = await writeSession({mediaVersion: 3});
  const {data} = await api.get(`/sessions/${session.id}/media`);
  expect(data).toEqual({url: session.mediaUrl, mediaVersion: 3});
});

test('an animated session has no media', async () => {
  const session = await writeSession({
    mediaType: 'animated',
    mediaUrl: '',
    techniqueId: 'box',
  });
  expect((await api.get(`/sessions/${session.id}/media`)).status).toBe(404);
});

test('captions are returned for their session', async () => {
  const session = await writeSession({captions: CAPTIONS});
  const {data} = await api.get(`/sessions/${session.id}/captions`);
  expect(data).toEqual({captions: CAPTIONS});
});

test('a session without captions has an empty list', async () => {
  const session = await writeSession();
  const {data} = await api.get(`/sessions/${session.id}/captions`);
  expect(data).toEqual({captions: []});
});

test('GET /journey sorts steps by module and then by order', async () => {
  const steps = JOURNEY_MODULES.flatMap(({id: moduleId}) =>
    [1, 2, 10].map(order => ({
      id: randomUUID(),
      moduleId,
      order,
      sessionId: randomUUID(),
    })),
  );
  await replaceSteps(steps);
  expect((await api.get('/journey')).data).toEqual({steps});
});

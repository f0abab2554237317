import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApiClient} from '../../../src/services/api/apiClient';
import {postCompletion} from '../../../src/services/api/completionApi';
import {callDeleteAccount} from '../../../src/services/api/profileApi';
import {CredentialsRejectedError} from '../../../src/services/auth/authService';
import {buildCompletion} from '../../support/records';

const REQUEST = {uid: 'first', method: 'GET', path: '/api/profile'};

const handleRequest = jest.fn();
const getIdToken = jest.fn();
const onRejected = jest.fn();
const server = createServer(handleRequest);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => {
  jest.resetAllMocks();
  getIdToken.mockImplementation(async (_uid, forceRefresh) =>
    forceRefresh ? 'fresh' : 'cached',
  );
});

function createClient(timeoutMs = 30_000) {
  const client = createApiClient(
    `http://127.0.0.1:${server.address().port}`,
    {getIdToken},
    timeoutMs,
  );
  client.onCredentialsRejected(onRejected);
  return client;
}

function respondWith(...statuses) {
  for (const status of statuses) {
    handleRequest.mockImplementationOnce((_request, response) =>
      response.writeHead(status).end('<html></html>'),
    );
  }
}

test('a 401 repeats the call once with a refreshed token', async () => {
  respondWith(401, 200);
  await createClient().request(REQUEST);

  expect(
    handleRequest.mock.calls.map(([request]) => request.headers.authorization),
  ).toEqual(['Bearer cached', 'Bearer fresh']);
});

test('a second 401 reports the credentials as rejected', async () => {
  respondWith(401, 401);

  await expect(createClient().request(REQUEST)).rejects.toThrow(
    CredentialsRejectedError,
  );
  expect(onRejected).toHaveBeenCalledWith('first');
});

test('a refresh that Firebase rejects reports the credentials as rejected', async () => {
  respondWith(401);
  getIdToken
    .mockResolvedValueOnce('cached')
    .mockRejectedValueOnce(new CredentialsRejectedError('expired'));

  await expect(createClient().request(REQUEST)).rejects.toThrow('expired');
  expect(onRejected).toHaveBeenCalledWith('first');
});

test('a refresh that fails to get through does not sign out', async () => {
  respondWith(401);
  getIdToken
    .mockResolvedValueOnce('cached')
    .mockRejectedValueOnce(new Error('network'));

  await expect(createClient().request(REQUEST)).rejects.toThrow('network');
  expect(onRejected).not.toHaveBeenCalled();
});

test.each([403, 429, 500, 503])(
  'status %i fails without a sign-out',
  async status => {
    respondWith(status);

    await expect(createClient().request(REQUEST)).rejects.toMatchObject({
      status,
    });
    expect(onRejected).not.toHaveBeenCalled();
  },
);

test('a request that gets no response times out', async () => {
  await expect(createClient(20).request(REQUEST)).rejects.toThrow(
    'Timed out after 20 ms',
  );
});

test('the timeout covers a token that never arrives', async () => {
  getIdToken.mockReturnValue(new Promise(() => {}));

  await expect(createClient(20).request(REQUEST)).rejects.toThrow(
    'Timed out after 20 ms',
  );
});

test('a 200 with an HTML body does not acknowledge a completion', async () => {
  respondWith(200);

  await expect(
    postCompletion(createClient(), 'first', buildCompletion()),
  ).rejects.toThrow('Expected object');
});

test('a repeated 401 from deleteAccount does not count as a deleted identity', async () => {
  respondWith(401, 401);

  await expect(
    callDeleteAccount(createClient(), 'first'),
  ).rejects.toMatchObject({status: 401});
  expect(onRejected).not.toHaveBeenCalled();
});

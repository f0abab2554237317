import {Buffer} from 'node:buffer';
import {randomBytes} from 'node:crypto';
import {
  selectDownload,
  selectDownloadStatus,
} from '../../../src/redux/selectors/downloads';
import {
  downloadRemoved,
  downloadRequested,
  mobileDataAllowed,
} from '../../../src/redux/slice/downloadsSlice';
import {signOut} from '../../../src/redux/thunks/account';
import {
  findLocalMediaUri,
  loadCaptions,
} from '../../../src/redux/thunks/localMedia';
import {refreshResource} from '../../../src/redux/thunks/refresh';
import {buildListedSession} from '../../support/app/builders';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceTime,
  startSignedInStore,
  startStore,
} from '../../support/app/startStore';

const MEBIBYTE = 1024 * 1024;
const MEDIA = randomBytes(3 * MEBIBYTE + 17);
const CAPTIONS = [{startSec: 0, endSec: 2, text: 'Welcome.'}];
const SESSION = buildListedSession({
  mediaBytes: MEDIA.length,
  hasCaptions: true,
});
const AUDIO_HEADERS = {'content-type': 'audio/mp4'};
const WIFI = {isOnline: true, isMetered: false};
const MOBILE_DATA = {isOnline: true, isMetered: true};
const ALL_RETRIES_MS = 200_000;

let services, store, files;

async function serveRange({headers}) {
  const [startByte, endByte] = headers.Range.match(/\d+/g).map(Number);
  const body = MEDIA.subarray(startByte, endByte + 1);
  const contentRange = `bytes ${startByte}-${startByte + body.length - 1}/${MEDIA.length}`;
  return {
    status: 206,
    headers: {...AUDIO_HEADERS, 'content-range': contentRange},
    body,
  };
}

const neverRespond = () => new Promise(() => {});
const getStatus = () => selectDownloadStatus(store.getState(), SESSION.id);
const getLocalPath = () =>
  selectDownload(store.getState(), SESSION.id).localPath;
const listRanges = () =>
  files.respond.mock.calls.map(([request]) => request.headers.Range);

function expectIntactDownload() {
  expect(getStatus()).toBe('done');
  expect(files.contents.get(getLocalPath()).equals(MEDIA)).toBe(true);
}

async function requestDownload(delayMs = 0) {
  store.dispatch(downloadRequested(SESSION));
  await advanceTime(delayMs);
}

async function stallAfterFirstSegment() {
  files.respond
    .mockImplementationOnce(serveRange)
    .mockImplementationOnce(neverRespond);
  await requestDownload();
  files.respond.mockClear();
}

async function publishSessions(sessions) {
  services.api.data.sessions = sessions;
  await store.dispatch(refreshResource('catalogue'));
  await advanceTime();
}

async function restartApp() {
  await store.stop();
  store = await startStore(services);
}

beforeEach(async () => {
  services = createFakeServices({sessions: [SESSION], captions: CAPTIONS});
  files = services.files;
  files.respond.mockImplementation(serveRange);
  store = await startSignedInStore(services);
});

describe('a successful download', () => {
  test('stores the exact bytes', async () => {
    await requestDownload();
    expectIntactDownload();
  });

  test('names the file with its media extension', async () => {
    await requestDownload();
    expect(getLocalPath()).toBe(`${SESSION.id}-v1.m4a`);
  });

  test('works with a server that ignores Range', async () => {
    files.respond.mockResolvedValue({
      status: 200,
      headers: AUDIO_HEADERS,
      body: MEDIA,
    });
    await requestDownload();
    expectIntactDownload();
  });

  test('works when the size is not known beforehand', async () => {
    await publishSessions([{...SESSION, mediaBytes: undefined}]);
    await requestDownload();
    expectIntactDownload();
  });

  test('gets the new version of media that was replaced since the last refresh', async () => {
    services.api.data.sessions = [{...SESSION, mediaVersion: 2}];
    await requestDownload();
    expect(getLocalPath()).toBe(`${SESSION.id}-v2.m4a`);
  });

  test('serves its captions without the server', async () => {
    await requestDownload();
    services.api.handlers['GET /api/sessions/:id/captions'] = () => 503;
    expect(await store.dispatch(loadCaptions(SESSION))).toEqual(CAPTIONS);
  });

  test('does not depend on the poster', async () => {
    await publishSessions([
      {...SESSION, posterUrl: 'https://media.example.com/poster.jpg'},
    ]);
    files.respond.mockRejectedValueOnce(new Error('Network Error'));
    await requestDownload();
    expect(selectDownload(store.getState(), SESSION.id)).toMatchObject({
      state: 'done',
      hasPoster: false,
    });
  });
});

describe('an interrupted download', () => {
  test('resumes after a stall', async () => {
    await stallAfterFirstSegment();
    await advanceTime(31_000);

    expect(listRanges()[0]).toMatch(`bytes=${MEBIBYTE}-`);
    expectIntactDownload();
  });

  test('resumes after a restart', async () => {
    await stallAfterFirstSegment();
    await restartApp();

    expect(listRanges()[0]).toMatch(`bytes=${MEBIBYTE}-`);
    expectIntactDownload();
  });

  test('is not corrupted by an error page between segments', async () => {
    const errorPage = {
      status: 500,
      headers: {'content-type': 'text/html'},
      body: Buffer.from('<html>'),
    };
    files.respond
      .mockImplementationOnce(serveRange)
      .mockResolvedValueOnce(errorPage);
    await requestDownload(1000);
    expectIntactDownload();
  });

  test('gets three more retries after each stored segment', async () => {
    files.respond.mockImplementation(async request => {
      if (files.respond.mock.calls.length % 4 !== 0) {
        throw new Error('Connection lost');
      }
      return serveRange(request);
    });
    await requestDownload(ALL_RETRIES_MS);
    expectIntactDownload();
  });

  test('resumes on a tap after its retries have run out', async () => {
    files.respond
      .mockImplementationOnce(serveRange)
      .mockRejectedValue(new Error('Connection reset'));
    await requestDownload(ALL_RETRIES_MS);
    files.respond.mockClear().mockImplementation(serveRange);
    await requestDownload();

    expect(listRanges()[0]).toMatch(`bytes=${MEBIBYTE}-`);
    expectIntactDownload();
  });

  test('leaves no file when it is cancelled', async () => {
    await stallAfterFirstSegment();
    store.dispatch(downloadRemoved(SESSION.id));
    await advanceTime();

    expect(getStatus()).toBe('none');
    expect(files.contents.size).toBe(0);
  });
});

describe.each([
  [
    'a quarter of the file',
    {
      status: 200,
      headers: AUDIO_HEADERS,
      body: MEDIA.subarray(0, MEDIA.length / 4),
    },
  ],
  [
    'an HTML page of the right size',
    {status: 200, headers: {'content-type': 'text/html'}, body: MEDIA},
  ],
  ['status 404', {status: 404, headers: AUDIO_HEADERS, body: MEDIA}],
])('a server that always answers with %s', (_description, response) => {
  beforeEach(async () => {
    files.respond.mockResolvedValue(response);
    await requestDownload(ALL_RETRIES_MS);
  });

  test('fails the download after three retries', () => {
    expect(files.respond).toHaveBeenCalledTimes(4);
    expect(getStatus()).toBe('failed');
  });

  test('leaves no file', () => {
    expect(files.contents.size).toBe(0);
  });
});

test('a full disk is named as the cause before any transfer', async () => {
  files.getFreeBytes.mockResolvedValue(MEBIBYTE);
  await requestDownload();

  expect(getStatus()).toBe('storage-full');
  expect(files.respond).not.toHaveBeenCalled();
});

describe('on mobile data', () => {
  beforeEach(async () => {
    services.network.emit(MOBILE_DATA);
    await requestDownload(ALL_RETRIES_MS);
  });

  test('a download waits for Wi-Fi', () => {
    expect(getStatus()).toBe('waiting-for-wifi');
    expect(files.respond).not.toHaveBeenCalled();
  });

  test('allowing mobile data starts it', async () => {
    store.dispatch(mobileDataAllowed(true));
    await advanceTime();
    expectIntactDownload();
  });

  test('losing Wi-Fi repeatedly uses no retry', async () => {
    files.respond.mockImplementation(neverRespond);
    for (let lossCount = 0; lossCount < 6; lossCount += 1) {
      services.network.emit(WIFI);
      await advanceTime();
      services.network.emit(MOBILE_DATA);
      await advanceTime();
    }
    expect(getStatus()).toBe('waiting-for-wifi');
  });
});

describe('a finished download', () => {
  beforeEach(() => requestDownload());

  test("is found after the app's directory moves", async () => {
    files.directory = '/moved';
    await restartApp();
    expect(await store.dispatch(findLocalMediaUri(SESSION.id))).toBe(
      `file:///moved/${getLocalPath()}`,
    );
  });

  test('loses its badge at the next start if its file is missing', async () => {
    files.contents.delete(getLocalPath());
    await restartApp();
    expect(getStatus()).toBe('none');
  });

  test('is replaced when mediaVersion changes', async () => {
    await publishSessions([{...SESSION, mediaVersion: 2}]);
    expect([...files.contents.keys()].sort()).toEqual([
      `${SESSION.id}-v2.captions.json`,
      `${SESSION.id}-v2.m4a`,
    ]);
  });

  test('is removed when its session is unpublished', async () => {
    await publishSessions([]);
    expect(files.contents.size).toBe(0);
  });

  test('is removed at sign-out', async () => {
    await store.dispatch(signOut());
    await advanceTime();
    expect(files.contents.size).toBe(0);
  });
});

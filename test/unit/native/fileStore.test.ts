import {createBlobUtilModule, DOCUMENT_DIRECTORY} from './blobUtilModule';
import {flushPromises, setUpPlatform} from './platform';

const DIRECTORY = `${DOCUMENT_DIRECTORY}/downloads`;
const MEDIA_URL = 'https://media.example.com/nidra.m4a';

let native;
let files;

function setUpFileStore(platform) {
  native = createBlobUtilModule(platform);
  setUpPlatform(platform, {ReactNativeBlobUtil: native});
  files = require('../../../src/native/fileStore').createFileStore();
}

function buildRequest(overrides) {
  return {
    url: MEDIA_URL,
    headers: {},
    fileName: 'segment',
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  };
}

async function startTransfer(overrides = {}) {
  const result = files.transfer(buildRequest(overrides));
  await flushPromises();
  return {result, request: native.requests[0]};
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => setUpFileStore(platform));

  test('a first start lists no files', async () => {
    expect(await files.listFiles()).toEqual([]);
  });

  test('a later start lists the stored files', async () => {
    native.directories.add(DIRECTORY);
    native.files.set(`${DIRECTORY}/a.m4a`, 'audio');
    expect(await files.listFiles()).toEqual(['a.m4a']);
  });

  test('concurrent first calls create the directory once', async () => {
    await Promise.all([files.listFiles(), files.writeText('a', 'text')]);
    expect(native.mkdir).toHaveBeenCalledTimes(1);
  });

  test('a failed directory creation is retried', async () => {
    native.mkdir.mockRejectedValueOnce(new Error('No space left'));
    await expect(files.listFiles()).rejects.toThrow('No space left');
    expect(await files.listFiles()).toEqual([]);
  });

  test('text is read back as written', async () => {
    await files.writeText('captions', 'Śavāsana');
    expect(await files.readText('captions')).toBe('Śavāsana');
  });

  test('a size is a number of bytes', async () => {
    await files.writeText('captions', 'Śavāsana');
    expect(await files.getSize('captions')).toBe(10);
  });

  test('a missing file has the size null', async () => {
    expect(await files.getSize('missing')).toBeNull();
  });

  test('free space is a number of bytes', async () => {
    expect(await files.getFreeBytes()).toBe(5e9);
  });

  test('a URI has the file scheme', () => {
    expect(files.getUri('a.m4a')).toBe(`file://${DIRECTORY}/a.m4a`);
  });

  test("appending adds the source file's content to the target", async () => {
    await files.writeText('partial', 'first ');
    await files.writeText('segment', 'second');
    await files.appendFile('segment', 'partial');
    expect(await files.readText('partial')).toBe('first second');
  });

  test('renaming replaces an existing target', async () => {
    await files.writeText('source', 'new');
    await files.writeText('target', 'old');
    await files.renameFile('source', 'target');
    expect([...native.files]).toEqual([[`${DIRECTORY}/target`, 'new']]);
  });

  test('removing a missing file resolves', async () => {
    await expect(files.removeFile('missing')).resolves.toBeUndefined();
  });

  test('a transfer sends its headers', async () => {
    const {request} = await startTransfer({headers: {Range: 'bytes=0-3'}});
    expect(request).toMatchObject({
      url: MEDIA_URL,
      headers: {Range: 'bytes=0-3'},
    });
  });

  test.each([206, 404])(
    'a transfer resolves on status %i, with lower-case header names',
    async status => {
      const {result, request} = await startTransfer();
      request.respond({status, headers: {'Content-Length': '4'}, body: 'body'});
      expect(await result).toEqual({status, headers: {'content-length': '4'}});
    },
  );

  test('a transfer overwrites its file', async () => {
    await files.writeText('segment', 'stale');
    const {result, request} = await startTransfer();
    request.respond({status: 200, headers: {}, body: 'fresh'});
    await result;
    expect(await files.readText('segment')).toBe('fresh');
  });

  test('a network error rejects the transfer', async () => {
    const {result, request} = await startTransfer();
    request.fail('Download interrupted.');
    await expect(result).rejects.toThrow('Download interrupted.');
  });

  test('aborting cancels the native request', async () => {
    const controller = new AbortController();
    const {result, request} = await startTransfer({signal: controller.signal});
    controller.abort();
    await expect(result).rejects.toThrow('canceled');
    expect(native.cancelRequest.mock.calls[0][0]).toBe(request.taskId);
  });

  test('progress is reported only until the abort', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const {result, request} = await startTransfer({
      signal: controller.signal,
      onProgress,
    });
    request.reportProgress(10);
    controller.abort();
    request.reportProgress(20);
    await Promise.allSettled([result]);
    expect(onProgress.mock.calls).toEqual([[10]]);
  });

  test('an abort while the directory is created sends no request', async () => {
    const controller = new AbortController();
    const result = files.transfer(buildRequest({signal: controller.signal}));
    controller.abort();
    await expect(result).rejects.toThrow('was aborted');
    expect(native.requests).toEqual([]);
  });
});

test('iOS excludes the directory from backups before the first transfer', async () => {
  setUpFileStore('ios');
  await startTransfer();
  expect(native.excludeFromBackupKey).toHaveBeenCalledWith(
    `file://${DIRECTORY}`,
  );
});

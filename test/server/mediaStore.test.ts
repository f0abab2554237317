import {randomBytes, randomUUID} from 'node:crypto';
import {createLocalMediaStore} from '../../dev/functions/localMediaStore';
import {createSignedMediaUrl} from '../../dev/functions/mediaSignature';
import {MediaUploadError} from '../../functions/MediaStore';
import {listUploadPieces, UPLOAD_PIECE_BYTES} from '../../src/domain/mediaFile';
import {
  createApiCaller,
  createPractitioner,
  firestore,
  MINUTE_MS,
  stack,
  writeSession,
} from '../support';

const CONTENT = randomBytes(1000);

let api;

function describeFile(name = 'practice.m4a', byteCount = CONTENT.length) {
  return {id: randomUUID(), name, byteCount};
}

/** Uses a new store each time, as separate function instances would. */
function openUpload(file) {
  return createLocalMediaStore(stack, firestore).upload(file);
}

async function publishUpload(file) {
  const session = await writeSession({
    mediaUrl: await (await openUpload(file)).complete(),
  });
  return (await api.get(`/sessions/${session.id}/media`)).data.url;
}

async function publishContent(name = undefined) {
  const file = describeFile(name);
  await (await openUpload(file)).writePiece(0, CONTENT);
  return publishUpload(file);
}

async function readBody(response) {
  return Buffer.from(await response.arrayBuffer());
}

beforeAll(async () => {
  api = createApiCaller(await createPractitioner());
});

describe('an upload', () => {
  test('is whole after concurrent, repeated and out-of-order pieces', async () => {
    const content = randomBytes(2 * UPLOAD_PIECE_BYTES + 5);
    const file = describeFile('long.mp4', content.length);
    const pieces = listUploadPieces(content.length);
    await Promise.all(
      [2, 0, 1, 0, 2].map(async index => {
        const {startByte, endByte} = pieces[index];
        await (
          await openUpload(file)
        ).writePiece(index, content.subarray(startByte, endByte));
      }),
    );
    const body = await readBody(await fetch(await publishUpload(file)));
    expect(body.equals(content)).toBe(true);
  });

  test('returns one reference however often it is completed', async () => {
    const upload = await openUpload(describeFile());
    await upload.writePiece(0, CONTENT);
    const references = await Promise.all([
      upload.complete(),
      upload.complete(),
    ]);
    expect(references).toEqual(Array(2).fill(await upload.complete()));
  });

  test('is unchanged by a piece that arrives after completion', async () => {
    const file = describeFile();
    const upload = await openUpload(file);
    await upload.writePiece(0, CONTENT);
    await upload.complete();
    await upload.writePiece(0, Buffer.alloc(CONTENT.length));
    expect(await readBody(await fetch(await publishUpload(file)))).toEqual(
      CONTENT,
    );
  });

  test('cannot be completed while a piece is missing', async () => {
    const upload = await openUpload(
      describeFile('long.mp4', UPLOAD_PIECE_BYTES + CONTENT.length),
    );
    await upload.writePiece(1, CONTENT);
    await expect(upload.complete()).rejects.toThrow('Piece 0 is missing');
  });

  test.each([
    [0, 999],
    [0, 1001],
    [1, 1000],
    [-1, 1000],
  ])(
    'of 1000 bytes rejects piece %d with %d bytes',
    async (index, byteCount) => {
      const upload = await openUpload(describeFile());
      await expect(
        upload.writePiece(index, Buffer.alloc(byteCount)),
      ).rejects.toThrow(MediaUploadError);
    },
  );
});

describe('a media URL', () => {
  test.each([
    ['Morning flow.MP4', '.mp4', 'video/mp4'],
    ['nidra.m4a', '.m4a', 'audio/mp4'],
    ['take.2.mp3', '.mp3', 'audio/mpeg'],
  ])(
    'of "%s" ends in %s and serves %s',
    async (name, extension, contentType) => {
      const url = new URL(await publishContent(name));
      expect(url.pathname.endsWith(extension)).toBe(true);
      expect((await fetch(url)).headers.get('Content-Type')).toBe(contentType);
    },
  );

  test('answers a Range request with headers that a browser can read', async () => {
    const response = await fetch(await publishContent(), {
      headers: {Range: 'bytes=900-'},
    });
    expect(response.status).toBe(206);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-range': 'bytes 900-999/1000',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('Content-Range'),
    });
    expect(await readBody(response)).toEqual(CONTENT.subarray(900));
  });

  test('answers 416 to a range past the end', async () => {
    const response = await fetch(await publishContent(), {
      headers: {Range: 'bytes=1000-'},
    });
    expect(response.status).toBe(416);
  });

  test('is valid for at least 12 hours', async () => {
    const expiresAtMs = Number(
      new URL(await publishContent()).searchParams.get('expires'),
    );
    expect(expiresAtMs).toBeGreaterThan(Date.now() + 12 * 60 * MINUTE_MS);
  });

  test.each(['signature', 'expires'])(
    'answers 403 if its %s is changed',
    async parameter => {
      const url = new URL(await publishContent());
      url.searchParams.set(parameter, '9999999999999');
      expect((await fetch(url)).status).toBe(403);
    },
  );

  test('answers 403 once it has expired', async () => {
    const url = createSignedMediaUrl(
      stack,
      'meditation-10.m4a',
      Date.now() - 1,
    );
    expect((await fetch(url)).status).toBe(403);
  });
});

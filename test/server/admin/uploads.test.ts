import {randomBytes, randomUUID} from 'node:crypto';
import {createSessionInput} from '../../../src/domain/admin/sessionInput';
import {UPLOAD_PIECE_BYTES} from '../../../src/domain/mediaFile';
import {createInstructor, writeSession} from '../../support';
import {
  createAdminCaller,
  describePieceRequest,
  readStoredSession,
  uploadFile,
} from './support';

let admin;
let session;

function saveUpload(upload) {
  return admin.put(`/sessions/${session.id}`, {
    ...createSessionInput(session),
    mediaUrl: '',
    upload,
  });
}

beforeAll(async () => {
  admin = createAdminCaller(await createInstructor());
});

beforeEach(async () => {
  session = await writeSession({mediaVersion: 3, mediaBytes: 1});
});

test('a 100 MB file arrives whole', async () => {
  const content = randomBytes(100_000_000);
  await saveUpload(await uploadFile(admin, content, 'Morning practice.MP4'));
  const {data} = await admin.get(`/sessions/${session.id}/media`);
  const response = await fetch(data.url);
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('an upload sets mediaBytes and raises mediaVersion once, however often it is saved', async () => {
  const upload = await uploadFile(admin, randomBytes(1234));
  await saveUpload(upload);
  await saveUpload(upload);
  expect(await readStoredSession(session.id)).toMatchObject({
    mediaVersion: 4,
    mediaBytes: 1234,
  });
});

test.each([
  ['was never sent', {id: randomUUID()}],
  ['has another size', {byteCount: 1235}],
])('an upload that %s is not saved', async (_name, changes) => {
  const upload = await uploadFile(admin, randomBytes(1234));
  expect((await saveUpload({...upload, ...changes})).status).toBe(400);
  expect(await readStoredSession(session.id)).toEqual(session);
});

test.each([
  ['a malformed id', {id: 'upload'}, 0, 10, 400],
  ['an unsupported extension', {name: 'notes.pdf'}, 0, 10, 400],
  ['a malformed byteCount', {byteCount: 'ten'}, 0, 10, 400],
  ['a file over the limit', {byteCount: 5e9}, 0, 10, 400],
  ['an index out of range', {}, 1, 10, 400],
  ['a truncated body', {}, 0, 9, 400],
  ['an oversized body', {}, 0, UPLOAD_PIECE_BYTES + 1, 413],
])(
  'a piece with %s is refused',
  async (_name, changes, index, bodyLength, status) => {
    const file = {id: randomUUID(), name: 'a.m4a', byteCount: 10, ...changes};
    const response = await admin.request(
      describePieceRequest(file, index, Buffer.alloc(bodyLength)),
    );
    expect(response.status).toBe(status);
  },
);

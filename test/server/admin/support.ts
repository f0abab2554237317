import {randomUUID} from 'node:crypto';
import {readSession} from '../../../functions/data/sessions';
import {createSessionInput} from '../../../src/domain/admin/sessionInput';
import {listUploadPieces} from '../../../src/domain/mediaFile';
import {
  buildClass,
  buildSession,
  createApiCaller,
  firestore,
  stack,
} from '../../support';

export const ADMIN_URL = `${stack.functionsUrl}/admin`;

export function createAdminCaller(user = undefined) {
  return createApiCaller(user, `${ADMIN_URL}/api`);
}

export function buildSessionInput(overrides = {}) {
  return {...createSessionInput(buildSession()), ...overrides};
}

export function buildClassInput(overrides = {}) {
  const {title, startsAt, durationMin, streamUrl} = buildClass(overrides);
  return {title, startsAt, durationMin, streamUrl};
}

export function readStoredSession(sessionId: string) {
  return readSession(firestore, sessionId);
}

export function describePieceRequest(
  {id, name, byteCount},
  index: number,
  data: Buffer,
) {
  return {
    method: 'PUT',
    url: `/uploads/${id}/pieces/${index}`,
    params: {name, byteCount},
    headers: {'Content-Type': 'application/octet-stream'},
    data,
  };
}

/** Sends every piece of `content`, and returns the value for a session's `upload` field. */
export async function uploadFile(
  admin,
  content: Buffer,
  name = 'practice.m4a',
) {
  const file = {id: randomUUID(), name, byteCount: content.length};
  for (const {index, startByte, endByte} of listUploadPieces(file.byteCount)) {
    const response = await admin.request(
      describePieceRequest(file, index, content.subarray(startByte, endByte)),
    );
    expect(response.status).toBe(204);
  }
  return file;
}

import type {Request} from 'express';
import type {DocumentData} from 'firebase-admin/firestore';
import {z} from 'zod/v3';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/validation';

const idParamsSchema = z.object({id: z.string().uuid()});

/** The page chooses a new record's id, so that repeating a request creates no duplicate. */
export function parseRecordId(request: Request): string {
  return parseInput(idParamsSchema, request.params).id;
}

export function requireRecord<Value>(record: Value | undefined): Value {
  if (!record) {
    throw new HttpError(404, 'No record has this id');
  }
  return record;
}

/** Firestore rejects undefined values, which JSON drops, and lone surrogates, which encoding replaces. */
export function convertToDocument(record: object): DocumentData {
  return JSON.parse(
    JSON.stringify(record, (_key, value) =>
      typeof value === 'string' ? Buffer.from(value).toString() : value,
    ),
  );
}

import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';

export const SEED = 20270108;
export const JSON_HEADERS = {'Content-Type': 'application/json'};

/** Values that no field accepts, except for a nullable field's null and an optional list's []. */
const invalidValue = fc.oneof(
  fc.constantFrom(null, [], [[]], 1e300),
  fc.integer({max: -1}),
  fc.nat().map(integer => integer + 0.5),
  fc.string({unit: 'binary'}).map(text => text + '?'.repeat(2100)),
  fc.jsonValue().map(value => ({unexpected: value})),
  fc.jsonValue().map(value => [{unexpected: value}]),
);

const unknownKey = fc.constantFrom(
  'role',
  'entitlements',
  'userId',
  'sentAt',
  'constructor',
  '__proto__',
  'a.b',
  '',
);

/** Copies of `valid` with one value at any depth replaced, or one unknown field added. */
function createCorruptions(valid) {
  if (typeof valid !== 'object' || valid === null || Array.isArray(valid)) {
    return invalidValue.filter(value => !isDeepStrictEqual(value, valid));
  }
  return fc.oneof(
    invalidValue,
    fc
      .tuple(unknownKey, fc.jsonValue())
      .map(([key, value]) => ({...valid, [key]: value})),
    ...Object.entries(valid).map(([key, field]) =>
      createCorruptions(field).map(value => ({...valid, [key]: value})),
    ),
  );
}

export function createMalformedBodies(valid) {
  const json = JSON.stringify(valid);
  const jsonText = fc.oneof(
    {
      weight: 6,
      arbitrary: createCorruptions(valid).map(body => JSON.stringify(body)),
    },
    fc
      .integer({min: 1, max: json.length - 1})
      .map(length => json.slice(0, length)),
  );
  const contentType = fc.constantFrom(
    'application/octet-stream',
    'text/plain',
    'multipart/form-data',
  );
  return fc.oneof(
    {
      weight: 7,
      arbitrary: jsonText.map(text => ({
        data: Buffer.from(text),
        headers: JSON_HEADERS,
      })),
    },
    fc.record({
      data: fc.uint8Array({minLength: 1}).map(bytes => Buffer.from(bytes)),
      headers: fc.record({'Content-Type': contentType}),
    }),
  );
}

import fc from 'fast-check';
import {COLLECTIONS} from '../../../functions/data/references';
import {createInstructor, firestore} from '../../support';
import {
  createMalformedBodies,
  JSON_HEADERS,
  SEED,
} from '../harness/malformedBodies';
import {
  ADMIN_BODILESS_ROUTES,
  ADMIN_JSON_ROUTES,
  ADMIN_UPLOAD_ROUTE,
} from '../harness/routes';
import {buildClassInput, createAdminCaller} from './support';

let admin;
let initialRevisions;

/** The path and update time of every document that the admin can write. */
async function readRevisions() {
  const {sessions, journeySteps, liveClasses} = COLLECTIONS;
  const snapshots = await Promise.all(
    [sessions, journeySteps, liveClasses].map(name =>
      firestore.collection(name).select('id').get(),
    ),
  );
  return snapshots
    .flatMap(({docs}) => docs)
    .map(({ref, updateTime}) => `${ref.path}@${updateTime.valueOf()}`);
}

function forEachMalformedBody(request, numRuns, checkStatus) {
  const bodies = createMalformedBodies(request.data ?? buildClassInput());
  return fc.assert(
    fc.asyncProperty(bodies, async body => {
      checkStatus((await admin.request({...request, ...body})).status);
    }),
    {seed: SEED, numRuns},
  );
}

beforeAll(async () => {
  admin = createAdminCaller(await createInstructor());
  initialRevisions = await readRevisions();
});

test.each([...ADMIN_JSON_ROUTES, ADMIN_UPLOAD_ROUTE])(
  '$name answers 400 to malformed bodies and writes nothing',
  async ({request}) => {
    await forEachMalformedBody(request, 40, status => expect(status).toBe(400));
    expect(await readRevisions()).toEqual(initialRevisions);
  },
);

test.each(ADMIN_BODILESS_ROUTES)(
  '$name survives malformed bodies and writes nothing',
  async ({request}) => {
    await forEachMalformedBody(request, 6, status =>
      expect(status).toBeLessThan(500),
    );
    expect(await readRevisions()).toEqual(initialRevisions);
  },
);

test.each(ADMIN_JSON_ROUTES)(
  '$name answers 413 to an oversized body',
  async ({request}) => {
    const data = Buffer.from(
      JSON.stringify(request.data).padEnd(2 * 1024 ** 2),
    );
    const response = await admin.request({
      ...request,
      data,
      headers: JSON_HEADERS,
    });
    expect(response.status).toBe(413);
  },
);

import indexConfig from '../../firestore.indexes.json';
import {createApiCaller, createInstructor, stack, writeClass} from '../support';
import {runTickBefore} from './harness/announcements';
import {ADMIN_ROUTES, ALL_ROUTES} from './harness/routes';

/** The emulator enforces no index, but reports those that its queries so far would need. */
async function fetchRequiredIndexes() {
  const {projectId, firestoreEmulatorUrl} = stack;
  const response = await fetch(
    `${firestoreEmulatorUrl}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports} = await response.json();
  return reports.map(({index}) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

test('every query has its index in firestore.indexes.json', async () => {
  const api = createApiCaller(await createInstructor());
  for (const {request} of [...ALL_ROUTES, ...ADMIN_ROUTES]) {
    await api.request(request);
  }
  await runTickBefore(await writeClass(), 15);

  const requiredIndexes = await fetchRequiredIndexes();
  expect(requiredIndexes).not.toEqual([]);
  expect(indexConfig.indexes).toEqual(expect.arrayContaining(requiredIndexes));
});

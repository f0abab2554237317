import {randomUUID} from 'node:crypto';
import {JOURNEY_MODULES} from '../../../src/domain/journey';
import {
  createInstructor,
  readSteps,
  replaceSteps,
  writeSession,
} from '../../support';
import {createAdminCaller, readStoredSession} from './support';

const [PRESENCE, BREATH] = JOURNEY_MODULES;

let admin;
let first;
let second;
let third;

async function buildStep(order = undefined, sessionFields = {}) {
  const session = await writeSession(sessionFields);
  return {
    id: randomUUID(),
    moduleId: PRESENCE.id,
    sessionId: session.id,
    order,
  };
}

function putStep({id, ...input}) {
  return admin.put(`/journey-steps/${id}`, input);
}

function numberSteps(...steps) {
  return steps.map((step, index) => ({...step, order: index + 1}));
}

beforeAll(async () => {
  admin = createAdminCaller(await createInstructor());
  [first, second, third] = await Promise.all(
    [1, 2, 3].map(order => buildStep(order)),
  );
});

beforeEach(() => replaceSteps([first, second, third]));

test('a new step is appended once, however often it is sent', async () => {
  const step = await buildStep();
  await putStep(step);
  await putStep(step);
  expect(await readSteps()).toEqual(numberSteps(first, second, third, step));
});

test('a step moves up', async () => {
  await putStep({...third, order: 1});
  expect(await readSteps()).toEqual(numberSteps(third, first, second));
});

test('a step moves down', async () => {
  await putStep({...first, order: 2});
  expect(await readSteps()).toEqual(numberSteps(second, first, third));
});

test('a step that moves to another module leaves no gap', async () => {
  const moved = {...first, moduleId: BREATH.id, order: undefined};
  await putStep(moved);
  expect(await readSteps()).toEqual([
    ...numberSteps(second, third),
    ...numberSteps(moved),
  ]);
});

test('a step keeps its position when its session changes', async () => {
  const changed = {...(await buildStep()), id: second.id};
  await putStep(changed);
  expect(await readSteps()).toEqual(numberSteps(first, changed, third));
});

test('a deleted step leaves no gap', async () => {
  await admin.delete(`/journey-steps/${first.id}`);
  expect(await readSteps()).toEqual(numberSteps(second, third));
});

test('a draft cannot be a step', async () => {
  const response = await putStep(await buildStep(1, {published: false}));
  expect(response.status).toBe(409);
});

test('a session cannot be two steps', async () => {
  const response = await putStep({...second, id: randomUUID()});
  expect(response.data.error.message).toContain('already step 2 of Presence');
});

test('a step that races the unpublishing of its session never holds a draft', async () => {
  const step = await buildStep();
  await Promise.all([
    putStep(step),
    admin.patch(`/sessions/${step.sessionId}`, {published: false}),
  ]);
  const {published} = await readStoredSession(step.sessionId);
  expect(await readSteps()).toHaveLength(published ? 4 : 3);
});

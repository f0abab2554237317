import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {createFakeServices} from '../../support/app/fakeServices';
import {pressControl, renderSignedInApp} from '../../support/app/renderApp';

let services;

beforeEach(async () => {
  services = createFakeServices({profile: null});
  await renderSignedInApp(services);
});

async function answerStep(name, role) {
  await pressControl(name, role);
  await pressControl('Next');
}

async function reachLastStep() {
  await answerStep('Pain', 'checkbox');
  await answerStep('Back', 'checkbox');
  await answerStep('30+ minutes', 'radio');
}

test('Next is disabled until the step is answered', () => {
  expect(screen.getByRole('button', {name: 'Next'})).toBeDisabled();
});

test('Back keeps the earlier answer', async () => {
  await answerStep('Sleep', 'checkbox');
  await pressControl('Go back');

  expect(screen.getByRole('checkbox', {name: 'Sleep'})).toBeChecked();
});

test("Android's back button returns to the previous step", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await answerStep('Sleep', 'checkbox');
  act(() => addEventListener.mock.lastCall[1]());
  platform.restore();

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('consenting to reminders asks for the permission', async () => {
  await reachLastStep();
  await answerStep('Beginner', 'radio');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('declining reminders is saved, and asks for no permission', async () => {
  await reachLastStep();
  await pressControl('Live class reminders', 'switch');
  await answerStep('Beginner', 'radio');

  expect(services.api.data.profile.notificationsOn).toBe(false);
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

test('a failed save can be repeated with the same answers', async () => {
  jest
    .spyOn(services.api.handlers, 'PUT /api/profile')
    .mockReturnValueOnce(503);
  await reachLastStep();
  await answerStep('Beginner', 'radio');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

  await pressControl('Next');
  expect(services.api.data.profile.answers).toEqual({
    reasons: ['pain'],
    painAreas: ['back'],
    minutesAvailable: 30,
    level: 'beginner',
  });
});

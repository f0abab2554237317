import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../support/app/fakeServices';
import {fillField, pressControl, renderApp} from '../../support/app/renderApp';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await renderApp(services);
});

function createAuthError(code) {
  return Object.assign(new Error(code), {code});
}

async function submitSignIn(email, password) {
  await pressControl('Sign in');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitSignUp(password) {
  await pressControl('Create an account');
  await fillField('Name', 'Practitioner');
  await fillField('Email', 'first@example.com');
  await fillField('Password', password);
  await pressControl('Create account');
}

test('Welcome offers a retry while offline', async () => {
  act(() => services.network.emit({isOnline: false, isMetered: false}));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await pressControl('Retry');
  expect(services.network.refresh).toHaveBeenCalledTimes(1);
});

test('sign-in normalises the email and leaves the password as typed', async () => {
  await submitSignIn(' First@Example.com ', ' Pass word ');
  expect(services.auth.signIn).toHaveBeenCalledWith({
    email: 'first@example.com',
    password: ' Pass word ',
  });
});

test('wrong credentials show a message and keep the typed email', async () => {
  services.auth.signIn.mockRejectedValue(
    createAuthError('auth/invalid-credential'),
  );
  await submitSignIn('first@example.com', 'wrong');

  expect(screen.getByText(/email and password don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'first@example.com',
  );
});

test('a short password is refused before any request', async () => {
  await submitSignUp('short');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(services.auth.signUp).not.toHaveBeenCalled();
});

test('an email that is in use is reported on the email field', async () => {
  services.auth.signUp.mockRejectedValue(
    createAuthError('auth/email-already-in-use'),
  );
  await submitSignUp('long enough');

  expect(screen.getByLabelText('Email')).toHaveProp(
    'accessibilityHint',
    'This email already has an account. Try signing in.',
  );
});

test('the sign-in fields carry password-manager hints', async () => {
  await pressControl('Sign in');

  expect(screen.getByLabelText('Email')).toHaveProp(
    'textContentType',
    'username',
  );
  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    'current-password',
  );
});

test('signing in without a profile opens onboarding', async () => {
  services.api.data.profile = null;
  await submitSignIn('first@example.com', 'password');

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('a profile that fails to load offers a retry, not onboarding', async () => {
  jest
    .spyOn(services.api.handlers, 'GET /api/profile')
    .mockReturnValueOnce(500);
  await submitSignIn('first@example.com', 'password');
  expect(screen.getByText("Couldn't load your profile")).toBeOnTheScreen();

  await pressControl('Retry');
  expect(screen.getByText('Start your first practice')).toBeOnTheScreen();
});

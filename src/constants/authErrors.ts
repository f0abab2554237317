export interface AuthErrorDescription {
  /** The form field that the message belongs beside; "root" for the form as a whole. */
  field: 'email' | 'password' | 'root';
  message: string;
}

const INVALID_CREDENTIALS: AuthErrorDescription = {
  field: 'root',
  message:
    "That email and password don't match. Check them, or reset your password.",
};

const DESCRIPTIONS: Record<string, AuthErrorDescription> = {
  'auth/invalid-credential': INVALID_CREDENTIALS,
  'auth/user-not-found': INVALID_CREDENTIALS,
  'auth/wrong-password': INVALID_CREDENTIALS,
  'auth/email-already-in-use': {
    field: 'email',
    message: 'This email already has an account. Try signing in.',
  },
  'auth/invalid-email': {
    field: 'email',
    message: "That doesn't look like an email address.",
  },
  'auth/weak-password': {
    field: 'password',
    message: 'Choose a longer password.',
  },
  'auth/password-does-not-meet-requirements': {
    field: 'password',
    message: 'Choose a longer password, with capitals, numbers and a symbol.',
  },
  'auth/user-disabled': {
    field: 'root',
    message: 'This account has been switched off.',
  },
  'auth/too-many-requests': {
    field: 'root',
    message: 'Too many tries for now. Wait a few minutes and try again.',
  },
  'auth/network-request-failed': {
    field: 'root',
    message: "We couldn't connect. Check your connection and try again.",
  },
};

/** The user-facing description of an error thrown by Firebase Authentication. */
export function describeAuthError(error: unknown): AuthErrorDescription {
  const code =
    error instanceof Error && 'code' in error ? String(error.code) : '';
  return (
    DESCRIPTIONS[code] ?? {
      field: 'root',
      message: "That didn't work. Please try again.",
    }
  );
}

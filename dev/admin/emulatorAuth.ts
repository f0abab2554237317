import {connectAuthEmulator} from 'firebase/auth';
import {
  type AuthFactory,
  createFirebaseAuth,
} from '../../admin/services/connection';

/** Defined by the stack when it bundles the pages. */
declare const AUTH_EMULATOR_URL: string;

export const createEmulatorAuth: AuthFactory = (apiKey, persistence) => {
  const auth = createFirebaseAuth(apiKey, persistence);
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, {disableWarnings: true});
  return auth;
};

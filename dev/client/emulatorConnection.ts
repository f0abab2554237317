import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import type {FirebaseConnection} from '../../src/services/createServices';

/** The emulator accepts any key. */
const API_KEY = 'emulator';

export interface EmulatorAddresses {
  projectId: string;
  authEmulatorUrl: string;
  functionsUrl: string;
}

export function createEmulatorConnection(
  {projectId, authEmulatorUrl, functionsUrl}: EmulatorAddresses,
  persistence: Persistence,
): FirebaseConnection {
  return {
    functionsUrl,
    tokenUrl: `${authEmulatorUrl}/securetoken.googleapis.com/v1/token?key=${API_KEY}`,
    initializeAuth() {
      const auth = initializeAuth(initializeApp({apiKey: API_KEY, projectId}), {
        persistence,
      });
      connectAuthEmulator(auth, authEmulatorUrl, {disableWarnings: true});
      return auth;
    },
  };
}

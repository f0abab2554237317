import {deleteApp, FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import type {KeyValueStorage} from '../device/storage';
import {runInBackground} from '../logging';
import {
  CredentialsRejectedError,
  type AuthService,
  type AuthUser,
} from './authService';
import {
  isRefreshTokenValid,
  readStoredCredential,
  removeStoredCredential,
} from './storedCredential';

const REJECTION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

export interface FirebaseAuthConnection {
  /** Initialises a Firebase app and its Auth, persisting to the app's storage. */
  initializeAuth(): Auth;
  /** Firebase's token exchange endpoint, including the API key. */
  tokenUrl: string;
}

function toAuthUser(user: User): AuthUser {
  return {uid: user.uid, name: user.displayName ?? '', email: user.email ?? ''};
}

export function createFirebaseAuthService(
  connection: FirebaseAuthConnection,
  storage: KeyValueStorage,
): AuthService {
  let readyAuth = startAuth();
  let restoration: Promise<User | null> | null = null;

  // The SDK deletes the stored credential when its start-up request gets any error
  // response, 429 and 503 included. It is written back for `restoreUser` to verify.
  async function startAuth(): Promise<Auth> {
    const credential = await readStoredCredential(storage);
    const auth = connection.initializeAuth();
    await auth.authStateReady();
    if (credential && !auth.currentUser) {
      runInBackground(
        'Restoring the credential',
        storage.setItem(credential.key, credential.json),
      );
    }
    return auth;
  }

  async function restoreUser(auth: Auth): Promise<User | null> {
    const credential = await readStoredCredential(storage);
    if (
      !credential ||
      !(await isRefreshTokenValid(connection.tokenUrl, credential.refreshToken))
    ) {
      return null;
    }
    // The SDK reads its storage only when it is initialised.
    readyAuth = deleteApp(auth.app).then(startAuth);
    const {currentUser} = await readyAuth;
    if (!currentUser) {
      throw new Error(
        'Firebase Auth did not restore a user whose refresh token is valid',
      );
    }
    return currentUser;
  }

  async function getCurrentUser(): Promise<User | null> {
    const auth = await readyAuth;
    if (auth.currentUser) {
      return auth.currentUser;
    }
    restoration ??= restoreUser(auth).finally(() => {
      restoration = null;
    });
    return restoration;
  }

  return {
    async signUp({name, email, password}) {
      const {user} = await createUserWithEmailAndPassword(
        await readyAuth,
        email,
        password,
      );
      // The account exists now, and onboarding saves the name as well.
      runInBackground(
        'Saving displayName',
        updateProfile(user, {displayName: name}),
      );
      return {...toAuthUser(user), name};
    },

    async signIn({email, password}) {
      const {user} = await signInWithEmailAndPassword(
        await readyAuth,
        email,
        password,
      );
      return toAuthUser(user);
    },

    async sendPasswordReset(email) {
      await sendPasswordResetEmail(await readyAuth, email);
    },

    async signOut() {
      // Not awaited: on a connection that hangs, the SDK takes 60 s to become ready.
      runInBackground('Firebase sign-out', readyAuth.then(signOut));
      await removeStoredCredential(storage);
    },

    async getIdToken(uid, forceRefresh) {
      const user = await getCurrentUser();
      if (user?.uid !== uid) {
        throw new CredentialsRejectedError(
          'The requested uid is not signed in',
        );
      }
      try {
        return await user.getIdToken(forceRefresh);
      } catch (error) {
        if (
          error instanceof FirebaseError &&
          REJECTION_CODES.includes(error.code)
        ) {
          throw new CredentialsRejectedError(error.code);
        }
        throw error;
      }
    },
  };
}

import {z} from 'zod/v3';
import type {SignInValues, SignUpValues} from '../../domain/credentials';

export const authUserSchema = z.object({
  uid: z.string(),
  name: z.string(),
  email: z.string(),
});

export type AuthUser = z.infer<typeof authUserSchema>;

/** The credentials of a uid are missing or no longer valid. Any other auth error is transient. */
export class CredentialsRejectedError extends Error {}

export interface AuthService {
  signUp(values: SignUpValues): Promise<AuthUser>;
  signIn(values: SignInValues): Promise<AuthUser>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Never returns another user's token. Throws `CredentialsRejectedError` unless `uid` is signed in. */
  getIdToken(uid: string, forceRefresh: boolean): Promise<string>;
}

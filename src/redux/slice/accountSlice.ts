import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {profileSchema, type Profile} from '../../domain/profile';
import {authUserSchema, type AuthUser} from '../../services/auth/authService';

export const accountStateSchema = z.object({
  /** The owner of the data on this device. Kept when the server rejects the credentials. */
  user: authUserSchema.nullable(),
  isSignedIn: z.boolean(),
  /** Null before onboarding, and while `isProfileKnown` is false. */
  profile: profileSchema.nullable(),
  isProfileKnown: z.boolean(),
  /** Set from a deletion request until its outcome is known. */
  deletionRequestedAtMs: z.number().nullable(),
});

const initialState: z.infer<typeof accountStateSchema> = {
  user: null,
  isSignedIn: false,
  profile: null,
  isProfileKnown: false,
  deletionRequestedAtMs: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(
      state,
      {payload}: PayloadAction<{user: AuthUser; isNewAccount: boolean}>,
    ) {
      state.user = payload.user;
      state.isSignedIn = true;
      state.isProfileKnown = payload.isNewAccount || state.profile !== null;
      state.deletionRequestedAtMs = null;
    },
    credentialsRejected(state) {
      state.isSignedIn = false;
    },
    profileLoaded(state, {payload}: PayloadAction<Profile | null>) {
      // A partly deleted account has no profile. The stored one keeps "Delete my account" reachable.
      if (payload !== null || state.deletionRequestedAtMs === null) {
        state.profile = payload;
      }
      state.isProfileKnown = true;
    },
    deletionRequested(state, {payload: nowMs}: PayloadAction<number>) {
      state.deletionRequestedAtMs = nowMs;
    },
    deletionExpired(state) {
      state.deletionRequestedAtMs = null;
    },
  },
});

export const {
  signedIn,
  credentialsRejected,
  profileLoaded,
  deletionRequested,
  deletionExpired,
} = accountSlice.actions;

import type {RootState} from '../store';

export type AccountPhase =
  'signedOut' | 'loadingProfile' | 'onboarding' | 'ready';

/** The signed-in user's uid, or null. */
export function selectUid({account}: RootState): string | null {
  return account.isSignedIn && account.user ? account.user.uid : null;
}

export function requireUid(state: RootState): string {
  const uid = selectUid(state);
  if (uid === null) {
    throw new Error('Expected a signed-in user; uid is null');
  }
  return uid;
}

export const selectProfile = (state: RootState) => state.account.profile;

export const selectAreNotificationsOn = (state: RootState) =>
  state.account.profile?.notificationsOn === true;

export function selectAccountPhase({account}: RootState): AccountPhase {
  if (!account.isSignedIn) {
    return 'signedOut';
  }
  if (!account.isProfileKnown) {
    return 'loadingProfile';
  }
  return account.profile?.onboardingDone ? 'ready' : 'onboarding';
}

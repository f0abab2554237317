import type {Answers} from '../../domain/answers';
import {
  MAX_NAME_LENGTH,
  type Profile,
  type ProfileUpdate,
} from '../../domain/profile';
import {patchProfile, putProfile} from '../../services/api/profileApi';
import {requireUid, selectProfile, selectUid} from '../selectors/account';
import {profileLoaded} from '../slice/accountSlice';
import type {AppThunk} from '../store';

function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Ignores a response that arrives after its user has signed out. */
function storeProfile(profile: Profile): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectUid(getState()) === profile.authId) {
      dispatch(profileLoaded(profile));
    }
  };
}

export function completeOnboarding(
  answers: Answers,
  notificationsOn: boolean,
): AppThunk {
  return async (dispatch, getState, {api}) => {
    const name = getState().account.user?.name.slice(0, MAX_NAME_LENGTH) ?? '';
    const input = {
      name,
      timezone: getDeviceTimeZone(),
      notificationsOn,
      answers,
    };
    dispatch(
      storeProfile(await putProfile(api, requireUid(getState()), input)),
    );
  };
}

export function updateProfile(update: ProfileUpdate): AppThunk {
  return async (dispatch, getState, {api}) => {
    dispatch(
      storeProfile(await patchProfile(api, requireUid(getState()), update)),
    );
  };
}

export function syncTimeZone(): AppThunk {
  return async (dispatch, getState) => {
    const timezone = getDeviceTimeZone();
    if (selectProfile(getState())?.timezone !== timezone) {
      await dispatch(updateProfile({timezone}));
    }
  };
}

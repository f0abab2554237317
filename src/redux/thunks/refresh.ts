import type {UnknownAction} from '@reduxjs/toolkit';
import type {ApiClient} from '../../services/api/apiClient';
import {
  fetchCatalogue,
  fetchJourneySteps,
} from '../../services/api/catalogueApi';
import {fetchCompletionSummary} from '../../services/api/completionApi';
import {fetchLiveSchedule} from '../../services/api/liveApi';
import {fetchProfile} from '../../services/api/profileApi';
import {logFailure} from '../../services/logging';
import {selectProfile, selectUid} from '../selectors/account';
import {profileLoaded} from '../slice/accountSlice';
import {catalogueLoaded} from '../slice/catalogueSlice';
import {historyMerged} from '../slice/historySlice';
import {journeyLoaded} from '../slice/journeySlice';
import {scheduleLoaded} from '../slice/liveSlice';
import {requestStatusChanged, type Resource} from '../slice/runtimeSlice';
import type {AppThunk, RootState} from '../store';

interface ResourceLoader {
  /** Resolves to the action that stores the response, or to null if nothing changed. */
  load(
    api: ApiClient,
    uid: string,
    state: RootState,
  ): Promise<UnknownAction | null>;
  /** State that the user can edit. A response is stale if this changed during the request. */
  selectEditableState?(state: RootState): unknown;
}

const LOADERS: Record<Resource, ResourceLoader> = {
  profile: {
    load: async (api, uid) => profileLoaded(await fetchProfile(api, uid)),
    selectEditableState: selectProfile,
  },
  catalogue: {
    async load(api, uid, state) {
      const catalogue = await fetchCatalogue(api, uid, state.catalogue.etag);
      return catalogue && catalogueLoaded(catalogue);
    },
  },
  history: {
    load: async (api, uid) =>
      historyMerged(await fetchCompletionSummary(api, uid)),
  },
  journey: {
    load: async (api, uid) => journeyLoaded(await fetchJourneySteps(api, uid)),
  },
  live: {
    load: async (api, uid) => scheduleLoaded(await fetchLiveSchedule(api, uid)),
    selectEditableState: state => state.live.unsentReminders,
  },
};

/** Fetches a resource for the signed-in user. Never rejects: a failure sets its request status. */
export function refreshResource(resource: Resource): AppThunk {
  return async (dispatch, getState, {api}) => {
    const {load, selectEditableState} = LOADERS[resource];
    const initialState = getState();
    const uid = selectUid(initialState);
    if (uid === null) {
      return;
    }
    dispatch(requestStatusChanged({resource, status: 'loading'}));
    try {
      const action = await load(api, uid, initialState);
      if (selectUid(getState()) !== uid) {
        return;
      }
      if (
        selectEditableState?.(getState()) !==
        selectEditableState?.(initialState)
      ) {
        await dispatch(refreshResource(resource));
        return;
      }
      if (action) {
        dispatch(action);
      }
      dispatch(requestStatusChanged({resource, status: 'succeeded'}));
    } catch (error) {
      logFailure(`Fetching the ${resource} resource`, error);
      if (selectUid(getState()) === uid) {
        dispatch(requestStatusChanged({resource, status: 'failed'}));
      }
    }
  };
}

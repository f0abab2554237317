import {AppState} from 'react-native';
import {hasFadedOut, isRunning} from '../../domain/playback/selectors';
import type {PlaybackState} from '../../domain/playback/state';
import {logFailure, runInBackground} from '../../services/logging';
import type {PlaybackController} from '../../services/playback/playbackController';
import {requireUid} from '../selectors/account';
import {selectPlaybackOptions} from '../selectors/player';
import {selectIsOnline} from '../selectors/runtime';
import {practisingChanged} from '../slice/runtimeSlice';
import type {AppStore} from '../store';
import {recordCompletion} from '../thunks/completions';
import {resolveMediaUri} from '../thunks/mediaUri';
import {
  findResumePosition,
  saveResumePosition,
} from '../thunks/resumePositions';
import {observeStore} from './observeStore';

const SAVE_INTERVAL_SEC = 2;

/** Someone who has been faded out may be asleep. */
function isPractising(state: PlaybackState): boolean {
  return isRunning(state) || hasFadedOut(state);
}

function needsSaving(state: PlaybackState, saved: PlaybackState): boolean {
  return (
    state.phase !== 'ready' &&
    (state.phase !== saved.phase ||
      state.completedAtMs !== saved.completedAtMs ||
      Math.abs(state.positionSec - saved.positionSec) >= SAVE_INTERVAL_SEC)
  );
}

/**
 * Connects one Player's controller to the store, storage and the app's life cycle, with no
 * part for React. Returns the function that stops playback and disconnects it.
 */
export function startPlaybackSync(
  store: AppStore,
  controller: PlaybackController,
): () => void {
  const {dispatch} = store;
  const {sendEvent} = controller;
  const uid = requireUid(store.getState());
  let savedState = controller.getState();
  const {session} = savedState;

  async function loadUri({loadId, failedUri}: PlaybackState) {
    const isCurrent = () => controller.getState().loadId === loadId;
    try {
      const uri = await dispatch(resolveMediaUri(session, failedUri));
      if (isCurrent()) {
        sendEvent(
          uri === null
            ? {type: 'failed', failure: 'offline'}
            : {type: 'uriResolved', uri},
        );
      }
    } catch (error) {
      logFailure('Resolving the media URI', error);
      if (isCurrent()) {
        sendEvent({type: 'failed', failure: 'load'});
      }
    }
  }

  async function restoreResumePosition() {
    const resumePosition = await dispatch(findResumePosition(session.id));
    if (resumePosition) {
      sendEvent({type: 'resumePositionRead', resumePosition});
    }
  }

  async function storeCompletion(state: PlaybackState, completedAtMs: number) {
    const completion = await dispatch(
      recordCompletion({
        sessionId: session.id,
        startedAtMs: state.startedAtMs ?? completedAtMs,
        completedAtMs,
        secondsPlayed: state.secondsPlayed,
      }),
    );
    if (completion) {
      sendEvent({type: 'completionStored', localDate: completion.localDate});
    }
  }

  function handleTransition(state: PlaybackState, previous: PlaybackState) {
    if (state.loadId !== previous.loadId && state.phase !== 'ended') {
      loadUri(state);
    }
    // A completion that arrives with its date was restored, and is already stored.
    if (
      state.completedAtMs !== null &&
      previous.completedAtMs === null &&
      state.creditedDate === null
    ) {
      runInBackground(
        'Recording a completion',
        storeCompletion(state, state.completedAtMs),
      );
    }
    if (isPractising(state) !== isPractising(previous)) {
      dispatch(practisingChanged(isPractising(state)));
    }
    if (needsSaving(state, savedState)) {
      savedState = state;
      runInBackground(
        'Saving the resume position',
        dispatch(saveResumePosition(uid, state)),
      );
    }
  }

  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      controller.samplePosition();
    } else {
      sendEvent({type: 'backgrounded'});
    }
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    controller.subscribe(handleTransition),
    observeStore(
      store,
      state => selectPlaybackOptions(state, session),
      options => sendEvent({type: 'optionsChanged', options}),
    ),
    observeStore(store, selectIsOnline, isOnline => {
      if (isOnline && controller.getState().failure === 'offline') {
        sendEvent({type: 'load'});
      }
    }),
  ];
  sendEvent({type: 'load'});
  runInBackground('Restoring the resume position', restoreResumePosition());

  return () => {
    sendEvent({type: 'pause'});
    dispatch(practisingChanged(false));
    stopFunctions.forEach(stop => stop());
  };
}

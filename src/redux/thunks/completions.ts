import uuid from 'react-native-uuid';
import {summarizeCompletions, type Completion} from '../../domain/completion';
import {getLocalDate} from '../../domain/localDate';
import {selectUid} from '../selectors/account';
import {historyMerged} from '../slice/historySlice';
import type {AppThunk} from '../store';

export interface FinishedPractice {
  sessionId: string;
  startedAtMs: number;
  /** When the completion rule was met, which can be earlier than the event that reported it. */
  completedAtMs: number;
  secondsPlayed: number;
}

/** Resolves to the completion once it is in storage, or to null if nobody is signed in. */
export function recordCompletion(
  practice: FinishedPractice,
): AppThunk<Promise<Completion | null>> {
  return async (dispatch, getState, {completionQueue}) => {
    const uid = selectUid(getState());
    if (uid === null) {
      return null;
    }
    const completion: Completion = {
      clientId: uuid.v4(),
      sessionId: practice.sessionId,
      startedAt: new Date(practice.startedAtMs).toISOString(),
      completedAt: new Date(practice.completedAtMs).toISOString(),
      localDate: getLocalDate(practice.completedAtMs),
      secondsPlayed: Math.round(practice.secondsPlayed),
    };
    dispatch(historyMerged(summarizeCompletions([completion])));
    await completionQueue.enqueue(uid, completion);
    return completion;
  };
}

/** Counts unsent completions, which outlive a sign-out and the history slice. */
export function loadQueuedCompletions(uid: string): AppThunk {
  return async (dispatch, getState, {completionQueue}) => {
    const completions = await completionQueue.list(uid);
    if (selectUid(getState()) === uid) {
      dispatch(historyMerged(summarizeCompletions(completions)));
    }
  };
}

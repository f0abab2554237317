import {createSelector} from '@reduxjs/toolkit';
import {getJourneyProgress} from '../../domain/journeyProgress';
import {recommendSession} from '../../domain/recommendation';
import type {ListedSession} from '../../domain/session';
import type {RootState} from '../store';

const NO_SESSIONS: ListedSession[] = [];

export const selectSessions = (state: RootState) =>
  state.catalogue.sessions ?? NO_SESSIONS;

export const selectHasCatalogue = (state: RootState) =>
  state.catalogue.sessions !== null;

const selectSessionsById = createSelector(
  [selectSessions],
  sessions => new Map(sessions.map(session => [session.id, session])),
);

export const selectSession = (state: RootState, sessionId: string) =>
  selectSessionsById(state).get(sessionId);

export const selectRecommendation = createSelector(
  [selectSessions, (state: RootState) => state.account.profile?.answers],
  (sessions, answers) => (answers ? recommendSession(sessions, answers) : null),
);

/** Null until both the steps and the catalogue have been fetched once. */
export const selectJourneyProgress = createSelector(
  [
    (state: RootState) => state.journey.steps,
    selectHasCatalogue,
    selectSessionsById,
    (state: RootState) => state.history.sessionIds,
  ],
  (steps, hasCatalogue, sessionsById, completedIds) =>
    steps && hasCatalogue
      ? getJourneyProgress(steps, sessionsById, new Set(completedIds))
      : null,
);

import {createSelector} from '@reduxjs/toolkit';
import {summarizeConsistency} from '../../domain/consistency';
import type {LocalDate} from '../../domain/localDate';
import type {RootState} from '../store';

const selectDays = (state: RootState) => state.history.days;

export const selectPractisedDays = createSelector(
  [selectDays],
  days => new Set(days),
);

export const selectConsistency = createSelector(
  [selectDays, (_state: RootState, today: LocalDate) => today],
  summarizeConsistency,
);

export const selectHasPractised = (state: RootState) =>
  selectDays(state).length > 0;

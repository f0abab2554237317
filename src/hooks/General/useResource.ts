import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/selectors/runtime';
import type {Resource} from '../../redux/slice/runtimeSlice';
import {refreshResource} from '../../redux/thunks/refresh';

export interface ResourceStatus {
  problem: 'offline' | 'failed' | null;
  refresh(): void;
}

/** `resources` must be a constant. */
export function useResourceStatus(
  resources: readonly Resource[],
): ResourceStatus {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(state =>
    resources.some(
      resource => state.runtime.requestStatuses[resource] === 'failed',
    ),
  );
  const refresh = useCallback(
    () => resources.forEach(resource => dispatch(refreshResource(resource))),
    [dispatch, resources],
  );

  if (!isOnline) {
    return {problem: 'offline', refresh};
  }
  return {problem: hasFailed ? 'failed' : null, refresh};
}

/** Like `useResourceStatus`, and refreshes the resources each time the screen gains focus. */
export function useFocusedResources(
  resources: readonly Resource[],
): ResourceStatus {
  const status = useResourceStatus(resources);
  useFocusEffect(status.refresh);
  return status;
}

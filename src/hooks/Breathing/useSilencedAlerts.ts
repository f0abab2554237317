import {useEffect} from 'react';
import {useAppDispatch} from '../../redux/hooks';
import {practisingChanged} from '../../redux/slice/runtimeSlice';

/** Class reminders make no sound while `isPractising`. */
export function useSilencedAlerts(isPractising: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(practisingChanged(isPractising));
    return () => {
      dispatch(practisingChanged(false));
    };
  }, [dispatch, isPractising]);
}

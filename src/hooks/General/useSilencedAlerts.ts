import {useEffect} from 'react';
import {useAppDispatch} from '../../redux/hooks';
import {practiceEnded, practiceStarted} from '../../redux/slice/runtimeSlice';

/** Class reminders make no sound while the calling screen is mounted. */
export function useSilencedAlerts(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(practiceStarted());
    return () => {
      dispatch(practiceEnded());
    };
  }, [dispatch]);
}

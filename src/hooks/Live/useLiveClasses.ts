import {groupClasses} from '../../domain/classSchedule';
import {useAppSelector} from '../../redux/hooks';
import {useClockValue} from '../General/useClock';

/** Null until the schedule has been fetched once. */
export function useLiveClasses() {
  const classes = useAppSelector(state => state.live.schedule?.classes);
  // Renders again when a class ends and so changes group.
  useClockValue(
    'second',
    nowMs => classes && groupClasses(classes, nowMs).past.length,
  );
  return classes ? groupClasses(classes, Date.now()) : null;
}

import {getLocalHour} from '../../domain/localDate';
import {useClockValue} from '../General/useClock';

function getGreeting(nowMs: number): string {
  const hour = getLocalHour(nowMs);
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function useGreeting(): string {
  return useClockValue('minute', getGreeting);
}

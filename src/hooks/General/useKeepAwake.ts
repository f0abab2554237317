import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';

export function useKeepAwake(isActive: boolean): void {
  const {keepAwake} = useServices();
  useEffect(
    () => (isActive ? keepAwake.acquire() : undefined),
    [isActive, keepAwake],
  );
}

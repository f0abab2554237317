import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getLocalDate, type LocalDate} from '../../domain/localDate';

/** Ticks on each multiple of `intervalMs`, and on foreground, since timers stop in the background. */
function createTickSubscriber(intervalMs: number) {
  return function subscribe(onTick: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          scheduleTick();
          onTick();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    }
    scheduleTick();
    const appStateSubscription = AppState.addEventListener('change', onTick);
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
    };
  };
}

const SUBSCRIBERS = {
  second: createTickSubscriber(1000),
  minute: createTickSubscriber(60_000),
};

/** A value derived from the current time. The component renders again only when the value changes. */
export function useClockValue<
  Value extends string | number | boolean | undefined,
>(
  resolution: keyof typeof SUBSCRIBERS,
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(SUBSCRIBERS[resolution], () =>
    deriveValue(Date.now()),
  );
}

export function useToday(): LocalDate {
  return useClockValue('minute', getLocalDate);
}

import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape, where a large picture would push the controls out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size calls for a layout that gives text the full width. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

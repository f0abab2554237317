import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {clamp} from '../../domain/playback/plan';
import {VIDEO_ASPECT_RATIO} from '../../theme/player';
import {useContainerSize} from '../General/useContainerSize';
import {useIsLargeText} from '../General/useIsLargeText';
import {useSafeAreaPadding} from '../General/useSafeAreaPadding';

const COMPACT_HEIGHT = 700;
/** What the header, text and controls need beside the picture in portrait. */
const RESERVED_HEIGHTS = {normal: 430, largeText: 640};

export type PlayerLayout = ReturnType<typeof usePlayerLayout>;

/** Follows the Player's own size, which differs from the window's in split screen. */
export function usePlayerLayout() {
  const {width, height, isLandscape, onLayout} =
    useContainerSize(useSafeAreaFrame());
  const safeAreaPadding = useSafeAreaPadding();
  const isLargeText = useIsLargeText();
  const reservedHeight = RESERVED_HEIGHTS[isLargeText ? 'largeText' : 'normal'];
  return {
    width,
    height,
    isCompact: isLargeText || height < COMPACT_HEIGHT,
    isVeryCompact: isLargeText && !isLandscape && height < COMPACT_HEIGHT,
    isLandscape,
    pictureHeight: Math.min(
      width / VIDEO_ASPECT_RATIO,
      clamp(height - reservedHeight, height / 4, height / 2),
    ),
    safeAreaPadding,
    onLayout,
  };
}

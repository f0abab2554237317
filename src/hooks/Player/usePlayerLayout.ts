import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {clamp} from '../../domain/playback/plan';
import {VIDEO_ASPECT_RATIO} from '../../theme/player';
import {spacing} from '../../theme/tokens';
import {useIsLargeText} from '../General/useIsLargeText';

const COMPACT_HEIGHT = 700;
/** What the header, text and controls need beside the picture in portrait. */
const RESERVED_HEIGHTS = {normal: 430, largeText: 640};

export type PlayerLayout = ReturnType<typeof usePlayerLayout>;

/** Follows the Player's own size, which differs from the window's in split screen. */
export function usePlayerLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{width, height}, setSize] = useState({
    width: frame.width,
    height: frame.height,
  });
  const isLargeText = useIsLargeText();
  const reservedHeight = RESERVED_HEIGHTS[isLargeText ? 'largeText' : 'normal'];
  return {
    width,
    height,
    isCompact: isLargeText || height < COMPACT_HEIGHT,
    isVeryCompact: isLargeText && width < height && height < COMPACT_HEIGHT,
    isLandscape: width > height,
    pictureHeight: Math.min(
      width / VIDEO_ASPECT_RATIO,
      clamp(height - reservedHeight, height / 4, height / 2),
    ),
    safeAreaPadding: {
      paddingTop: Math.max(insets.top, spacing.md),
      paddingRight: insets.right,
      paddingBottom: Math.max(insets.bottom, spacing.sm),
      paddingLeft: insets.left,
    },
    onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      // A covered screen can be measured as empty.
      if (
        layout.width > 0 &&
        (layout.width !== width || layout.height !== height)
      ) {
        setSize(layout);
      }
    },
  };
}

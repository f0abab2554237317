import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {VIDEO_ASPECT_RATIO} from '../../theme/player';
import {spacing} from '../../theme/tokens';
import {useIsLargeText} from '../General/useIsLargeText';

const COMPACT_HEIGHT = 700;

export type PlayerLayout = ReturnType<typeof usePlayerLayout>;

/** Follows the Player's own size, which differs from the window's in split screen. */
export function usePlayerLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{width, height}, setSize] = useState({
    width: frame.width,
    height: frame.height,
  });
  const isCompact = useIsLargeText() || height < COMPACT_HEIGHT;
  return {
    width,
    height,
    isCompact,
    isLandscape: width > height,
    pictureHeight: Math.min(
      width / VIDEO_ASPECT_RATIO,
      height * (isCompact ? 0.32 : 0.44),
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

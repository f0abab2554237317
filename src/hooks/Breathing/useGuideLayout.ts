import {useWindowDimensions} from 'react-native';
import {useContainerSize} from '../General/useContainerSize';

const MIN_RING_SIZE = 210;
const MAX_RING_SIZE = 520;
const PORTRAIT_HEIGHT_RATIO = 0.58;
const LANDSCAPE_WIDTH_RATIO = 0.48;
/** The height under the ring that buttons and padding need. */
const CONTROLS_HEIGHT = 170;
/** The height under the ring that text needs at a font scale of 1. */
const TEXT_HEIGHT = 70;

/** Sizes the ring from its container alone, so that changing text never moves it. */
export function useGuideLayout() {
  const {fontScale} = useWindowDimensions();
  const {width, height, isLandscape, onLayout} = useContainerSize();
  const portraitHeight = Math.min(
    height * PORTRAIT_HEIGHT_RATIO,
    height - CONTROLS_HEIGHT - TEXT_HEIGHT * fontScale,
  );
  const ringArea = isLandscape
    ? {width: Math.min(width * LANDSCAPE_WIDTH_RATIO, height), height}
    : {width, height: Math.max(portraitHeight, MIN_RING_SIZE)};

  return {
    isMeasured: width > 0,
    isLandscape,
    ringArea,
    ringSize: Math.floor(
      Math.min(ringArea.width, ringArea.height, MAX_RING_SIZE),
    ),
    onLayout,
  };
}

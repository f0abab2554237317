import {memo, useId} from 'react';
import {View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import type {CircleState} from '../../../../domain/breathing/guidance';
import {colors} from '../../../../theme/tokens';
import {styles} from './styles';

// Each pair holds the values for empty and for full lungs.
const DISC_SCALES = [0.56, 0.9];
const HALO_SCALES = [0.63, 0.945];
const REDUCED_MOTION_OPACITIES = [0.15, 1];

const REDUCED_MOTION_SCALE = 0.9;
const SHIMMER_SCALE = 0.035;

interface BreathDiscProps {
  diameter: number;
  circleState: SharedValue<CircleState>;
}

/** Only `transform` and `opacity` are animated, so the svg is not redrawn on each frame. */
export const BreathDisc = memo(function BreathDiscLayers({
  diameter,
  circleState,
}: BreathDiscProps) {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();

  const discStyle = useAnimatedStyle(() => {
    const {size} = circleState.get();
    return isMotionReduced
      ? {
          opacity: interpolate(size, [0, 1], REDUCED_MOTION_OPACITIES),
          transform: [{scale: REDUCED_MOTION_SCALE}],
        }
      : {transform: [{scale: interpolate(size, [0, 1], DISC_SCALES)}]};
  });
  const haloStyle = useAnimatedStyle(() => {
    const {size, shimmer} = circleState.get();
    const scale = interpolate(size, [0, 1], HALO_SCALES);
    return {
      opacity: interpolate(shimmer, [0, 1], [0.6, 1]),
      transform: [{scale: scale + shimmer * SHIMMER_SCALE}],
    };
  });

  const radius = diameter / 2;
  const geometry = {cx: radius, cy: radius, r: radius};
  return (
    <View aria-hidden style={styles.layers}>
      {!isMotionReduced && (
        <Animated.View style={[styles.layer, haloStyle]}>
          <Svg width={diameter} height={diameter}>
            <Circle {...geometry} fill={colors.glow} fillOpacity={0.12} />
          </Svg>
        </Animated.View>
      )}
      <Animated.View testID="breath-disc" style={[styles.layer, discStyle]}>
        <Svg width={diameter} height={diameter}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={0.08} />
              <Stop offset={0.7} stopColor={colors.glow} stopOpacity={0.14} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0.26} />
            </RadialGradient>
          </Defs>
          <Circle {...geometry} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
});

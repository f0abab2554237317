import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {gradients, type GradientName} from '../../../theme/tokens';

/** Fills its parent. */
export const Gradient = memo(function GradientFill({
  name = 'day',
}: {
  name?: GradientName;
}) {
  const gradientId = useId();
  const [top, middle, bottom] = gradients[name];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, {backgroundColor: middle}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={top} />
            <Stop offset={0.5} stopColor={middle} />
            <Stop offset={1} stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

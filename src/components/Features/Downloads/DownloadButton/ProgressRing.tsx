import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors, sizes} from '../../../../theme/tokens';

const STROKE_WIDTH = 3;
const CENTER = sizes.touchTarget / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({percent}: {percent: number}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
    </View>
  );
}

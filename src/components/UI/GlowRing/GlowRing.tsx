import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {colors, type ColorName} from '../../../theme/tokens';
import {styles} from './styles';

/** The ring's diameter as a fraction of `size`. The glow fills the remainder. */
export const RING_DIAMETER_RATIO = 0.8;

interface GlowRingProps {
  size: number;
  color?: ColorName;
  glowColor?: ColorName;
  children?: ReactNode;
}

export function GlowRing({
  size,
  color = 'text',
  glowColor = 'glow',
  children,
}: GlowRingProps) {
  const gradientId = useId();
  const radius = size / 2;
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop
                offset={RING_DIAMETER_RATIO - 0.005}
                stopColor={colors[glowColor]}
                stopOpacity={0}
              />
              <Stop
                offset={RING_DIAMETER_RATIO}
                stopColor={colors[glowColor]}
                stopOpacity={0.22}
              />
              <Stop
                offset={0.89}
                stopColor={colors[glowColor]}
                stopOpacity={0.06}
              />
              <Stop offset={1} stopColor={colors[glowColor]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={radius}
            cy={radius}
            r={radius}
            fill={`url(#${gradientId})`}
          />
          <Circle
            cx={radius}
            cy={radius}
            r={radius * RING_DIAMETER_RATIO}
            fill="none"
            stroke={colors[color]}
            strokeWidth={3}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

import {useEffect, useState, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface FadeProps {
  isVisible: boolean;
  fadeInMs: number;
  fadeOutMs: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Unmounts its children once they have faded out. With reduced motion the change is immediate. */
export function Fade({
  isVisible,
  fadeInMs,
  fadeOutMs,
  style,
  children,
}: FadeProps) {
  const opacity = useSharedValue(isVisible ? 1 : 0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible) {
      opacity.set(withTiming(1, {duration: fadeInMs}));
      return undefined;
    }
    opacity.set(withTiming(0, {duration: fadeOutMs}));
    const timer = setTimeout(() => setIsMounted(false), fadeOutMs);
    return () => clearTimeout(timer);
  }, [isVisible, fadeInMs, fadeOutMs, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return isMounted ? (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  ) : null;
}

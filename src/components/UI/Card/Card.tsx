import type {ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({onPress, style, ...viewProps}: CardProps) {
  if (onPress) {
    return (
      <Touchable
        {...viewProps}
        onPress={onPress}
        style={[styles.card, style]}
      />
    );
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}

import type {ReactNode} from 'react';
import {ScrollView, type StyleProp, type ViewStyle} from 'react-native';
import {styles} from './styles';

interface ScreenBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Lets a keyboard scroll content that has no control of its own to focus. */
  isFocusable?: boolean;
}

/** The scrolling part of a `Screen`. */
export function ScreenBody({
  children,
  contentStyle,
  isFocusable,
}: ScreenBodyProps) {
  return (
    <ScrollView
      tabIndex={isFocusable ? 0 : undefined}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

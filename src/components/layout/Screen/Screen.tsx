import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaPadding} from '../../../hooks/General/useSafeAreaPadding';
import type {GradientName} from '../../../theme/tokens';
import {Gradient} from '../Gradient';
import {styles} from './styles';

interface ScreenProps {
  children: ReactNode;
  gradient?: GradientName;
}

/** The background, and a centred column inside the safe area. */
export function Screen({children, gradient}: ScreenProps) {
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <View style={styles.fill}>
      <Gradient name={gradient} />
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={styles.column}>{children}</View>
      </View>
    </View>
  );
}

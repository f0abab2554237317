import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {GradientName} from '../../../theme/tokens';
import {Gradient} from '../../layout/Gradient';
import {ScreenBody} from '../../layout/ScreenBody';
import {AppText} from '../../UI/AppText';
import {IconButton} from '../../UI/IconButton';
import {styles} from './styles';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  gradient?: GradientName;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  gradient,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <Gradient name={gradient} />
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </View>
          <ScreenBody>{children}</ScreenBody>
        </View>
      </View>
    </Modal>
  );
}

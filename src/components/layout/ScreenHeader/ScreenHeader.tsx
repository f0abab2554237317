import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../UI/AppText';
import {IconButton} from '../../UI/IconButton';
import {styles} from './styles';

const LEADING_BUTTONS = {
  back: {icon: ArrowLeft, label: 'Go back'},
  close: {icon: X, label: 'Close'},
};

interface ScreenHeaderProps {
  title: string;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  /** Defaults to leaving the screen. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingButton = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leadingButton]}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="bodyStrong"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

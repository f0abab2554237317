import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {sizes, type ColorName} from '../../../theme/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {styles} from './styles';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  /** Names the icon for screen readers, when it says something that `label` does not. */
  iconName?: string;
  color?: ColorName;
}

export function IconLabel({
  icon,
  label,
  iconName,
  color = 'textSecondary',
}: IconLabelProps) {
  return (
    <View style={styles.row}>
      <View role={iconName ? 'img' : undefined} aria-label={iconName}>
        <Icon source={icon} size={sizes.iconSmall} color={color} />
      </View>
      <AppText variant="secondary" color={color}>
        {label}
      </AppText>
    </View>
  );
}

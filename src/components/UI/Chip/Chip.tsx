import type {LucideIcon} from 'lucide-react-native';
import {sizes} from '../../../theme/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'tab';
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  icon,
  style,
  ...touchableProps
}: ChipProps) {
  const color = isSelected ? 'ink' : 'text';
  const selectionProps =
    role === 'tab'
      ? {'aria-selected': isSelected}
      : {'aria-checked': isSelected};
  return (
    <Touchable
      role={role}
      {...selectionProps}
      {...touchableProps}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon source={icon} size={sizes.iconSmall} color={color} />}
      <AppText variant="secondaryStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

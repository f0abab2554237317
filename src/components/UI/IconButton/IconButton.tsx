import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {sizes} from '../../../theme/tokens';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

const ICON_SIZE_RATIO = 0.46;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  size?: number;
  variant?: 'translucent' | 'filled' | 'plain';
  isIconFilled?: boolean;
  /** Drawn over the icon. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  size = sizes.touchTarget,
  variant = 'translucent',
  isIconFilled,
  style,
  children,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        {width: size, height: size},
        style,
      ]}>
      <Icon
        source={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={variant === 'filled' ? 'ink' : 'text'}
        isFilled={isIconFilled}
      />
      {children}
    </Touchable>
  );
}

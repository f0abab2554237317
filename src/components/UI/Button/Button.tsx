import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {colors, sizes} from '../../../theme/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'filled' | 'outline';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isBusy?: boolean;
  /** For a button that shares a row, where a wrapped label would push content out of view. */
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isIconFilled,
  isBusy,
  maxFontScale,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const color = variant === 'filled' ? 'ink' : 'text';
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon
          source={icon}
          size={sizes.iconSmall}
          color={color}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

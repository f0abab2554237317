import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {colors, sizes, type ColorName} from '../../../theme/tokens';

interface IconProps {
  source: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  source: Source,
  size = sizes.icon,
  color = 'text',
  isFilled,
}: IconProps) {
  return (
    <View aria-hidden>
      <Source
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}

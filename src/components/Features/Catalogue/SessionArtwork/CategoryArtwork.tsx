import type {LucideIcon} from 'lucide-react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Category} from '../../../../domain/session';
import {colors} from '../../../../theme/tokens';
import {Gradient} from '../../../layout/Gradient';
import {Icon} from '../../../UI/Icon';

const HALO_RADII = [26, 42, 58];

const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  hardday: Heart,
  full: Sprout,
  meditation: Flower2,
  nidra: Moon,
  breathing: Wind,
};

export function CategoryArtwork({category}: {category: Category}) {
  return (
    <>
      <Gradient name={category === 'nidra' ? 'night' : 'day'} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-80 -45 160 90"
          preserveAspectRatio="xMidYMid slice">
          {HALO_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill={colors.glow}
              fillOpacity={0.07}
            />
          ))}
        </Svg>
      </View>
      <Icon source={CATEGORY_ICONS[category]} size={32} color="accent" />
    </>
  );
}

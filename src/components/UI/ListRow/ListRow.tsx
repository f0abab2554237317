import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {useIsLargeText} from '../../../hooks/General/useIsLargeText';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {styles} from './styles';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  onPress(): void;
}

/** A card that opens a screen or a sheet. */
export function ListRow({icon, title, description, onPress}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={styles.row}>
      {!isLargeText && <Icon source={icon} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon source={ChevronRight} />
    </Card>
  );
}

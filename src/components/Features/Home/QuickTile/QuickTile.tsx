import type {LucideIcon} from 'lucide-react-native';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {Icon} from '../../../UI/Icon';
import {styles} from './styles';

interface QuickTileProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress(): void;
}

export function QuickTile({icon, title, description, onPress}: QuickTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon source={icon} />
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
    </Card>
  );
}

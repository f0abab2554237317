import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {styles} from './styles';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  action?: {label: string; onPress(): void};
}

export function EmptyState({
  icon,
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon source={icon} size={32} color="accent" />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {description}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="outline"
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </View>
  );
}

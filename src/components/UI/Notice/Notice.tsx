import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';
import {useAnnouncement} from '../../../hooks/General/useAnnouncement';
import {useIsLargeText} from '../../../hooks/General/useIsLargeText';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {TextButton} from '../TextButton';
import {styles} from './styles';

interface NoticeProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  action?: {label: string; onPress(): void};
}

/** A status or an error, with an optional next step. Screen readers announce its title. */
export function Notice({title, description, icon = Info, action}: NoticeProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <Card role="status" aria-live="polite" style={styles.card}>
      {!isLargeText && <Icon source={icon} color="accent" />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant={description === undefined ? 'body' : 'bodyStrong'}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {action && (
          <TextButton label={action.label} onPress={() => action.onPress()} />
        )}
      </View>
    </Card>
  );
}
